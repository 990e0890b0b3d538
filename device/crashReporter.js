import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError, setUserId } from '@react-native-firebase/crashlytics';

import { redactError } from '../utils/redaction';

// In a build without the Firebase files, getCrashlytics throws.
const isConfigured = () => getApps().length > 0;

export const crashReporter = {
  /** The first call also installs Crashlytics' handlers for uncaught errors. */
  setUserId(userId) {
    if (isConfigured()) {
      setUserId(getCrashlytics(), userId);
    }
  },

  recordError(error) {
    if (isConfigured()) {
      recordError(getCrashlytics(), redactError(error));
    }
  },
};
