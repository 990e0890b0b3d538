import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { useAccount } from '../../hooks/useAccount';
import { layout } from '../../theme';

/** The buttons that transfer and adjust a product. Without storeId, they start from the selected store. */
export function StockActions({ productId, storeId, variant, isCompact }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { stores } = useAccount();

  return (
    <View style={layout.row}>
      {stores.length > 1 && (
        <Button
          label={t('stock.actions.transfer')}
          icon="swap-horizontal-outline"
          variant={variant ?? 'secondary'}
          isCompact={isCompact}
          style={layout.fill}
          onPress={() => navigation.navigate('Transfer', { productId, storeId })}
        />
      )}
      <Button
        label={t('stock.actions.adjust')}
        icon="options-outline"
        variant={variant}
        isCompact={isCompact}
        style={layout.fill}
        onPress={() => navigation.navigate('StockAdjustment', { productId, storeId })}
      />
    </View>
  );
}
