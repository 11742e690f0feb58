import type { CrashReporter } from '../types/services';

/** Writes to the device log. Nothing leaves the phone. */
export const consoleCrashReporter: CrashReporter = {
  reportError: error => console.error('Tero error:', error),
};
