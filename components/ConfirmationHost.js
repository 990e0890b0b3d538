import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from './Button';
import { Notice } from './Notice';
import { Sheet } from './Sheet';
import { confirmationStore } from '../hooks/confirmation';

function answerRequest(isConfirmed) {
  confirmationStore.getState().request?.resolve(isConfirmed);
  confirmationStore.setState({ request: null });
}

/** Shows the sheet of requestConfirmation. */
export function ConfirmationHost() {
  const { t } = useTranslation();
  const request = useStore(confirmationStore, (state) => state.request);

  // A question must not outlive the session that asked it.
  useEffect(() => () => answerRequest(false), []);

  if (!request) {
    return null;
  }
  const { icon, title, message, confirmLabel, cancelLabel = t('common.cancel'), isDestructive } = request;
  return (
    <Sheet
      onClose={() => answerRequest(false)}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => answerRequest(true)}
          />
          <Button label={cancelLabel} variant="neutral" onPress={() => answerRequest(false)} />
        </>
      }
    >
      <Notice icon={icon} tone={isDestructive ? 'red' : 'violet'} title={title} message={message} />
    </Sheet>
  );
}
