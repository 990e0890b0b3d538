import { useTranslation } from 'react-i18next';

import { Pill } from '../../components/Pill';
import { useFormat } from '../../hooks/useFormat';
import { getMismatch } from '../../utils/receipt';

/** Compares a line with its expected quantity. It is absent without one. */
export function MismatchPill({ line }) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormat();
  if (line.expectedQty === undefined) {
    return null;
  }
  const mismatch = getMismatch(line);
  if (mismatch === 0) {
    return <Pill label={t('receiving.line.matches')} tone="green" icon="checkmark" />;
  }
  const shortageKey = line.scannedQty === 0 ? 'receiving.line.notScanned' : 'receiving.line.short';
  const quantity = formatQuantity(Math.abs(mismatch), line.unit);
  return (
    <Pill
      label={t(mismatch < 0 ? shortageKey : 'receiving.line.extra', { quantity })}
      tone="amber"
      icon="alert-circle"
    />
  );
}
