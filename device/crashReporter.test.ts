import { getApps } from '@react-native-firebase/app';
import { recordError } from '@react-native-firebase/crashlytics';
import { crashReporter, installUncaughtErrorHandler } from './crashReporter';

jest.mock('@react-native-firebase/app', () => ({ getApps: jest.fn() }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test('a report keeps the stack frames and drops the message', () => {
  getApps.mockReturnValue([{}]);
  crashReporter.report(new TypeError('bloody stools\n  at night'));
  const [, { message, stack }] = recordError.mock.lastCall;
  expect(message + stack).not.toMatch(/bloody|night/);
  expect(stack).toContain('crashReporter.test.ts');
});

test('a build without Firebase config reports nothing', () => {
  getApps.mockReturnValue([]);
  crashReporter.report(new Error());
  expect(recordError).not.toHaveBeenCalled();
});

test("an uncaught error reaches the library's handler without its message", () => {
  const libraryHandler = jest.fn();
  getApps.mockReturnValue([{}]);
  ErrorUtils.setGlobalHandler(libraryHandler);
  installUncaughtErrorHandler();
  ErrorUtils.getGlobalHandler()(new TypeError('bloody stools'), true);
  expect(libraryHandler).toHaveBeenCalledWith(
    expect.objectContaining({ message: 'TypeError' }),
    true,
  );
});
