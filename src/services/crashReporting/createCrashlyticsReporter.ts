import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import type { CrashReporter } from './CrashReporter';

/** Creating the Crashlytics instance also installs its handlers for uncaught errors and rejections. */
export function createCrashlyticsReporter(): CrashReporter {
  const crashlytics = getCrashlytics();
  return {
    // Crashlytics ignores a value that is not an Error.
    recordError: (error) =>
      recordError(crashlytics, error instanceof Error ? error : new Error(String(error))),
  };
}
