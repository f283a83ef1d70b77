import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import type { CrashReporter } from '../src/ports/crashReporter';

const STACK_FRAME_PATTERN = /^\s+at .+:\d+\)?$/;

/** Keeps the error's name and stack frames; its message can quote health data. */
function redactError(error: unknown): Error {
  const { name, stack = '' } = error instanceof Error ? error : new Error();
  const redacted = new Error(name);
  redacted.stack = [name, ...stack.split('\n').filter(line => STACK_FRAME_PATTERN.test(line))].join(
    '\n',
  );
  return redacted;
}

export const crashReporter: CrashReporter = {
  report(error) {
    // A build without the Firebase config files has no native app to report to.
    if (getApps().length > 0) recordError(getCrashlytics(), redactError(error));
  },
};

/** Crashlytics' own global handler would upload the message of an uncaught error unredacted. */
export function installUncaughtErrorHandler(): void {
  if (getApps().length === 0) return;
  // The first call installs the library's handler, which this one wraps.
  getCrashlytics();
  const libraryHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => libraryHandler(redactError(error), isFatal));
}
