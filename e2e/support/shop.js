const { randomUUID } = require('node:crypto');
const { setTimeout: sleep } = require('node:timers/promises');

const SMS_POLL_INTERVAL_MS = 20;
const SMS_POLL_COUNT = 500;
// With these area codes, 555-0100 to 555-0199 are valid numbers that are reserved for fiction.
const AREA_CODES = ['212', '213', '312', '415', '617', '718'];

let phoneCount = 0;

function createPhoneNumber() {
  const index = phoneCount++;
  return `+1${AREA_CODES[Math.floor(index / 100)]}55501${String(index % 100).padStart(2, '0')}`;
}

async function waitForCode(server, phone) {
  for (let attempt = 0; attempt < SMS_POLL_COUNT; attempt++) {
    const code = server.takeCode(phone);
    if (code) {
      return code;
    }
    await sleep(SMS_POLL_INTERVAL_MS);
  }
  throw new Error(`No sign-in code was sent to ${phone}`);
}

/** Returns `request(method, path, body?)`, which resolves to the response body and throws on a refusal. */
function createApiClient(server, token) {
  return async function request(method, path, body) {
    const headers = { 'Content-Type': 'application/json', ...(token && { Authorization: `Bearer ${token}` }) };
    const response = await fetch(server.url + path, { method, headers, body: body && JSON.stringify(body) });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    }
    return text ? JSON.parse(text) : undefined;
  };
}

/** Lets phone request a code again at once, so that a test need not wait for the resend interval. */
function resetCodeLimits(server, phone) {
  return server.query('DELETE FROM rate_limits WHERE key LIKE $1', [`%${phone}`]);
}

async function signInByApi(server, phone) {
  const request = createApiClient(server);
  await resetCodeLimits(server, phone);
  await request('POST', '/auth/code', { phone });
  const { token } = await request('POST', '/auth/verify', { phone, code: await waitForCode(server, phone) });
  return { token, request: createApiClient(server, token) };
}

/** Runs the operator's statement for the pending request of phone. */
function approveRequest(server, phone) {
  return server.query(
    "UPDATE connection_requests SET status = 'approved' WHERE status = 'pending' AND user_id = (SELECT id FROM users WHERE phone = $1)",
    [phone],
  );
}

/** Connects an empty shop through the API, and returns its owner's view of it. */
async function createShop(server, overrides) {
  const ownerPhone = createPhoneNumber();
  const { token, request } = await signInByApi(server, ownerPhone);
  await request('POST', '/connection-requests', {
    businessName: 'Test Market',
    storeName: 'Main Street',
    city: 'Berlin',
    note: '',
    currency: 'EUR',
    timeZone: 'Europe/Berlin',
    ...overrides,
  });
  await approveRequest(server, ownerPhone);
  const [store] = (await request('GET', '/me')).stores;

  return {
    ownerPhone,
    token,
    request,
    store,

    addProduct(fields) {
      const defaults = { sku: '', barcodes: [], purchasePrice: 0, unit: 'pcs', minStock: 0, active: true };
      return request('PUT', `/products/${randomUUID()}`, { ...defaults, ...fields });
    },

    addCashier: (pin, displayName = 'Cashier 1') =>
      request('POST', '/memberships', { role: 'cashier', displayName, storeIds: [store.id], pin }),

    async getQuantity(product, storeId = store.id) {
      const { items } = await request('GET', `/stock?storeId=${storeId}`);
      return items.find(({ productId }) => productId === product.id)?.quantity ?? 0;
    },

    getAnalyticsOfToday() {
      const today = new Date().toLocaleDateString('en-CA', { timeZone: store.timeZone });
      return request('GET', `/analytics?from=${today}&to=${today}`);
    },
  };
}

module.exports = {
  approveRequest,
  createApiClient,
  createPhoneNumber,
  createShop,
  resetCodeLimits,
  signInByApi,
  waitForCode,
};
