import { useTranslation } from 'react-i18next';

import { ProductCard } from './ProductCard';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { useAccount } from '../../hooks/useAccount';
import { useCanOpen } from '../../hooks/useCanOpen';
import { useProduct } from '../../hooks/useCatalog';
import { ProductStock } from '../stock/ProductStock';

export function ProductScreen({ navigation, route }) {
  const { productId } = route.params;
  const { t } = useTranslation();
  const { can } = useAccount();
  const canOpen = useCanOpen();
  const product = useProduct(productId);

  if (!product) {
    return (
      <Screen title={t('products.product')}>
        <EmptyState icon="trash-outline" tone="grey" title={t('products.deleted')} />
      </Screen>
    );
  }

  const edit = () => navigation.navigate('ProductEditor', { productId });
  return (
    <Screen
      title={t('products.product')}
      footer={can('manageProducts') && <Button label={t('common.edit')} icon="create-outline" onPress={edit} />}
    >
      <ProductCard product={product} />
      <ProductStock product={product} />
      <RowGroup title={t('products.barcodes')}>
        {product.barcodes.map((barcode) => (
          <Row key={barcode} icon="barcode-outline" tone="grey" title={barcode} />
        ))}
      </RowGroup>
      <RowGroup>
        {canOpen('ProductReport') && (
          <Row
            icon="stats-chart-outline"
            title={t('products.report')}
            onPress={() => navigation.navigate('ProductReport', { productId }, { pop: true })}
          />
        )}
        {canOpen('Labels') && (
          <Row
            icon="print-outline"
            tone="blue"
            title={t('products.labels.printOne')}
            onPress={() => navigation.navigate('Labels', { productIds: [productId] })}
          />
        )}
      </RowGroup>
    </Screen>
  );
}
