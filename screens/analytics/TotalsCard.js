import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { FigureRow } from '../../components/FigureRow';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { tones } from '../../theme';

export function TotalsCard({ analytics }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { turnover, refunds, net, discounts, tax, grossProfit, revenueWithoutCost, paidElsewhere } = analytics;
  const isCostMissing = grossProfit === undefined;

  return (
    <Card title={t('analytics.totals.title')}>
      <FigureRow label={t('analytics.totals.turnover')} value={formatMoney(turnover)} />
      <FigureRow
        label={t('analytics.totals.refunds')}
        value={refunds > 0 ? t('format.decrease', { value: formatMoney(refunds) }) : formatMoney(0)}
      />
      <FigureRow label={t('analytics.totals.net')} value={formatMoney(net)} isTotal />
      <Divider />
      <FigureRow label={t('analytics.totals.discounts')} value={formatMoney(discounts)} />
      {tax !== 0 && <FigureRow label={t('analytics.totals.tax')} value={formatMoney(tax)} />}
      <FigureRow
        label={t('analytics.totals.grossProfit')}
        value={isCostMissing ? t('analytics.totals.missingCost') : formatMoney(grossProfit)}
        color={isCostMissing ? tones.amber.text : undefined}
      />
      {revenueWithoutCost > 0 && (
        <Banner message={t('analytics.totals.missingCostHint', { amount: formatMoney(revenueWithoutCost) })} />
      )}
      {paidElsewhere > 0 && (
        <>
          <Divider />
          <FigureRow label={t('analytics.totals.paidElsewhere')} value={formatMoney(paidElsewhere)} />
          <Text variant="caption" isSecondary>
            {t('analytics.totals.paidElsewhereHint')}
          </Text>
        </>
      )}
    </Card>
  );
}
