import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { UnknownBarcodeBanner } from '../scanner/UnknownBarcodeBanner';

/** Says why the last scan added no line. `entry` comes from a useLineEntry that accepts only tracked products. */
export function RefusedScanBanner({ entry }) {
  const { t } = useTranslation();
  const { barcode, rejectedProduct } = entry.lastEntry;

  if (barcode) {
    return <UnknownBarcodeBanner barcode={barcode} onCreate={entry.clearLastEntry} />;
  }
  return rejectedProduct && <Banner message={t('errors.stock_not_tracked', { productName: rejectedProduct.name })} />;
}
