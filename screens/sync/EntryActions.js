import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { requestConfirmation } from '../../hooks/confirmation';
import { useAction } from '../../hooks/useAction';
import { useToast } from '../../hooks/useToast';

const getDraftRoute = ({ id, kind }) =>
  kind === 'receipt' ? ['Receipt', { receiptId: id }] : ['StockCount', { countId: id }];

/** The buttons of an entry's sheet. `queue` is the result of useSyncQueue. */
export function EntryActions({ entry, queue, isRetrying, onRetry, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showSuccess } = useToast();
  const { type, error, draft, record } = entry;
  const canDiscard = queue.canDiscard(entry);

  const [confirmDiscard, isDiscarding] = useAction(async () => {
    const subject = type === 'sale' || type === 'damagedDraft' ? type : 'record';
    const isConfirmed = await requestConfirmation({
      icon: 'trash-outline',
      title: t(`sync.discard.${subject}.title`),
      message: t(`sync.discard.${subject}.message`),
      confirmLabel: t('sync.discard.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await queue.discard(entry);
      showSuccess(t('sync.discard.done'));
    }
  });

  function openDraft() {
    onClose();
    navigation.navigate(...getDraftRoute(draft));
  }

  return (
    <>
      {error && !record ? (
        <Button label={t('common.retry')} isBusy={isRetrying} isDisabled={isDiscarding} onPress={onRetry} />
      ) : (
        <Button label={t('common.done')} variant="neutral" onPress={onClose} />
      )}
      {draft && <Button label={t('sync.entry.openDraft')} variant="link" onPress={openDraft} />}
      {canDiscard && (
        <Button
          label={t('sync.discard.action')}
          variant="dangerLink"
          isBusy={isDiscarding}
          isDisabled={isRetrying}
          onPress={confirmDiscard}
        />
      )}
      {error && !draft && !canDiscard && (
        <Text variant="caption" isSecondary align="center">
          {t('sync.discard.managerOnly')}
        </Text>
      )}
    </>
  );
}
