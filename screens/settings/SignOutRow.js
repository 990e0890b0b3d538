import { useTranslation } from 'react-i18next';

import { Row } from '../../components/Row';
import { requestConfirmation } from '../../hooks/confirmation';
import { useAction } from '../../hooks/useAction';
import { useIsOnline } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { useSyncStatus } from '../../hooks/useSyncStatus';

export function SignOutRow() {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const isOnline = useIsOnline();
  const { pendingCount, failedCount } = useSyncStatus();
  const unsyncedCount = pendingCount + failedCount;

  const [confirmSignOut] = useAction(async () => {
    const warnings = [
      !isOnline && t('settings.signOut.offline'),
      unsyncedCount > 0 && t('settings.signOut.unsynced', { count: unsyncedCount }),
    ];
    const isConfirmed = await requestConfirmation({
      icon: 'log-out-outline',
      title: t('settings.signOut.title'),
      message: warnings.filter(Boolean).join(' '),
      confirmLabel: t('settings.signOut.action'),
      isDestructive: !isOnline,
    });
    if (isConfirmed) {
      await signOut();
    }
  });

  return <Row icon="log-out-outline" tone="grey" title={t('settings.signOut.action')} onPress={confirmSignOut} />;
}
