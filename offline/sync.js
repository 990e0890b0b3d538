import { AppState } from 'react-native';

import { createStatusReporter } from './deviceStatus';
import { openEventSocket } from './eventSocket';
import { invalidateQueries } from './queryClient';
import { createRetryingTask } from './tasks';

/**
 * Keeps the workspace current for the session of token, and returns the function that stops it.
 * A query's key starts with the topic that invalidates it.
 */
export function startSync({ services, workspace, token }) {
  const { apiUrl, connection, device, reportError, session } = services;
  const tasksByName = new Map();

  // Each kind of work retries by itself, so one that keeps failing does not hold up the others.
  function runTask(name, task) {
    if (!tasksByName.has(name)) {
      tasksByName.set(name, createRetryingTask(task, reportError));
    }
    tasksByName.get(name).run();
  }

  const refreshAccount = () => runTask('account', session.refresh);
  const syncCatalog = () => runTask('catalog', workspace.catalog.sync);
  const syncStock = (storeId) => runTask(`stock/${storeId}`, () => workspace.stockLevels.sync(storeId));
  const syncAllStock = () => workspace.listStockStoreIds().forEach(syncStock);

  const reportStatus = createStatusReporter({ services, workspace });

  function syncEverything() {
    workspace.flush().then(reportStatus);
    refreshAccount();
    syncCatalog();
    syncAllStock();
  }

  function handleEvent({ topic, storeId }) {
    if (topic === 'ready') {
      syncEverything();
    } else if (topic === 'heartbeat') {
      reportStatus();
    } else if (topic === 'account') {
      refreshAccount();
    } else if (topic === 'catalog') {
      syncCatalog();
    } else if (topic === 'stock' && storeId) {
      syncStock(storeId);
    } else if (topic === 'stock') {
      syncAllStock();
    } else if (topic === 'sales' && session.store.getState().me?.organization?.isCurrencyLocked === false) {
      // The first sale sets isCurrencyLocked, and publishes no account event.
      refreshAccount();
    }
    invalidateQueries(workspace.queryClient, topic === 'ready' ? {} : { queryKey: [topic] });
  }

  // A request tells a revoked token from a lost connection, and updates the connection state.
  const socket = openEventSocket({ apiUrl, token, onEvent: handleEvent, onDisconnect: refreshAccount });

  function resume() {
    socket.reconnect();
    syncEverything();
  }

  // A new store or permission can release queued work.
  function handleSessionChange({ me }) {
    if (me) {
      workspace.flush();
      syncAllStock();
    }
  }

  const appStateSubscription = AppState.addEventListener('change', (state) => state === 'active' && resume());
  const unsubscribers = [
    device.network.subscribe((isConnected) => (isConnected ? resume() : connection.setState({ isOnline: false }))),
    session.store.subscribe(handleSessionChange),
  ];
  syncEverything();

  return function stopSync() {
    socket.close();
    appStateSubscription.remove();
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    tasksByName.forEach((task) => task.stop());
  };
}
