import { useTranslation } from 'react-i18next';

import { RefusedScanNotice } from './RefusedScanNotice';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { Stepper } from '../../components/Stepper';
import { useFormat } from '../../hooks/useFormat';
import { Scanner } from '../scanner/Scanner';

/** Scans continuously into the cart, and shows what the last scan did. */
export function CheckoutScanner({ cart, entry, onClose }) {
  const { t } = useTranslation();
  const { formatMoney, formatUnitPrice } = useFormat();
  const { lines, total, setQuantity } = cart;
  const line = lines.find(({ id }) => id === entry.lastEntry.lineId);

  function close() {
    entry.clearLastEntry();
    onClose();
  }

  const status = (
    <>
      <RefusedScanNotice entry={entry} />
      {line && (
        <Row
          icon="checkmark"
          tone="green"
          title={line.name}
          subtitle={t('checkout.added', { price: formatUnitPrice(line.price, line.unit) })}
          trailing={
            <Stepper name={line.name} unit={line.unit} value={line.qty} onChange={(qty) => setQuantity(line.id, qty)} />
          }
        />
      )}
    </>
  );

  return (
    <Scanner
      onScan={entry.addBarcode}
      onClose={close}
      status={status}
      action={<Button label={t('checkout.doneScanning', { total: formatMoney(total) })} onPress={close} />}
    />
  );
}
