import { getCrashlytics, recordError, setUserId } from '@react-native-firebase/crashlytics';

export const crashReporter = {
  setUserId: (userId) => setUserId(getCrashlytics(), userId),
  recordError: (error) => recordError(getCrashlytics(), error),
};
