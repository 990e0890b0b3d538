import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FigureRow } from '../../components/FigureRow';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SyncBanner } from '../../components/SyncBanner';
import { useFormat } from '../../hooks/useFormat';
import { useDevice } from '../../hooks/useServices';
import { tones } from '../../theme';

export function SaleSummaryScreen({ navigation, route }) {
  const { summary } = route.params;
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const { formatMoney, formatQuantity } = useFormat();

  useEffect(() => {
    haptics.signalSuccess();
  }, [haptics]);

  return (
    <Screen
      title={t('checkout.summary.title')}
      subtitle={summary.number}
      footer={<Button label={t('checkout.summary.newSale')} onPress={navigation.goBack} />}
    >
      <Card>
        <Notice icon="checkmark" tone="green" title={t('checkout.summary.complete')} />
        <FigureRow label={t('common.total')} value={formatMoney(summary.total)} isTotal={!summary.change} />
        <FigureRow label={t(`methods.${summary.method}`)} value={formatMoney(summary.tendered ?? summary.total)} />
        {summary.change > 0 && (
          <FigureRow
            label={t('checkout.payment.change')}
            value={formatMoney(summary.change)}
            color={tones.green.text}
            isTotal
          />
        )}
      </Card>
      <SyncBanner />
      <RowGroup>
        {summary.lines.map((line) => (
          <Row
            key={line.lineNumber}
            title={line.name}
            subtitle={`${formatQuantity(line.qty, line.unit)} × ${formatMoney(line.price)}`}
            value={formatMoney(line.total)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
