import Constants from 'expo-constants';

import { getDeviceId } from './deviceId';
import { serializeTask } from './tasks';

// An unchanged status is repeated this often, so that the owner's "last synced" stays current.
const REPEAT_INTERVAL_MS = 5 * 60_000;
const MAX_NAME_LENGTH = 200;

// The counts include items that this session may not see, because they are for the owner.
function buildStatus(workspace, stores) {
  const { items, damagedRecords } = workspace.outbox.store.getState();
  const { storeId } = workspace.storeSelection.store.getState();
  const refusedCount = items.filter((item) => item.errorCode).length;
  return {
    name: (Constants.deviceName ?? '').slice(0, MAX_NAME_LENGTH),
    storeId: (stores.find(({ id }) => id === storeId) ?? stores[0]).id,
    pendingCount: items.length - refusedCount,
    failedCount: refusedCount + damagedRecords.length,
  };
}

/** Returns a function that tells the server this phone's status when it is new or due. It never rejects. */
export function createStatusReporter({ services, workspace }) {
  const { reportError, session } = services;
  const { token } = session.store.getState();
  let lastReport = null;

  async function reportStatus() {
    const { me, token: currentToken } = session.store.getState();
    if (workspace.isSample || currentToken !== token || !me.membership) {
      return;
    }
    const status = buildStatus(workspace, me.stores);
    const text = JSON.stringify(status);
    if (text !== lastReport?.text || Date.now() - lastReport.sentAt >= REPEAT_INTERVAL_MS) {
      await workspace.api.reportDeviceStatus(await getDeviceId(), status);
      lastReport = { text, sentAt: Date.now() };
    }
  }

  return serializeTask(() => reportStatus().catch(reportError));
}
