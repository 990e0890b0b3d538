import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CartFooter } from './CartFooter';
import { CartList } from './CartList';
import { CheckoutActions } from './CheckoutActions';
import { CheckoutBanners } from './CheckoutBanners';
import { CheckoutScanner } from './CheckoutScanner';
import { LinePrompt } from './LinePrompt';
import { PaymentSheet } from './PaymentSheet';
import { QuickButtons } from './QuickButtons';
import { RefusedScanNotice } from './RefusedScanNotice';
import { ScreenScanInput } from './ScreenScanInput';
import { useCartEntry } from './useCartEntry';
import { ProductSearchResults } from '../../components/ProductSearchResults';
import { Screen } from '../../components/Screen';
import { SearchBar } from '../../components/SearchBar';
import { useAccount } from '../../hooks/useAccount';
import { useCart } from '../../hooks/useCart';
import { useSelectedStore } from '../../hooks/useSelectedStore';

/** The register. The param `scannedBarcode` is a scan on the previous sale's summary, which starts this sale. */
export function CheckoutScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { membership } = useAccount();
  const { store } = useSelectedStore();
  const cart = useCart();
  const entry = useCartEntry(cart);
  const [isScanning, setIsScanning] = useState(false);
  const [isTyping, setIsTyping] = useState(false);
  const [isPaying, setIsPaying] = useState(false);

  const scannedBarcode = route.params?.scannedBarcode;
  const takeScannedBarcode = useEffectEvent(() => {
    navigation.setParams({ scannedBarcode: undefined });
    entry.addBarcode(scannedBarcode);
  });
  useEffect(() => {
    if (scannedBarcode) {
      takeScannedBarcode();
    }
  }, [scannedBarcode]);

  async function finishSale(payment) {
    const summary = await cart.checkOut(payment);
    setIsPaying(false);
    entry.clearLastEntry();
    navigation.navigate('SaleSummary', { summary });
  }

  const isSearching = entry.query !== '';
  return (
    <Screen
      title={t('checkout.title')}
      subtitle={[store.name, membership.displayName].filter(Boolean).join(' · ')}
      actions={<CheckoutActions cart={cart} />}
      hasList
      footer={!isSearching && <CartFooter cart={cart} onPay={() => setIsPaying(true)} />}
    >
      {!isTyping && <ScreenScanInput onScan={entry.addBarcode} />}
      <CheckoutBanners cart={cart} store={store} />
      <SearchBar
        value={entry.query}
        onChangeText={entry.setQuery}
        placeholder={t('checkout.search')}
        // A scanner's Enter arrives before the state has its last digits.
        onSubmitEditing={({ nativeEvent }) => entry.submitQuery(nativeEvent.text)}
        onFocus={() => setIsTyping(true)}
        onBlur={() => setIsTyping(false)}
        onScanPress={() => setIsScanning(true)}
      />
      {isSearching ? (
        <ProductSearchResults query={entry.query} storeId={store.id} onSelect={entry.addProduct} />
      ) : (
        <>
          <QuickButtons storeId={store.id} onSelect={entry.addProduct} />
          {!isScanning && <RefusedScanNotice entry={entry} />}
          <CartList cart={cart} onScanPress={() => setIsScanning(true)} />
        </>
      )}
      {isScanning && <CheckoutScanner cart={cart} entry={entry} onClose={() => setIsScanning(false)} />}
      {entry.incompleteLine && (
        <LinePrompt line={entry.incompleteLine} onSubmit={entry.completeLine} onClose={entry.closePrompt} />
      )}
      {isPaying && cart.lines.length > 0 && (
        // What was typed for one total is not a payment of another.
        <PaymentSheet key={cart.total} total={cart.total} onFinish={finishSale} onClose={() => setIsPaying(false)} />
      )}
    </Screen>
  );
}
