import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { StockActions } from './StockActions';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { StockPill } from '../../components/StockPill';
import { useAccount } from '../../hooks/useAccount';
import { colors } from '../../theme';

/** A product's quantity in each store, with its history and actions. It is absent without viewStock or tracksStock. */
export function ProductStock({ product }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { can, stores } = useAccount();

  if (!can('viewStock') || !product.tracksStock) {
    return null;
  }
  return (
    <>
      <RowGroup title={t('destinations.Stock')}>
        {stores.map((store) => (
          <Row
            key={store.id}
            icon="storefront-outline"
            title={store.name}
            trailing={
              <>
                <StockPill product={product} storeId={store.id} />
                <Icon name="chevron-forward" size={18} color={colors.textSecondary} />
              </>
            }
            onPress={() => navigation.navigate('StockHistory', { productId: product.id, storeId: store.id })}
          />
        ))}
      </RowGroup>
      {can('manageStock') && <StockActions productId={product.id} variant="neutral" isCompact />}
    </>
  );
}
