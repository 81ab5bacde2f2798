import { ResponseError } from '@/lib/api/errors';

import type { CrashReporter } from './Device';

/** Reports an error's type and stack frames. Its message is omitted: it can quote user content. */
export function reportError(
  crashReporter: CrashReporter,
  code: string,
  error: unknown,
  ids: Record<string, string> = {},
): void {
  if (!(error instanceof Error)) {
    crashReporter.reportError({ code, attributes: ids });
    return;
  }
  const attributes: Record<string, string> = { ...ids, errorName: error.name };
  if (error instanceof ResponseError) attributes.status = String(error.status);
  crashReporter.reportError({ code, attributes, stack: getStackFrames(error) });
}

function getStackFrames({ stack = '', message }: Error): string {
  return stack
    .replace(message, '')
    .split('\n')
    .filter((line) => /^\s+at /.test(line))
    .join('\n');
}
