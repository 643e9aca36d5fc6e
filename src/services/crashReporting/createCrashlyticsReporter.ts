import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import type { CrashReporter } from './CrashReporter';

/** React Native declares this global without its members. */
declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(rejectionId: number, reason: unknown): void;
  }): void;
};

/** Also starts the reporting of uncaught errors and unhandled promise rejections. */
export function createCrashlyticsReporter(): CrashReporter {
  const crashlytics = getCrashlytics();
  const reporter: CrashReporter = {
    // Crashlytics ignores a value that is not an Error.
    recordError: (error) =>
      recordError(crashlytics, error instanceof Error ? error : new Error(String(error))),
  };
  // Crashlytics tracks only the `promise` polyfill, which Hermes does not use. React Native enables the tracker of
  // Hermes only in development.
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_rejectionId, reason) => reporter.recordError(reason),
  });
  return reporter;
}
