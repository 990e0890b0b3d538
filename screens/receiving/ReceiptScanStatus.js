import { useTranslation } from 'react-i18next';

import { Row } from '../../components/Row';
import { useFormat } from '../../hooks/useFormat';
import { getLineKey } from '../../utils/receipt';
import { LineStepper } from '../drafts/LineStepper';
import { UnknownBarcodeBanner } from '../scanner/UnknownBarcodeBanner';

/** Shows the line of the last scan, so that its quantity can be typed without leaving the scanner. */
export function ReceiptScanStatus({ lines, entry, onEdit }) {
  const { t } = useTranslation();
  const { formatQuantity, formatUnitPrice } = useFormat();
  const { productId, barcode } = entry.lastEntry;
  const key = (productId || barcode) && getLineKey(entry.lastEntry);
  const line = lines.find((other) => getLineKey(other) === key);
  if (!line) {
    return null;
  }

  const stepper = <LineStepper line={line} qty={line.scannedQty} onEdit={onEdit} />;
  if (barcode) {
    return (
      <>
        <UnknownBarcodeBanner barcode={barcode} />
        <Row title={t('receiving.unknown.kept')} trailing={stepper} />
      </>
    );
  }
  const subtitle =
    line.expectedQty === undefined
      ? formatUnitPrice(line.unitCost, line.unit)
      : t('receiving.line.expectedCount', { quantity: formatQuantity(line.expectedQty, line.unit) });
  return <Row icon="checkmark" tone="green" title={line.name} subtitle={subtitle} trailing={stepper} />;
}
