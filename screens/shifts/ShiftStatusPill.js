import { useTranslation } from 'react-i18next';

import { Pill } from '../../components/Pill';
import { useFormat } from '../../hooks/useFormat';

/** Says how the counted cash differs from the expected cash, or without `difference` that the shift is open. */
export function ShiftStatusPill({ difference }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();

  if (difference === undefined) {
    return <Pill tone="violet" icon="time-outline" label={t('shifts.status.open')} />;
  }
  if (difference === 0) {
    return <Pill tone="green" icon="checkmark" label={t('shifts.status.balanced')} />;
  }
  const amount = formatMoney(Math.abs(difference));
  return difference < 0 ? (
    <Pill tone="red" icon="arrow-down" label={t('shifts.status.short', { amount })} />
  ) : (
    <Pill tone="amber" icon="arrow-up" label={t('shifts.status.over', { amount })} />
  );
}
