import { createHttpClient } from '../../api/client';
import { createProductsApi } from '../../api/products';

function createApiThatReceives(status, contentType, text) {
  const http = createHttpClient({
    apiUrl: 'https://api.example.com',
    getToken: () => 'token',
    onReachabilityChange() {},
  });
  const data = new TextEncoder().encode(text).buffer;
  http.defaults.adapter = async (config) => ({ config, status, headers: { 'content-type': contentType }, data });
  return createProductsApi(http);
}

test('a photo resolves to its bytes', async () => {
  const api = createApiThatReceives(200, 'image/jpeg', 'ab');

  expect([...(await api.getProductPhoto('photo-1'))]).toEqual([97, 98]);
});

test('a missing photo is a refusal, not a lost connection', async () => {
  const api = createApiThatReceives(404, 'application/json; charset=utf-8', '{"code":"not_found","message":""}');

  await expect(api.getProductPhoto('photo-1')).rejects.toMatchObject({ code: 'not_found' });
});

test("a captive portal's page is not taken for a photo", async () => {
  const api = createApiThatReceives(200, 'text/html', '<html>');

  await expect(api.getProductPhoto('photo-1')).rejects.toMatchObject({ code: 'offline' });
});
