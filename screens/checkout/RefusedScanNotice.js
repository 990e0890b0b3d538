import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { layout } from '../../theme';
import { UnknownBarcodeBanner } from '../scanner/UnknownBarcodeBanner';

/** Says why the last scan added nothing. It is absent when the scan added a line. */
export function RefusedScanNotice({ entry }) {
  const { t } = useTranslation();
  const { unknownBarcode, inactiveProduct } = entry.lastEntry;

  if (inactiveProduct) {
    return (
      <Banner
        message={t('checkout.inactive', { name: inactiveProduct.name })}
        actionLabel={t('checkout.skip')}
        onPress={entry.clearLastEntry}
      />
    );
  }
  if (!unknownBarcode) {
    return null;
  }
  return (
    <>
      <UnknownBarcodeBanner barcode={unknownBarcode} onCreate={entry.clearLastEntry} />
      <View style={layout.row}>
        <Button
          label={t('checkout.skip')}
          variant="neutral"
          isCompact
          style={layout.fill}
          onPress={entry.clearLastEntry}
        />
        <Button
          label={t('checkout.sellAnyway')}
          variant="secondary"
          isCompact
          style={layout.fill}
          onPress={entry.sellUnknownBarcode}
        />
      </View>
    </>
  );
}
