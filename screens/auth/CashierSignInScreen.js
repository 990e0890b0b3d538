import { useTranslation } from 'react-i18next';

import { CashierCredentials } from './CashierCredentials';
import { useAccount } from '../../hooks/useAccount';

export function CashierSignInScreen({ navigation }) {
  const { t } = useTranslation();
  const currentMembershipId = useAccount()?.membership.id;

  function handleSignIn(membership) {
    // Any other cashier gets a new navigator, which opens on the register.
    if (membership.id === currentMembershipId) {
      navigation.goBack();
    }
  }

  return <CashierCredentials header={{ title: t('auth.cashier.title') }} onSignIn={handleSignIn} />;
}
