import { createCart } from './cart';
import { createCatalog } from './catalog';
import { createDrafts } from './drafts';
import { createOutbox } from './outbox';
import { createPopularProducts } from './popularProducts';
import { createQueryClient } from './queryClient';
import { createShifts } from './shifts';
import { createStockLevels } from './stockLevels';
import { createStockSummaries } from './stockSummaries';
import { createStoreSelection } from './storeSelection';

/**
 * Returns the key of everything that may be cached for me. Phones are shared, so a change
 * of organization, role or stores starts a new workspace and deletes the old caches.
 */
export function getWorkspaceKey({ user, membership, organization, stores }) {
  if (!membership) {
    return user.id;
  }
  // An owner has every store, so adding one hides nothing.
  const storeIds = membership.role === 'owner' ? [] : stores.map(({ id }) => id);
  return [organization.id, membership.role, ...storeIds].join('_');
}

/**
 * Returns files whose writes do nothing while isSkipped(). A response that arrives after its workspace has closed
 * would recreate a deleted file, and a catalog that starts with a late page would never download the earlier ones.
 */
function skipWrites(files, isSkipped) {
  return {
    ...files,
    writeBytes: async (name, bytes) => (isSkipped() ? undefined : files.writeBytes(name, bytes)),
    writeText: async (name, text) => (isSkipped() ? undefined : files.writeText(name, text)),
    appendText: async (name, text) => (isSkipped() ? undefined : files.appendText(name, text)),
  };
}

/**
 * Loads everything that the screens read and write for one key. The source is the server or the sample store:
 * `{ isSample, api, files, filePrefix, toAccount }`, where toAccount maps GET /me to the account that screens see.
 */
export async function openWorkspace({ services, source }) {
  const { reportError, session } = services;
  const { api, filePrefix } = source;
  let isClosed = false;
  const files = skipWrites(source.files, () => isClosed);

  function getAccount() {
    const { me } = session.store.getState();
    return me && source.toAccount(me);
  }

  function listStockStoreIds() {
    const account = getAccount();
    return account?.permissions.includes('viewStock') ? account.stores.map(({ id }) => id) : [];
  }

  const organizationId = getAccount().organization.id;
  const queryClient = createQueryClient();
  const catalog = createCatalog({ api, files, filePrefix, reportError });
  const stockLevels = createStockLevels({ api, files, filePrefix, reportError });
  const storeSelection = createStoreSelection({ isPersistent: !source.isSample, reportError });
  const outbox = createOutbox({ api, organizationId, getAccount, reportError });
  const shifts = createShifts({ api, organizationId, outbox, getAccount, reportError });
  const cart = createCart({ organizationId, outbox, shifts, getAccount, reportError });
  const popularProducts = createPopularProducts({ api, files, filePrefix, reportError });
  const { getProduct } = catalog;
  const drafts = createDrafts({ api, organizationId, getAccount, getProduct, queryClient, reportError });

  await Promise.all([
    // Queued operations name their products by id.
    catalog.load().then(drafts.load),
    storeSelection.load(),
    outbox.load().then(cart.load),
    shifts.load(),
    popularProducts.load(),
  ]);
  // Not awaited: screens show the levels as loading, and checkout works without them.
  listStockStoreIds().forEach((storeId) => stockLevels.load(storeId).catch(reportError));

  return {
    isSample: source.isSample,
    toAccount: source.toAccount,
    api,
    queryClient,
    catalog,
    stockLevels,
    stockSummaries: createStockSummaries({ catalog, stockLevels }),
    storeSelection,
    outbox,
    shifts,
    cart,
    drafts,
    popularProducts,
    listStockStoreIds,

    /** Sends the work that is queued on this phone. It never rejects. */
    flush: () => Promise.all([outbox.flush(), drafts.flush()]),

    close() {
      isClosed = true;
      catalog.stop();
      outbox.stop();
      drafts.stop();
      queryClient.clear();
    },
  };
}
