import { useTranslation } from 'react-i18next';

import { RadioRow } from '../../components/RadioRow';
import { RowGroup } from '../../components/RowGroup';
import { requestConfirmation } from '../../hooks/confirmation';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useMemberships } from '../../hooks/useMemberships';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useToast } from '../../hooks/useToast';

/** Switches between the user's businesses. It is absent when there is no other one. */
export function MembershipRows() {
  const { t } = useTranslation();
  const { membership, memberships, organization } = useAccount();
  const { selectMembership } = useMemberships();
  const { hasUnsyncedWork } = useSyncStatus();
  const { showSuccess } = useToast();
  const isCurrent = ({ id }) => id === membership?.id;

  const [switchMembership, isSwitching] = useAction(async ({ id, organizationName: name }) => {
    const confirmation = {
      icon: 'swap-horizontal-outline',
      title: t('settings.businesses.switchTitle', { name }),
      message: t('settings.businesses.unsynced', { name: organization.name }),
      confirmLabel: t('settings.businesses.switch'),
    };
    if (!hasUnsyncedWork || (await requestConfirmation(confirmation))) {
      await selectMembership(id);
      showSuccess(t('settings.businesses.switched', { name }));
    }
  });

  if (memberships.every(isCurrent)) {
    return null;
  }
  return (
    <RowGroup title={t('settings.businesses.title')}>
      {memberships.map((option) => (
        <RadioRow
          key={option.id}
          icon="briefcase-outline"
          tone="pink"
          title={option.organizationName}
          subtitle={t(`roles.${option.role}`)}
          isSelected={isCurrent(option)}
          isDisabled={isSwitching || isCurrent(option)}
          onPress={() => switchMembership(option)}
        />
      ))}
    </RowGroup>
  );
}
