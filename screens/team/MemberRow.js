import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/Avatar';
import { IconTile } from '../../components/IconTile';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import { useAccount } from '../../hooks/useAccount';
import { getMemberState } from '../../utils/team';

const TONES_BY_STATE = { invited: 'amber', declined: 'red', deactivated: 'grey' };

export function MemberRow({ member, onPress }) {
  const { t } = useTranslation();
  const { stores } = useAccount();
  const name = member.displayName || t(member.role === 'owner' ? 'team.you' : 'common.formerMember');
  const state = getMemberState(member);

  function describeStores() {
    if (member.role === 'owner') {
      return t('common.allStores');
    }
    return member.storeIds.length === 1
      ? stores.find(({ id }) => id === member.storeIds[0])?.name
      : t('team.storeCount', { count: member.storeIds.length });
  }

  return (
    <Row
      leading={
        member.displayName ? <Avatar name={name} size={44} isRound /> : <IconTile icon="person-outline" isRound />
      }
      title={name}
      subtitle={[t(`roles.${member.role}`), describeStores()].filter(Boolean).join(' · ')}
      trailing={
        state === 'active' ? undefined : <Pill label={t(`team.states.${state}`)} tone={TONES_BY_STATE[state]} />
      }
      onPress={onPress}
    />
  );
}
