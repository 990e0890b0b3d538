import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReceiptSummary } from './ReceiptSummary';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FigureRow } from '../../components/FigureRow';
import { IconButton } from '../../components/IconButton';
import { List } from '../../components/List';
import { MenuSheet } from '../../components/MenuSheet';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { requestConfirmation } from '../../hooks/confirmation';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useCanOpen } from '../../hooks/useCanOpen';
import { useFormat } from '../../hooks/useFormat';
import { useReverseReceipt } from '../../hooks/useReceipts';
import { useToast } from '../../hooks/useToast';
import { tones } from '../../theme';
import { multiplyPrice } from '../../utils/pricing';
import { getLineKey, getMismatch, listLabelLines } from '../../utils/receipt';
import { PostingDetails } from '../drafts/PostingDetails';

/** A posted or reversed receipt, read-only. onReversed receives the id of the draft that replaces it. */
export function PostedReceipt({ receipt, title, onReversed }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { can } = useAccount();
  const canOpen = useCanOpen();
  const { formatMoney, formatQuantity } = useFormat();
  const { showSuccess } = useToast();
  const reverseReceipt = useReverseReceipt(receipt.id);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isPosted = receipt.status === 'posted';

  const [reverse, isReversing] = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      icon: 'arrow-undo-outline',
      title: t('receiving.reversal.title', { number: receipt.number }),
      message: t('receiving.reversal.message'),
      confirmLabel: t('receiving.reversal.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      onReversed(await reverseReceipt());
      showSuccess(t('receiving.reversal.done'));
    }
  });

  function renderLine(line) {
    const { name, unit, scannedQty, expectedQty, unitCost } = line;
    const isMismatched = getMismatch(line) !== 0;
    const details = [
      t('receiving.line.quantityAndCost', { quantity: formatQuantity(scannedQty, unit), cost: formatMoney(unitCost) }),
      isMismatched && t('receiving.line.expectedCount', { quantity: formatQuantity(expectedQty, unit) }),
    ];
    return (
      <Row
        title={name}
        subtitle={details.filter(Boolean).join(' · ')}
        subtitleColor={isMismatched ? tones.amber.text : undefined}
        value={formatMoney(multiplyPrice(scannedQty, unitCost))}
      />
    );
  }

  const menuButton = isPosted && can('manageStock') && (
    <IconButton
      icon="ellipsis-horizontal"
      label={t('common.moreActions')}
      isDisabled={isReversing}
      onPress={() => setIsMenuOpen(true)}
    />
  );
  const header = (
    <>
      {!isPosted && <Banner tone="pink" icon="arrow-undo-outline" message={t('receiving.reversal.notice')} />}
      <ReceiptSummary receipt={receipt}>
        <PostingDetails document={receipt} />
      </ReceiptSummary>
    </>
  );
  const footer = (
    <>
      <FigureRow label={t('receiving.totalCost')} value={formatMoney(receipt.totalCost)} isTotal />
      {isPosted && canOpen('Labels') && (
        <Button
          label={t('receiving.labels')}
          icon="pricetag-outline"
          variant="secondary"
          onPress={() => navigation.navigate('Labels', { lines: listLabelLines(receipt.lines) })}
        />
      )}
    </>
  );

  return (
    <Screen title={title} actions={menuButton} hasList footer={footer}>
      <List items={receipt.lines} renderItem={renderLine} getKey={getLineKey} header={header} />
      {isMenuOpen && (
        <MenuSheet
          title={title}
          actions={[
            {
              icon: 'arrow-undo-outline',
              tone: 'red',
              title: t('receiving.reversal.action'),
              subtitle: t('receiving.reversal.hint'),
              onPress: reverse,
            },
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Screen>
  );
}
