import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '../../hooks/confirmation';
import { useAction } from '../../hooks/useAction';
import { useTeamActions } from '../../hooks/useTeam';
import { useToast } from '../../hooks/useToast';

/** Returns the function that asks for confirmation and then makes a member the owner. */
export function useOwnershipTransfer() {
  const { t } = useTranslation();
  const { transferOwnership } = useTeamActions();
  const { showSuccess } = useToast();

  const [confirmTransfer] = useAction(async ({ id, displayName: name }) => {
    const isConfirmed = await requestConfirmation({
      icon: 'key-outline',
      title: t('team.transfer.title', { name }),
      message: t('team.transfer.message'),
      confirmLabel: t('team.transfer.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await transferOwnership(id);
      showSuccess(t('team.transfer.done', { name }));
    }
  });
  return confirmTransfer;
}
