import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { FigureRow } from '../../components/FigureRow';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';

/** A shift's sales by method, the cash in its drawer, and its cash movements. */
export function ShiftFigures({ report, timeZone }) {
  const { t } = useTranslation();
  const { formatMoney, formatTime } = useFormat();
  const { cashSales, cardSales, cashRefunds, cardRefunds } = report;

  function formatChange(amount) {
    const value = formatMoney(Math.abs(amount));
    return amount === 0 ? value : t(amount > 0 ? 'format.increase' : 'format.decrease', { value });
  }

  const saleCount = (
    <Text variant="caption" isSecondary>
      {t('shifts.saleCount', { count: report.saleCount })}
    </Text>
  );

  return (
    <>
      <Card title={t('shifts.sales')} accessory={saleCount}>
        <FigureRow label={t('methods.cash')} value={formatMoney(cashSales)} />
        <FigureRow label={t('methods.card')} value={formatMoney(cardSales)} />
        {cashRefunds > 0 && <FigureRow label={t('shifts.cashRefunds')} value={formatChange(-cashRefunds)} />}
        {cardRefunds > 0 && <FigureRow label={t('shifts.cardRefunds')} value={formatChange(-cardRefunds)} />}
        <Divider />
        <FigureRow label={t('common.total')} value={formatMoney(cashSales + cardSales - cashRefunds - cardRefunds)} />
      </Card>
      <Card title={t('shifts.drawer')}>
        <FigureRow label={t('shifts.openingCash')} value={formatMoney(report.openingCash)} />
        <FigureRow label={t('shifts.cashSales')} value={formatChange(cashSales)} />
        {cashRefunds > 0 && <FigureRow label={t('shifts.cashRefunds')} value={formatChange(-cashRefunds)} />}
        <FigureRow label={t('shifts.direction.in')} value={formatChange(report.cashIn)} />
        <FigureRow label={t('shifts.direction.out')} value={formatChange(-report.cashOut)} />
        <Divider />
        <FigureRow label={t('shifts.expectedCash')} value={formatMoney(report.expectedCash)} />
        {report.closedAt && (
          <>
            <FigureRow label={t('shifts.countedCash')} value={formatMoney(report.countedCash)} />
            <FigureRow label={t('shifts.difference')} value={formatChange(report.difference)} />
          </>
        )}
      </Card>
      <RowGroup title={t('shifts.movements')}>
        {report.cashMovements.map(({ id, direction, amount, note, occurredAt }) => (
          <Row
            key={id}
            icon={direction === 'in' ? 'arrow-down-outline' : 'arrow-up-outline'}
            tone={direction === 'in' ? 'green' : 'amber'}
            title={note || t(`shifts.direction.${direction}`)}
            subtitle={formatTime(occurredAt, timeZone)}
            value={formatChange(direction === 'in' ? amount : -amount)}
          />
        ))}
      </RowGroup>
    </>
  );
}
