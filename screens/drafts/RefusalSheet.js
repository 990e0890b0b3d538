import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { requestConfirmation } from '../../hooks/confirmation';
import { useDraftActions } from '../../hooks/useDraft';
import { useErrorMessage } from '../../hooks/useErrorMessage';

/** Explains why the server refused the draft's queued edits, and offers to send them again or to undo them. */
export function RefusalSheet({ draft, onClose }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { retry, dropOperations } = useDraftActions(draft);
  const undoLabel = t('drafts.refused.undo', { count: draft.operations.length });

  function sendAgain() {
    onClose();
    retry();
  }

  async function undoEdits() {
    onClose();
    const isConfirmed = await requestConfirmation({
      icon: 'arrow-undo-outline',
      title: t('drafts.refused.undoTitle'),
      message: t('drafts.refused.undoMessage'),
      confirmLabel: undoLabel,
      isDestructive: true,
    });
    if (isConfirmed) {
      await dropOperations();
    }
  }

  const footer = (
    <>
      <Button label={t('common.retry')} onPress={sendAgain} />
      <Button label={undoLabel} variant="dangerLink" onPress={undoEdits} />
    </>
  );

  return (
    <Sheet onClose={onClose} footer={footer}>
      <Notice
        icon="cloud-offline-outline"
        tone="red"
        title={t('drafts.refused.title')}
        message={getErrorMessage(draft.refusal)}
      />
      <Text variant="caption" isSecondary align="center">
        {t('drafts.refused.hint')}
      </Text>
    </Sheet>
  );
}
