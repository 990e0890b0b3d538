import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TransferLineRow } from './TransferLineRow';
import { TransferReviewSheet } from './TransferReviewSheet';
import { TransferSearchResults } from './TransferSearchResults';
import { TransferStores } from './TransferStores';
import { useTransferLines } from './useTransferLines';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { QuantitySheet } from '../../components/QuantitySheet';
import { Screen } from '../../components/Screen';
import { SearchBar } from '../../components/SearchBar';
import { useAccount } from '../../hooks/useAccount';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useStockActions } from '../../hooks/useStockControl';
import { useToast } from '../../hooks/useToast';
import { RefusedScanBanner } from '../drafts/RefusedScanBanner';
import { useLineEntry } from '../drafts/useLineEntry';
import { Scanner } from '../scanner/Scanner';

const getLineKey = (line) => line.product.id;

export function TransferForm({ initialStoreId, initialProduct, onSaved }) {
  const { t } = useTranslation();
  const { stores } = useAccount();
  const { transferStock } = useStockActions();
  const { showSuccess } = useToast();
  const [id] = useState(randomUUID);
  const [storeIds, setStoreIds] = useState({
    fromStoreId: initialStoreId,
    toStoreId: stores.find((store) => store.id !== initialStoreId).id,
  });
  const [isReviewing, setIsReviewing] = useState(false);
  const startsWithPiece = initialProduct?.unit === 'pcs';
  const { lines, addQuantity, setQuantity } = useTransferLines(startsWithPiece ? initialProduct : undefined);
  const entry = useLineEntry({
    onAdd: addQuantity,
    acceptsProduct: (product) => product.tracksStock,
    initialProductToMeasure: startsWithPiece ? undefined : initialProduct,
  });
  const { query, productToMeasure } = entry;
  const lastLine = lines.find(({ product }) => product.id === entry.lastEntry.productId);
  const { fromStoreId } = storeIds;
  const allowExit = useDiscardGuard(lines.length > 0);

  const renderLine = (line) => <TransferLineRow line={line} storeId={fromStoreId} onQuantityChange={setQuantity} />;

  async function saveTransfer(note) {
    await transferStock({
      id,
      ...storeIds,
      lines: lines.map(({ product, qty }) => ({ productId: product.id, qty })),
      note,
    });
    showSuccess(t('stock.transfer.saved', { count: lines.length }));
    allowExit();
    onSaved();
  }

  const reviewButton = (
    <Button
      label={lines.length > 0 ? t('stock.transfer.review', { count: lines.length }) : t('stock.actions.transfer')}
      isDisabled={lines.length === 0}
      onPress={() => setIsReviewing(true)}
    />
  );

  return (
    <Screen title={t('destinations.Transfer')} hasList footer={query === '' && reviewButton}>
      <SearchBar
        value={query}
        onChangeText={entry.setQuery}
        placeholder={t('stock.transfer.search')}
        submitBehavior="submit"
        onSubmitEditing={entry.submitQuery}
        onScanPress={entry.startScanning}
      />
      {query === '' ? (
        <List
          items={lines}
          getKey={getLineKey}
          renderItem={renderLine}
          header={<TransferStores value={storeIds} onChange={setStoreIds} />}
          emptyState={
            <EmptyState
              icon="cube-outline"
              title={t('stock.transfer.empty.title')}
              message={t('stock.transfer.empty.message')}
            />
          }
        />
      ) : (
        <TransferSearchResults query={query} storeId={fromStoreId} onSelect={entry.addProduct} />
      )}
      {entry.isScanning && (
        <Scanner
          onScan={entry.addBarcode}
          onClose={entry.stopScanning}
          status={lastLine ? renderLine(lastLine) : <RefusedScanBanner entry={entry} />}
          action={<Button label={t('common.done')} onPress={entry.stopScanning} />}
        />
      )}
      {productToMeasure && (
        <QuantitySheet
          title={productToMeasure.name}
          unit={productToMeasure.unit}
          onSubmit={entry.addMeasuredQuantity}
          onClose={entry.cancelMeasuring}
        />
      )}
      {isReviewing && (
        <TransferReviewSheet
          {...storeIds}
          lineCount={lines.length}
          onSubmit={saveTransfer}
          onClose={() => setIsReviewing(false)}
        />
      )}
    </Screen>
  );
}
