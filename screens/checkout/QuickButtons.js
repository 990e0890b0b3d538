import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BrowseSheet } from './BrowseSheet';
import { ParkedCartsSheet } from './ParkedCartsSheet';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { useParkedCarts } from '../../hooks/useCart';
import { useQuickProducts } from '../../hooks/useRegisterProducts';
import { useDevice } from '../../hooks/useServices';
import { colors } from '../../theme';

/** The ways to fill the cart without a scan: parked carts, browsing, and a button for each quick product. */
export const QuickButtons = memo(function QuickButtons({ storeId, onSelect }) {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const products = useQuickProducts(storeId);
  const { parkedCarts } = useParkedCarts();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  function selectProduct(product) {
    haptics.signalSelection();
    closeSheet();
    onSelect(product);
  }

  return (
    <>
      <ChipRow>
        {parkedCarts.length > 0 && (
          <Chip
            label={t('checkout.parked.count', { count: parkedCarts.length })}
            icon="pause-outline"
            style={styles.action}
            onPress={() => setOpenSheet('parked')}
          />
        )}
        <Chip
          label={t('checkout.browse.action')}
          icon="grid-outline"
          style={styles.action}
          onPress={() => setOpenSheet('browse')}
        />
        {products.map((product) => (
          <Chip key={product.id} label={product.name} style={styles.product} onPress={() => selectProduct(product)} />
        ))}
      </ChipRow>
      {openSheet === 'parked' && <ParkedCartsSheet onClose={closeSheet} />}
      {openSheet === 'browse' && <BrowseSheet storeId={storeId} onSelect={selectProduct} onClose={closeSheet} />}
    </>
  );
});

const styles = StyleSheet.create({
  action: { borderColor: colors.primarySoft, backgroundColor: colors.primaryTint },
  product: { maxWidth: 200 },
});
