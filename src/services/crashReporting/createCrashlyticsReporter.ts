import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import type { CrashReporter } from './CrashReporter';

/**
 * Creating the Crashlytics instance also installs its handler for uncaught errors. It does not see
 * an unhandled rejection on Hermes, so each promise must be caught.
 */
export function createCrashlyticsReporter(): CrashReporter {
  const crashlytics = getCrashlytics();
  return {
    // Crashlytics ignores a value that is not an Error.
    recordError: (error) =>
      recordError(crashlytics, error instanceof Error ? error : new Error(String(error))),
  };
}
