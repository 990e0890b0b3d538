import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError, setUserId } from '@react-native-firebase/crashlytics';

import { crashReporter } from '../../device/crashReporter';

jest.mock('@react-native-firebase/app', () => ({ getApps: jest.fn(() => ['default']) }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => 'crashlytics'),
  recordError: jest.fn(),
  setUserId: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

function getReport(error) {
  crashReporter.recordError(error);
  return recordError.mock.lastCall[1];
}

test('setUserId passes the id to Crashlytics', () => {
  crashReporter.setUserId('user-1');

  expect(setUserId).toHaveBeenCalledWith('crashlytics', 'user-1');
});

test("a report keeps the error's name, message and frames", () => {
  const report = getReport(new TypeError("Cannot read property 'id' of undefined"));

  expect(report.stack).toMatch(/^TypeError: Cannot read property 'id' of undefined\n.*crashReporter\.test\.js/);
});

test.each([
  ['a phone number', '+12025550101'],
  ['a formatted phone number', '+1 (202) 555-0101'],
  ['a token', 'eyJhbGciOiJIUzI1NiJ9.eyJzdWIiOiJhIn0.c2ln-_'],
  ['a request body', '{"customerName":\n"Hotel Aster"}'],
])('%s is removed from the message and the stack', (_kind, secret) => {
  const report = getReport(new Error(`Cannot dial ${secret}`));

  expect(report.message).toBe('Cannot dial <redacted>');
  expect(report.stack).not.toContain(secret);
});

test("a report has neither the error's cause nor its properties", () => {
  const report = getReport(Object.assign(new Error('Failed', { cause: 'secret' }), { config: { token: 'secret' } }));

  expect(Object.getOwnPropertyNames(report).sort()).toEqual(['message', 'name', 'stack']);
});

test('a thrown value that is not an Error is reported by its type', () => {
  expect(getReport({ phone: '+12025550101' }).message).toBe('A value of type object was thrown');
});

test('a build without Firebase reports nothing', () => {
  getApps.mockReturnValueOnce([]).mockReturnValueOnce([]);

  crashReporter.setUserId('user-1');
  crashReporter.recordError(new Error('Failed'));

  expect(getCrashlytics).not.toHaveBeenCalled();
});
