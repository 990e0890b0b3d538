jest.mock('expo', () => ({ registerRootComponent: jest.fn() }));
jest.mock('../App', () => ({}));
jest.mock('../device', () => ({ phoneServices: {} }));
jest.mock('../device/crashReporter', () => ({ crashReporter: { setUserId() {} } }));

function startEntry(apiUrl) {
  jest.resetModules();
  process.env.EXPO_PUBLIC_API_URL = apiUrl;
  require('../index');
}

test.each(['', 'http://api.example.com', 'api.example.com'])('the address "%s" is refused', (apiUrl) => {
  expect(() => startEntry(apiUrl)).toThrow('EXPO_PUBLIC_API_URL must be an https address');
});

test('an https address starts the app', () => {
  startEntry('https://api.example.com');

  expect(require('expo').registerRootComponent).toHaveBeenCalled();
});
