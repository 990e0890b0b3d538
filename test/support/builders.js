import { randomUUID } from 'expo-crypto';

const CASHIER_PERMISSIONS = ['viewProducts', 'sell', 'handOverOrders'];
const STOCK_CLERK_PERMISSIONS = ['viewProducts', 'viewCosts', 'viewStock', 'receive', 'countStock'];
const MANAGER_PERMISSIONS = [
  ...STOCK_CLERK_PERMISSIONS,
  ...['manageProducts', 'manageStock', 'sell', 'discount', 'refund', 'manageSales'],
  ...['handOverOrders', 'manageOrders', 'viewAnalytics', 'export'],
];
const PERMISSIONS_BY_ROLE = {
  cashier: CASHIER_PERMISSIONS,
  stock_clerk: STOCK_CLERK_PERMISSIONS,
  manager: MANAGER_PERMISSIONS,
  owner: [...MANAGER_PERMISSIONS, 'manageTeam', 'manageOrganization'],
};

export const STORE = {
  id: 'store-1',
  name: 'Main Street',
  city: 'Berlin',
  timeZone: 'Europe/Berlin',
  currency: 'EUR',
  shiftsEnabled: false,
};

/** Returns GET /me for a user without a store. */
export function buildUnconnectedAccount(overrides) {
  const user = { id: 'user-1', phone: '+12025550101', displayName: '' };
  return { user, memberships: [], stores: [], permissions: [], invitations: [], ...overrides };
}

/** Returns GET /me for a member of a connected store. `organization` is merged into the default one. */
export function buildAccount(role = 'owner', { organization, ...overrides } = {}) {
  return buildUnconnectedAccount({
    ...(role === 'cashier' && { user: undefined }),
    membership: {
      id: `membership-${role}`,
      role,
      displayName: role,
      storeIds: [STORE.id],
      status: 'accepted',
      active: true,
    },
    organization: {
      id: 'organization-1',
      name: 'Test Market',
      currency: 'EUR',
      currencyExponent: 2,
      isCurrencyLocked: true,
      cashiersCanRefund: false,
      cashiersCanDiscount: false,
      defaultTaxRate: 0,
      taxIncluded: true,
      scaleLabels: [],
      ...organization,
    },
    stores: [STORE],
    permissions: PERMISSIONS_BY_ROLE[role],
    ...overrides,
  });
}

export function buildProduct(overrides) {
  return {
    id: randomUUID(),
    name: 'Dark chocolate',
    sku: '',
    barcodes: [],
    salePrice: 250,
    purchasePrice: 120,
    unit: 'pcs',
    minStock: 0,
    active: true,
    tracksStock: true,
    ...overrides,
  };
}
