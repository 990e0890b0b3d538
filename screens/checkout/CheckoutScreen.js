import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CartFooter } from './CartFooter';
import { CheckoutActions } from './CheckoutActions';
import { CheckoutBanners } from './CheckoutBanners';
import { CheckoutPanes } from './CheckoutPanes';
import { CheckoutScanner } from './CheckoutScanner';
import { LinePrompt } from './LinePrompt';
import { PaymentSheet } from './PaymentSheet';
import { ScreenScanInput } from './ScreenScanInput';
import { useCartEntry } from './useCartEntry';
import { Screen } from '../../components/Screen';
import { SearchBar } from '../../components/SearchBar';
import { useAccount } from '../../hooks/useAccount';
import { useCart } from '../../hooks/useCart';
import { useSelectedStore } from '../../hooks/useSelectedStore';
import { BehindScanner } from '../scanner/BehindScanner';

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

  const startScanning = useCallback(() => setIsScanning(true), []);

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
    <>
      <BehindScanner isScanning={isScanning}>
        <Screen
          title={t('checkout.title')}
          subtitle={[store.name, membership.displayName].filter(Boolean).join(' · ')}
          actions={<CheckoutActions hasLines={cart.lines.length > 0} onClear={cart.clear} />}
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
            onScanPress={startScanning}
          />
          <CheckoutPanes
            cart={cart}
            entry={entry}
            storeId={store.id}
            isSearching={isSearching}
            onScanPress={startScanning}
          />
        </Screen>
      </BehindScanner>
      {isScanning && <CheckoutScanner cart={cart} entry={entry} onClose={() => setIsScanning(false)} />}
      {entry.incompleteLine && (
        <LinePrompt line={entry.incompleteLine} onSubmit={entry.completeLine} onClose={entry.closePrompt} />
      )}
      {isPaying && cart.lines.length > 0 && (
        // What was typed for one total is not a payment of another.
        <PaymentSheet key={cart.total} total={cart.total} onFinish={finishSale} onClose={() => setIsPaying(false)} />
      )}
    </>
  );
}
