import type * as Crashlytics from '@react-native-firebase/crashlytics';

import type { CrashReporter, ErrorReport } from '@/lib/device/Device';
import { reportError } from '@/lib/device/reportError';

/** Attributes go in the message, because Crashlytics keeps custom keys for all later reports. */
function convertToError({ code, attributes, stack = '' }: ErrorReport): Error {
  const pairs = Object.entries(attributes).map(([name, value]) => `${name}=${value}`);
  const error = new Error([code, ...pairs].join(' '));
  error.stack = `Error: ${code}\n${stack}`;
  return error;
}

/** Wraps the global handler of Crashlytics, which would send the message of an uncaught error. */
function redactUncaughtErrors(): void {
  const crashlyticsHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    const handlerReporter: CrashReporter = {
      reportError: (report) => crashlyticsHandler(convertToError(report), isFatal),
    };
    reportError(handlerReporter, 'uncaught_error', error);
  });
}

export function createCrashReporter(options: { isFirebaseConfigured: boolean }): CrashReporter {
  if (!options.isFirebaseConfigured) return { reportError() {} };

  // eslint-disable-next-line @typescript-eslint/no-require-imports -- a build without Firebase lacks the native module that this package needs
  const library: typeof Crashlytics = require('@react-native-firebase/crashlytics');
  const crashlytics = library.getCrashlytics();
  // Collection is off in debug builds, where the developer needs the message.
  if (crashlytics.isCrashlyticsCollectionEnabled) redactUncaughtErrors();

  return {
    reportError: (report) => library.recordError(crashlytics, convertToError(report), report.code),
  };
}
