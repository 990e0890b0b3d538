import { createHttpClient } from '../../api/client';
import { ApiError, ConnectionError } from '../../api/errors';

function requestWithResponse(response, callbacks) {
  const http = createHttpClient({
    apiUrl: '',
    getToken: () => 'token',
    onReachabilityChange() {},
    onTokenRejected() {},
    ...callbacks,
  });
  return http.get('/me', { adapter: async (config) => ({ config, ...response }) });
}

test.each([200, 302, 403, 502])("a portal's page with status %i is a lost connection", async (status) => {
  await expect(requestWithResponse({ status, data: '<html>Sign in to Wi-Fi</html>' })).rejects.toThrow(ConnectionError);
});

test('a coded error is a refusal', async () => {
  await expect(requestWithResponse({ status: 409, data: { code: 'id_conflict', message: '' } })).rejects.toThrow(
    ApiError,
  );
});

test('a revoked session reports the token that was refused', async () => {
  const onTokenRejected = jest.fn();

  await requestWithResponse({ status: 401, data: { code: 'invalid_session', message: '' } }, { onTokenRejected }).catch(
    jest.fn(),
  );

  expect(onTokenRejected).toHaveBeenCalledWith('token');
});

test("a 204 without the server's request id is a lost connection", async () => {
  await expect(requestWithResponse({ status: 204, headers: {} })).rejects.toThrow(ConnectionError);
});

test("a 204 with the server's request id succeeds", async () => {
  await expect(requestWithResponse({ status: 204, headers: { 'x-request-id': '1' }, data: '' })).resolves.toBe('');
});

test("a refusal's message does not quote the request", async () => {
  const data = { code: 'invalid_request', message: 'value "+12025550101" is too long' };

  await expect(requestWithResponse({ status: 400, data })).rejects.toThrow(/^The API answered 400 invalid_request$/);
});
