import { useTranslation } from 'react-i18next';

import { AmountSheet } from '../../components/AmountSheet';
import { usePhoneShift } from '../../hooks/useShifts';
import { useToast } from '../../hooks/useToast';

/** Asks for the opening cash, and opens this phone's shift in storeId. */
export function OpenShiftSheet({ storeId, onClose }) {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const { openShift } = usePhoneShift(storeId);

  async function submitOpeningCash(openingCash) {
    await openShift(openingCash);
    showSuccess(t('shifts.toast.opened'));
  }

  return (
    <AmountSheet
      title={t('shifts.countTitle')}
      label={t('shifts.openingCash')}
      submitLabel={t('shifts.start')}
      onSubmit={submitOpeningCash}
      onClose={onClose}
    />
  );
}
