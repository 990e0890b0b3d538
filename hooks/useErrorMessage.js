import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

/** Returns a function that translates an error's code and details into the user's words. */
export function useErrorMessage() {
  const { t } = useTranslation();
  return useCallback((error) => t([`errors.${error.code}`, 'errors.unknown'], { replace: error.details }), [t]);
}
