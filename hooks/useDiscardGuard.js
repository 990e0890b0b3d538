import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { requestConfirmation } from './confirmation';

/** Asks before the screen closes with edits. Call the returned function after saving, before navigating away. */
export function useDiscardGuard(hasEdits) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isExitAllowed = useRef(false);

  const confirmDiscard = () =>
    requestConfirmation({
      icon: 'create-outline',
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });

  usePreventRemove(hasEdits, async ({ data }) => {
    if (isExitAllowed.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return function allowExit() {
    isExitAllowed.current = true;
  };
}
