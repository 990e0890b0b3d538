import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberRow } from './MemberRow';
import { EmptyState } from '../../components/EmptyState';
import { FloatingButton } from '../../components/FloatingButton';
import { List } from '../../components/List';
import { MenuSheet } from '../../components/MenuSheet';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { useTeam } from '../../hooks/useTeam';

const NEW_MEMBER_ROLES = [
  { role: 'cashier', icon: 'barcode-outline', tone: 'violet' },
  { role: 'stock_clerk', icon: 'cube-outline', tone: 'blue' },
  { role: 'manager', icon: 'briefcase-outline', tone: 'green' },
];

export function TeamScreen({ navigation }) {
  const { t } = useTranslation();
  const team = useTeam();
  const [isChoosingRole, setIsChoosingRole] = useState(false);

  function openMember(member) {
    return member.role === 'owner' ? navigation.navigate('Settings') : navigation.navigate('MemberEditor', { member });
  }

  return (
    <Screen
      title={t('destinations.Team')}
      hasList
      floatingButton={team.data && <FloatingButton label={t('team.add')} onPress={() => setIsChoosingRole(true)} />}
    >
      <QueryContent query={team}>
        {(members) => (
          <List
            items={members}
            renderItem={(member) => <MemberRow member={member} onPress={() => openMember(member)} />}
            onRefresh={team.refetch}
            footer={
              members.length === 1 && (
                <EmptyState icon="people-outline" title={t('team.empty.title')} message={t('team.empty.message')} />
              )
            }
          />
        )}
      </QueryContent>
      {isChoosingRole && (
        <MenuSheet
          title={t('team.chooseRole')}
          actions={NEW_MEMBER_ROLES.map(({ role, ...tile }) => ({
            ...tile,
            title: t(`roles.${role}`),
            subtitle: t(`team.roleDescriptions.${role}`),
            onPress: () => navigation.navigate('MemberEditor', { role }),
          }))}
          onClose={() => setIsChoosingRole(false)}
        />
      )}
    </Screen>
  );
}
