import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DuplicateDocumentBanner } from './DuplicateDocumentBanner';
import { LineSheet } from './LineSheet';
import { PostingSheet } from './PostingSheet';
import { ReceiptLineCard } from './ReceiptLineCard';
import { ReceiptScanStatus } from './ReceiptScanStatus';
import { ReceiptSummary } from './ReceiptSummary';
import { SupplierSheet } from './SupplierSheet';
import { UnknownBarcodeSheet } from './UnknownBarcodeSheet';
import { usePosting } from './usePosting';
import { FigureRow } from '../../components/FigureRow';
import { useDraftActions } from '../../hooks/useDraft';
import { useFormat } from '../../hooks/useFormat';
import { useBarcodeResolution } from '../../hooks/useReceipts';
import { getTotalCost } from '../../utils/receipt';
import { DraftEditor } from '../drafts/DraftEditor';
import { useLineEntry } from '../drafts/useLineEntry';

export function ReceiptEditor({ draft, title }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { edit } = useDraftActions(draft);
  const entry = useLineEntry({
    onAdd: ({ id }, qtyDelta) => edit({ type: 'addQty', productId: id, qtyDelta }),
    onUnknownBarcode: (barcode) => edit({ type: 'addQty', barcode, qtyDelta: 1 }),
  });
  const posting = usePosting(draft);
  const [lineForm, setLineForm] = useState(null);
  const [barcodeToResolve, setBarcodeToResolve] = useState(null);
  const [isEditingSupplier, setIsEditingSupplier] = useState(false);
  useBarcodeResolution(draft);
  const receipt = draft.document;

  const renderLine = (line) => (
    <ReceiptLineCard
      {...line}
      lastCost={line.productId && receipt.warnings.find(({ productId }) => productId === line.productId)?.lastCost}
      onEdit={edit}
      onFieldPress={setLineForm}
      onResolvePress={setBarcodeToResolve}
    />
  );

  return (
    <DraftEditor
      draft={draft}
      title={title}
      entry={entry}
      summary={
        <>
          <DuplicateDocumentBanner warnings={receipt.warnings} />
          <ReceiptSummary receipt={receipt} />
        </>
      }
      isSpaced
      renderLine={renderLine}
      getLineQty={(line) => line.scannedQty}
      emptyNotice={{ title: t('receiving.noLines.title'), message: t('receiving.noLines.message') }}
      scanStatus={<ReceiptScanStatus lines={receipt.lines} entry={entry} onEdit={edit} />}
      total={<FigureRow label={t('receiving.totalCost')} value={formatMoney(getTotalCost(receipt.lines))} isTotal />}
      mainAction={{
        label: t('receiving.post.action'),
        isDisabled: !receipt.lines.some((line) => line.scannedQty > 0),
        isBusy: posting.isLoadingReview,
        onPress: posting.startReview,
      }}
      menuAction={{
        icon: 'create-outline',
        title: t('receiving.editDetails'),
        onPress: () => setIsEditingSupplier(true),
      }}
    >
      {lineForm && <LineSheet {...lineForm} onEdit={edit} onClose={() => setLineForm(null)} />}
      {barcodeToResolve && (
        <UnknownBarcodeSheet
          barcode={barcodeToResolve}
          storeId={receipt.storeId}
          onEdit={edit}
          onClose={() => setBarcodeToResolve(null)}
        />
      )}
      {isEditingSupplier && (
        <SupplierSheet receipt={receipt} onEdit={edit} onClose={() => setIsEditingSupplier(false)} />
      )}
      {posting.reviewedReceipt && (
        <PostingSheet receipt={posting.reviewedReceipt} onPost={posting.post} onClose={posting.cancelReview} />
      )}
    </DraftEditor>
  );
}
