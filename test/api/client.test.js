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
