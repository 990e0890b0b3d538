import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { MemberRow } from './MemberRow';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { QueryContent } from '../../components/QueryContent';
import { RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/Sheet';
import { useTeam } from '../../hooks/useTeam';
import { canBecomeOwner } from '../../utils/team';

export function SuccessorSheet({ onSelect, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const team = useTeam();

  function selectMember(member) {
    onClose();
    onSelect(member);
  }

  function openTeam() {
    onClose();
    navigation.navigate('Team');
  }

  return (
    <Sheet title={t('team.transfer.choose')} onClose={onClose}>
      <QueryContent query={team} skeletonRowCount={2}>
        {(members) =>
          members.some(canBecomeOwner) ? (
            <RowGroup>
              {members.filter(canBecomeOwner).map((member) => (
                <MemberRow key={member.id} member={member} onPress={() => selectMember(member)} />
              ))}
            </RowGroup>
          ) : (
            <>
              <Notice
                icon="people-outline"
                title={t('team.transfer.empty.title')}
                message={t('team.transfer.empty.message')}
              />
              <Button label={t('team.transfer.empty.action')} onPress={openTeam} />
            </>
          )
        }
      </QueryContent>
    </Sheet>
  );
}
