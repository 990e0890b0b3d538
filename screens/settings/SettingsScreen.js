import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LanguageRow } from './LanguageRow';
import { MembershipRows } from './MembershipRows';
import { ProfileCard } from './ProfileCard';
import { SignOutRow } from './SignOutRow';
import { InputSheet } from '../../components/InputSheet';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { useAccount } from '../../hooks/useAccount';
import { useSession } from '../../hooks/useSession';
import { useToast } from '../../hooks/useToast';
import { formatPhone } from '../../utils/phone';
import { createNameRule } from '../../utils/validation';

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { can, user } = useAccount();
  const { renameUser } = useSession();
  const { showSuccess } = useToast();
  const [isRenaming, setIsRenaming] = useState(false);

  async function saveName(displayName) {
    await renameUser(displayName);
    showSuccess(t('settings.nameSaved'));
  }

  return (
    <Screen title={t('settings.title')} showsStoreData={false}>
      <ProfileCard />
      {user && (
        <RowGroup title={t('settings.profile')}>
          <Row
            icon="person-outline"
            title={t('common.name')}
            subtitle={user.displayName || t('settings.addName')}
            onPress={() => setIsRenaming(true)}
          />
          <Row icon="call-outline" tone="blue" title={t('common.phone')} subtitle={formatPhone(user.phone)} />
        </RowGroup>
      )}
      {user && <MembershipRows />}
      <RowGroup title={t('settings.groups.phone')}>
        <LanguageRow />
      </RowGroup>
      <RowGroup title={t('settings.account')}>
        {can('sell') && (
          <Row
            icon="keypad-outline"
            title={t('auth.cashier.title')}
            subtitle={t('settings.handOver')}
            onPress={() => navigation.navigate('CashierSignIn')}
          />
        )}
        <SignOutRow />
        {user && (
          <Row
            icon="trash-outline"
            tone="red"
            title={t('settings.deletion.title')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        )}
      </RowGroup>
      {isRenaming && (
        <InputSheet
          title={t('settings.yourName')}
          label={t('common.name')}
          initialText={user.displayName}
          rule={createNameRule()}
          autoCapitalize="words"
          autoComplete="name"
          onSubmit={saveName}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </Screen>
  );
}
