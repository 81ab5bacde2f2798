import type { CrashReporter } from '@/lib/device/Device';

export const fakeCrashReporter: CrashReporter = {
  reportError: (report) => console.info('Error report:', report),
};
