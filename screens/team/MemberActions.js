import { useTranslation } from 'react-i18next';

import { useOwnershipTransfer } from './useOwnershipTransfer';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { requestConfirmation } from '../../hooks/confirmation';
import { useAction } from '../../hooks/useAction';
import { useTeamActions } from '../../hooks/useTeam';
import { useToast } from '../../hooks/useToast';
import { canBecomeOwner, getMemberState } from '../../utils/team';

export function MemberActions({ member, onDone }) {
  const { t } = useTranslation();
  const { updateMember } = useTeamActions();
  const { showSuccess } = useToast();
  const confirmTransfer = useOwnershipTransfer();
  const name = member.displayName;
  const removal = getMemberState(member) === 'invited' ? 'withdraw' : 'deactivate';

  const [confirmRemoval] = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      icon: 'person-remove-outline',
      title: t(`team.${removal}.title`, { name }),
      message: t(`team.${removal}.message`),
      confirmLabel: t(`team.${removal}.action`),
      isDestructive: true,
    });
    if (isConfirmed) {
      await updateMember(member.id, { active: false });
      showSuccess(t(`team.${removal}.done`, { name }));
      onDone();
    }
  });

  return (
    <RowGroup title={t('team.editor.access')}>
      {canBecomeOwner(member) && (
        <Row
          icon="key-outline"
          tone="amber"
          title={t('team.transfer.action')}
          onPress={() => confirmTransfer(member)}
        />
      )}
      <Row icon="person-remove-outline" tone="red" title={t(`team.${removal}.action`)} onPress={confirmRemoval} />
    </RowGroup>
  );
}
