import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/Avatar';
import { Row } from '../../components/Row';
import { useProduct } from '../../hooks/useCatalog';
import { useFormat } from '../../hooks/useFormat';

export function TopProductRow({ topProduct: { productId, name, qty, unit, revenue } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatQuantity } = useFormat();
  const product = useProduct(productId);

  return (
    <Row
      leading={<Avatar name={name} photoId={product?.photoId} size={40} />}
      title={name}
      subtitle={t('home.sold', { quantity: formatQuantity(qty, unit) })}
      value={formatMoney(revenue)}
      trailing={null}
      onPress={() => navigation.navigate('ProductReport', { productId, preset: 'today' })}
    />
  );
}
