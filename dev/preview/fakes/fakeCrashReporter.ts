import type { CrashReporter, ErrorReport } from '@/lib/device/Device';

const STORAGE_KEY = 'errorReports';

export function getErrorReports(): ErrorReport[] {
  return JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? '[]');
}

export const fakeCrashReporter: CrashReporter = {
  reportError(report) {
    console.info('Error report:', report);
    sessionStorage.setItem(STORAGE_KEY, JSON.stringify([...getErrorReports(), report]));
  },
};
