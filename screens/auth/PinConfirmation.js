import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CashierCredentials } from './CashierCredentials';
import { IconButton } from '../../components/IconButton';
import { useAccount } from '../../hooks/useAccount';

/** Asks the cashier of an offline switch for the PIN again, so that the server can check it. */
export function PinConfirmation() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { membership } = useAccount();

  return (
    <CashierCredentials
      header={{
        title: t('auth.cashier.backOnline'),
        subtitle: t('auth.cashier.confirmPin', { name: membership.displayName }),
        actions: (
          <IconButton
            icon="settings-outline"
            label={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
        ),
      }}
    />
  );
}
