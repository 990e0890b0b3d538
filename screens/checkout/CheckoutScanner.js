import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { Stepper } from '../../components/Stepper';
import { useCart } from '../../hooks/useCart';
import { useFormat } from '../../hooks/useFormat';
import { Scanner } from '../scanner/Scanner';
import { UnknownBarcodeBanner } from '../scanner/UnknownBarcodeBanner';

/** Scans continuously into the cart, and shows what the last scan did. */
export function CheckoutScanner({ entry, onClose }) {
  const { t } = useTranslation();
  const { formatMoney, formatUnitPrice } = useFormat();
  const { lines, total, setQuantity } = useCart();
  const { lineId, unknownBarcode, inactiveProduct } = entry.lastEntry;
  const line = lines.find(({ id }) => id === lineId);

  function close() {
    entry.clearLastEntry();
    onClose();
  }

  const status = (
    <>
      {unknownBarcode && <UnknownBarcodeBanner barcode={unknownBarcode} onCreate={entry.clearLastEntry} />}
      {inactiveProduct && <Banner message={t('checkout.inactive', { name: inactiveProduct.name })} />}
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
      isPaused={Boolean(entry.productToMeasure)}
      status={status}
      action={<Button label={t('checkout.doneScanning', { total: formatMoney(total) })} onPress={close} />}
    />
  );
}
