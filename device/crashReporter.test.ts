import { getApps } from '@react-native-firebase/app';
import { recordError } from '@react-native-firebase/crashlytics';
import { crashReporter } from './crashReporter';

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
