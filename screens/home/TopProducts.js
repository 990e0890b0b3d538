import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import { useDashboard } from '../../hooks/useDashboard';
import { useFormat } from '../../hooks/useFormat';
import { useSelectedStore } from '../../hooks/useSelectedStore';
import { layout } from '../../theme';

export function TopProducts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatQuantity } = useFormat();
  const topProducts = useDashboard(useSelectedStore().storeFilter).data?.topProducts ?? [];

  if (topProducts.length === 0) {
    return null;
  }
  return (
    <View>
      <View style={layout.spread}>
        <Text variant="subheading" role="heading">
          {t('home.topProducts')}
        </Text>
        <Button
          variant="link"
          isCompact
          label={t('common.seeAll')}
          onPress={() => navigation.navigate('Analytics', { preset: 'today' })}
        />
      </View>
      <RowGroup>
        {topProducts.map(({ productId, name, qty, unit, revenue }) => (
          <Row
            key={productId}
            leading={<Avatar name={name} size={40} />}
            title={name}
            subtitle={t('home.sold', { quantity: formatQuantity(qty, unit) })}
            value={formatMoney(revenue)}
            trailing={null}
            onPress={() => navigation.navigate('ProductReport', { productId })}
          />
        ))}
      </RowGroup>
    </View>
  );
}
