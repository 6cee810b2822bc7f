import type { Logger } from './services';

/** The messages of these errors quote the text that failed to parse, which can be colony content. */
const INPUT_QUOTING_ERROR_NAMES = ['SyntaxError', 'ZodError'];

interface ErrorFields {
  name?: string;
  code?: string;
  message?: string;
  cause?: unknown;
}

function describeError(error: unknown): string {
  const { name = typeof error, code, message, cause }: ErrorFields = Object(error);
  const safeMessage = INPUT_QUOTING_ERROR_NAMES.includes(name) ? undefined : message;
  const description = [name, code, safeMessage].filter(Boolean).join(': ');
  return cause === undefined ? description : `${description}\n  caused by ${describeError(cause)}`;
}

/** Writes to logcat or os_log. A release build for iOS drops every level below `error`. */
export const deviceLogger: Logger = {
  logError(operation, cause) {
    console.error(`${operation} failed: ${describeError(cause)}`);
  },
};
