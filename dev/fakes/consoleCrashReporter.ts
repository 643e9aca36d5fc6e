import type { CrashReporter } from '../../src/services/crashReporting/CrashReporter';

export const consoleCrashReporter: CrashReporter = {
  recordError: (error) => console.error('Crash report:', error),
};
