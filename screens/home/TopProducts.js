import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TopProductRow } from './TopProductRow';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import { useDashboard } from '../../hooks/useDashboard';
import { layout } from '../../theme';

export function TopProducts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const topProducts = useDashboard().data?.topProducts ?? [];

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
        {topProducts.map((topProduct) => (
          <TopProductRow key={topProduct.productId} topProduct={topProduct} />
        ))}
      </RowGroup>
    </View>
  );
}
