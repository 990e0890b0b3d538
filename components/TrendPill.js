import { useTranslation } from 'react-i18next';

import { Pill } from './Pill';
import { useFormat } from '../hooks/useFormat';

/** Shows the change from previous to current in percent, followed by `suffix`. It is absent when previous is 0. */
export function TrendPill({ current, previous, suffix = '' }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  if (previous === 0) {
    return null;
  }
  const percentage = Math.round(((current - previous) / previous) * 100);
  const isDown = percentage < 0;
  const change = t(isDown ? 'format.decrease' : 'format.increase', { value: formatPercent(Math.abs(percentage)) });
  return (
    <Pill
      label={`${change} ${suffix}`.trim()}
      tone={isDown ? 'red' : 'green'}
      icon={isDown ? 'trending-down' : 'trending-up'}
    />
  );
}
