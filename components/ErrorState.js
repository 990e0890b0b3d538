import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { useAction } from '../hooks/useAction';
import { useErrorMessage } from '../hooks/useErrorMessage';

const APPEARANCES_BY_CODE = {
  offline: { icon: 'cloud-offline-outline', tone: 'grey', titleKey: 'states.offline.title' },
  forbidden: { icon: 'lock-closed-outline', tone: 'grey', titleKey: 'states.forbidden.title' },
};
const DEFAULT_APPEARANCE = { icon: 'alert-circle-outline', tone: 'red', titleKey: 'states.error.title' };

/** Explains a failed load: no connection, no permission, or another error. */
export function ErrorState({ error, onRetry }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const [retry, isRetrying] = useAction(onRetry);
  const { icon, tone, titleKey } = APPEARANCES_BY_CODE[error.code] ?? DEFAULT_APPEARANCE;
  const message = error.code === 'offline' ? t('states.offline.message') : getErrorMessage(error);

  return (
    <EmptyState icon={icon} tone={tone} title={t(titleKey)} message={message}>
      <Button label={t('common.retry')} variant="neutral" isCompact isBusy={isRetrying} onPress={retry} />
    </EmptyState>
  );
}
