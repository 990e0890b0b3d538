import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CartList } from './CartList';
import { CheckoutActions } from './CheckoutActions';
import { CheckoutScanner } from './CheckoutScanner';
import { PaymentSheet } from './PaymentSheet';
import { useCartEntry } from './useCartEntry';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FigureRow } from '../../components/FigureRow';
import { ProductSearchResults } from '../../components/ProductSearchResults';
import { QuantitySheet } from '../../components/QuantitySheet';
import { Screen } from '../../components/Screen';
import { SearchBar } from '../../components/SearchBar';
import { SyncBanner } from '../../components/SyncBanner';
import { useAccount } from '../../hooks/useAccount';
import { useCart } from '../../hooks/useCart';
import { useFormat } from '../../hooks/useFormat';
import { useSelectedStore } from '../../hooks/useSelectedStore';
import { MAX_AMOUNT } from '../../utils/money';

export function CheckoutScreen({ navigation }) {
  const { t } = useTranslation();
  const { membership } = useAccount();
  const { store } = useSelectedStore();
  const { formatMoney } = useFormat();
  const cart = useCart();
  const entry = useCartEntry();
  const [isScanning, setIsScanning] = useState(false);
  const [isPaying, setIsPaying] = useState(false);

  async function finishSale(payment) {
    const summary = await cart.checkOut(payment);
    setIsPaying(false);
    navigation.navigate('SaleSummary', { summary });
  }

  const total = formatMoney(cart.total);
  const footer = (
    <>
      <FigureRow label={t('checkout.total', { count: cart.lines.length })} value={total} isTotal />
      <Button
        label={t('checkout.pay', { total })}
        isDisabled={cart.lines.length === 0 || cart.total > MAX_AMOUNT}
        onPress={() => setIsPaying(true)}
      />
    </>
  );

  return (
    <Screen
      title={t('checkout.title')}
      subtitle={[store.name, membership.displayName].filter(Boolean).join(' · ')}
      actions={<CheckoutActions />}
      hasList
      footer={entry.query === '' && footer}
    >
      <SyncBanner />
      {!cart.isSaved && <Banner tone="red" message={t('errors.storage_failed')} />}
      {cart.total > MAX_AMOUNT && <Banner tone="red" message={t('errors.amount_too_large')} />}
      <SearchBar
        value={entry.query}
        onChangeText={entry.setQuery}
        placeholder={t('checkout.search')}
        onSubmitEditing={entry.submitQuery}
        onScanPress={() => setIsScanning(true)}
      />
      {entry.query === '' ? (
        <CartList lines={cart.lines} onScanPress={() => setIsScanning(true)} />
      ) : (
        <ProductSearchResults query={entry.query} storeId={store.id} onSelect={entry.addProduct} />
      )}
      {isScanning && <CheckoutScanner entry={entry} onClose={() => setIsScanning(false)} />}
      {entry.productToMeasure && (
        <QuantitySheet
          title={entry.productToMeasure.name}
          unit={entry.productToMeasure.unit}
          onSubmit={entry.addMeasuredQuantity}
          onClose={entry.cancelMeasuring}
        />
      )}
      {isPaying && <PaymentSheet total={cart.total} onFinish={finishSale} onClose={() => setIsPaying(false)} />}
    </Screen>
  );
}
