import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { SwitchRow } from '../../components/SwitchRow';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useMemberships } from '../../hooks/useMemberships';
import { SuccessorSheet } from '../team/SuccessorSheet';
import { useOwnershipTransfer } from '../team/useOwnershipTransfer';

/** Asks what becomes of each business that the user owns. `value` lists the memberships whose business is to be deleted. */
export function OwnedBusinesses({ memberships, value, onChange }) {
  const { t } = useTranslation();
  const { membership } = useAccount();
  const confirmTransfer = useOwnershipTransfer();
  const [selectMembership] = useAction(useMemberships().selectMembership);
  const [isChoosingSuccessor, setIsChoosingSuccessor] = useState(false);

  return (
    <>
      {memberships.map(({ id, organizationName }) => (
        <RowGroup key={id} title={organizationName}>
          <Row
            icon="key-outline"
            tone="amber"
            title={t('team.transfer.action')}
            subtitle={t(id === membership?.id ? 'settings.deletion.transferHint' : 'settings.deletion.switchFirst')}
            onPress={() => (id === membership?.id ? setIsChoosingSuccessor(true) : selectMembership(id))}
          />
          <SwitchRow
            icon="storefront-outline"
            tone="red"
            title={t('settings.deletion.deleteBusiness')}
            subtitle={t('settings.deletion.deleteBusinessHint')}
            value={value.includes(id)}
            onChange={(isDeleted) => onChange(isDeleted ? [...value, id] : value.filter((other) => other !== id))}
          />
        </RowGroup>
      ))}
      {isChoosingSuccessor && (
        <SuccessorSheet onSelect={confirmTransfer} onClose={() => setIsChoosingSuccessor(false)} />
      )}
    </>
  );
}
