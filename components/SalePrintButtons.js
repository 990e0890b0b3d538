import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSalePrinting } from '../hooks/useSalePrinting';
import { layout } from '../theme';
import { Button } from './Button';

export function SalePrintButtons({ sale, cashierName }) {
  const { t } = useTranslation();
  const { printReceipt, isPrinting, shareReceipt, isSharing } = useSalePrinting(sale, cashierName);
  const appearance = { variant: 'neutral', isCompact: true, style: layout.fill };
  return (
    <View style={layout.row}>
      <Button
        {...appearance}
        label={t('checkout.receipt.print')}
        icon="print-outline"
        isBusy={isPrinting}
        onPress={printReceipt}
      />
      <Button
        {...appearance}
        label={t('checkout.receipt.share')}
        icon="share-outline"
        isBusy={isSharing}
        onPress={shareReceipt}
      />
    </View>
  );
}
