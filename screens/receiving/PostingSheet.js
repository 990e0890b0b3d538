import { useTranslation } from 'react-i18next';

import { DuplicateDocumentBanner } from './DuplicateDocumentBanner';
import { MismatchPill } from './MismatchPill';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { getLineKey, listMismatchedLines } from '../../utils/receipt';

// The sheet is not virtualized, and the editor marks every such line too.
const MAX_ROW_COUNT = 50;

/** Asks to confirm the server's receipt, with its mismatches and warnings. */
export function PostingSheet({ receipt, onPost, onClose }) {
  const { t } = useTranslation();
  const { formatMoney, formatQuantity } = useFormat();
  const [post, isPosting] = useAction(onPost);
  const { lines, warnings } = receipt;
  const mismatchedLines = listMismatchedLines(lines);
  const costWarnings = warnings.filter(({ code }) => code === 'unusual_cost');
  const hasFindings = mismatchedLines.length + warnings.length > 0;

  const renderMismatch = (line) => (
    <Row
      key={getLineKey(line)}
      title={line.name}
      subtitle={t('receiving.line.comparison', {
        scanned: formatQuantity(line.scannedQty, line.unit),
        expected: formatQuantity(line.expectedQty, line.unit),
      })}
      trailing={<MismatchPill line={line} />}
    />
  );

  function renderCostWarning({ productId, lastCost }) {
    const { name, unitCost } = lines.find((line) => line.productId === productId);
    const subtitle = t('receiving.warnings.costChange', { lastCost: formatMoney(lastCost) });
    return <Row key={productId} title={name} subtitle={subtitle} value={formatMoney(unitCost)} />;
  }

  const renderGroup = (title, items, renderItem) => (
    <RowGroup title={title}>
      {items.slice(0, MAX_ROW_COUNT).map(renderItem)}
      {items.length > MAX_ROW_COUNT && (
        <Row title={t('receiving.post.more', { count: items.length - MAX_ROW_COUNT })} />
      )}
    </RowGroup>
  );

  const footer = (
    <>
      <Button
        label={t(hasFindings ? 'receiving.post.confirmAnyway' : 'receiving.post.confirm')}
        isBusy={isPosting}
        onPress={post}
      />
      <Button label={t('receiving.post.cancel')} variant="neutral" onPress={onClose} />
    </>
  );

  return (
    <Sheet title={t('receiving.post.title')} onClose={onClose} footer={footer}>
      <Text isSecondary>
        {t('receiving.post.message', {
          count: lines.filter((line) => line.scannedQty > 0).length,
          total: formatMoney(receipt.totalCost),
        })}
      </Text>
      <DuplicateDocumentBanner warnings={warnings} />
      {renderGroup(t('receiving.mismatches', { count: mismatchedLines.length }), mismatchedLines, renderMismatch)}
      {renderGroup(t('receiving.warnings.costs'), costWarnings, renderCostWarning)}
    </Sheet>
  );
}
