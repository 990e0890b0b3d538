import { createStore } from 'zustand';

import { createApi } from '../api';
import { createLanguageSelection } from './languageSelection';
import { createQueryClient } from './queryClient';
import { createSession } from './session';
import { createHttpClient } from '../api/client';
import { ApiError, ConnectionError } from '../api/errors';

/** Returns the objects that live as long as the app does. */
export function createServices({ apiUrl, device }) {
  // The outcome of requests decides, because the phone's network state says nothing about the server.
  const connection = createStore(() => ({ isOnline: true }));

  /** Reports a defect. A lost connection or a refusal is an expected outcome. */
  function reportError(error) {
    if (!(error instanceof ConnectionError || error instanceof ApiError)) {
      device.crashReporter.recordError(error);
    }
  }

  const http = createHttpClient({
    apiUrl,
    getToken: () => session.store.getState().token,
    getOrganizationId: () => session.store.getState().me?.organization?.id,
    onReachabilityChange: (isOnline) => connection.setState({ isOnline }),
    onTokenRejected(token) {
      if (token === session.store.getState().token) {
        session.clear().catch(reportError);
      }
    },
  });
  const api = createApi(http);
  const session = createSession({ api, secureStorage: device.secureStorage, reportError });

  // A cashier has no user, and so reports without an id.
  const identifyUser = ({ me }) => device.crashReporter.setUserId(me?.user?.id ?? '');
  identifyUser(session.store.getState());
  session.store.subscribe(identifyUser);

  return {
    apiUrl,
    api,
    connection,
    device,
    languageSelection: createLanguageSelection(),
    queryClient: createQueryClient(),
    reportError,
    session,
  };
}
