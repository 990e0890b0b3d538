import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { DoubleTapGuard } from './DoubleTapGuard';
import { ScreenScanInput } from './ScreenScanInput';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FigureRow } from '../../components/FigureRow';
import { Notice } from '../../components/Notice';
import { SaleBreakdown } from '../../components/SaleBreakdown';
import { SalePrintButtons } from '../../components/SalePrintButtons';
import { Screen } from '../../components/Screen';
import { SyncBanner } from '../../components/SyncBanner';
import { useFormat } from '../../hooks/useFormat';
import { useDevice } from '../../hooks/useServices';
import { tones } from '../../theme';

export function SaleSummaryScreen({ navigation, route }) {
  const { summary } = route.params;
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const { formatMoney } = useFormat();

  useEffect(() => {
    haptics.signalSuccess();
  }, [haptics]);

  const footer = (
    <DoubleTapGuard>
      <SalePrintButtons sale={summary} cashierName={summary.cashierName} />
      <Button label={t('checkout.summary.newSale')} onPress={navigation.goBack} />
    </DoubleTapGuard>
  );

  return (
    <Screen title={t('checkout.summary.title')} subtitle={summary.number} footer={footer}>
      <ScreenScanInput onScan={(scannedBarcode) => navigation.popTo('Checkout', { scannedBarcode })} />
      <Card>
        <Notice icon="checkmark" tone="green" title={t('checkout.summary.complete')} />
        {summary.change > 0 ? (
          <FigureRow
            label={t('checkout.payment.change')}
            value={formatMoney(summary.change)}
            color={tones.green.text}
            isTotal
          />
        ) : (
          <FigureRow label={t('checkout.summary.paid')} value={formatMoney(summary.total)} isTotal />
        )}
      </Card>
      <SyncBanner />
      <SaleBreakdown sale={summary} />
    </Screen>
  );
}
