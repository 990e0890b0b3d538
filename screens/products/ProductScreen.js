import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { FigureRow } from '../../components/FigureRow';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { StockPill } from '../../components/StockPill';
import { useAccount } from '../../hooks/useAccount';
import { useProduct } from '../../hooks/useCatalog';
import { useFormat } from '../../hooks/useFormat';

export function ProductScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { can, stores } = useAccount();
  const { formatQuantity, formatUnitPrice } = useFormat();
  const product = useProduct(route.params.productId);

  if (!product) {
    return (
      <Screen title={t('products.product')}>
        <EmptyState icon="trash-outline" tone="grey" title={t('products.deleted')} />
      </Screen>
    );
  }

  const showsStock = can('viewStock') && product.tracksStock;
  const edit = () => navigation.navigate('ProductEditor', { productId: product.id });
  return (
    <Screen
      title={t('products.product')}
      footer={can('manageProducts') && <Button label={t('common.edit')} icon="create-outline" onPress={edit} />}
    >
      <Card>
        <Row
          leading={<Avatar name={product.name} size={56} />}
          title={product.name}
          subtitle={product.sku}
          trailing={!product.active && <Pill label={t('common.inactive')} />}
        />
        <FigureRow label={t('products.salePrice')} value={formatUnitPrice(product.salePrice, product.unit)} isTotal />
        {product.purchasePrice > 0 && (
          <FigureRow label={t('products.purchasePrice')} value={formatUnitPrice(product.purchasePrice, product.unit)} />
        )}
        {showsStock && (
          <FigureRow label={t('products.minStock')} value={formatQuantity(product.minStock, product.unit)} />
        )}
      </Card>
      {showsStock && (
        <RowGroup title={t('destinations.Stock')}>
          {stores.map((store) => (
            <Row
              key={store.id}
              icon="storefront-outline"
              title={store.name}
              trailing={<StockPill product={product} storeId={store.id} />}
            />
          ))}
        </RowGroup>
      )}
      <RowGroup title={t('products.barcodes')}>
        {product.barcodes.map((barcode) => (
          <Row key={barcode} icon="barcode-outline" tone="grey" title={barcode} />
        ))}
      </RowGroup>
    </Screen>
  );
}
