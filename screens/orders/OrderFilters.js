import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { useFormat } from '../../hooks/useFormat';
import { countOrders } from '../../utils/orders';

const FILTERS = ['open', 'placed', 'confirmed', 'ready', 'handed_over', 'cancelled'];

/** The status tabs. They show counts once summaries has loaded. */
export function OrderFilters({ summaries, value, onChange }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();

  function getLabel(filter) {
    const label = t(`orders.statuses.${filter}`);
    return summaries
      ? t('orders.filterWithCount', { label, total: formatNumber(countOrders(summaries, filter)) })
      : label;
  }

  return (
    <ChipRow>
      {FILTERS.map((filter) => (
        <Chip key={filter} label={getLabel(filter)} isSelected={filter === value} onPress={() => onChange(filter)} />
      ))}
    </ChipRow>
  );
}
