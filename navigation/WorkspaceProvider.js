import { QueryClientProvider } from '@tanstack/react-query';
import { useCalendars } from 'expo-localization';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AccountContext } from '../hooks/useAccount';
import { FormatContext } from '../hooks/useFormat';
import { useServices } from '../hooks/useServices';
import { WorkspaceContext } from '../hooks/useWorkspace';
import { getNumberLocale } from '../locales';
import { openServerSource } from '../offline/serverSource';
import { startSync } from '../offline/sync';
import { openWorkspace } from '../offline/workspace';
import { colors, layout } from '../theme';
import { createFormatter } from '../utils/format';

async function openSourceAndWorkspace(services, workspaceKey, isConnected) {
  // Required here, so that a connected store never parses the sample data.
  const source = isConnected
    ? await openServerSource(services, workspaceKey)
    : require('../sample').createSampleSource();
  return openWorkspace({ services, source });
}

function useOpenedWorkspace(workspaceKey, isConnected) {
  const services = useServices();
  const token = useStore(services.session.store, (state) => state.token);
  const [{ workspace, error }, setResult] = useState({});

  useEffect(() => {
    const opening = openSourceAndWorkspace(services, workspaceKey, isConnected).then(
      (opened) => ({ workspace: opened }),
      (openError) => ({ error: openError }),
    );
    opening.then(setResult);
    return () => void opening.then((result) => result.workspace?.close());
  }, [isConnected, services, workspaceKey]);

  useEffect(
    () => (workspace && token ? startSync({ services, workspace, token }) : undefined),
    [services, token, workspace],
  );

  if (error) {
    throw error;
  }
  return workspace;
}

function AccountProvider({ workspace, me, children }) {
  const { t, i18n } = useTranslation();
  const account = useMemo(() => {
    const shownAccount = workspace.toAccount(me);
    return { ...shownAccount, can: (permission) => shownAccount.permissions.includes(permission) };
  }, [me, workspace]);

  const { currency, currencyExponent } = account.organization;
  const [{ timeZone }] = account.stores;
  const [{ uses24hourClock }] = useCalendars();
  const formatter = useMemo(
    () =>
      createFormatter({
        locale: getNumberLocale(i18n.language),
        uses24hourClock,
        currency,
        currencyExponent,
        timeZone,
        t,
      }),
    [currency, currencyExponent, i18n.language, t, timeZone, uses24hourClock],
  );

  return (
    <AccountContext value={account}>
      <FormatContext value={formatter}>{children}</FormatContext>
    </AccountContext>
  );
}

/** Opens the connected store's workspace, or the sample store's, and keeps it in sync while it is mounted. */
export function WorkspaceProvider({ workspaceKey, me, children }) {
  const workspace = useOpenedWorkspace(workspaceKey, Boolean(me.membership));
  if (!workspace) {
    return (
      <View style={styles.loading}>
        <ActivityIndicator color={colors.primary} />
      </View>
    );
  }
  return (
    <WorkspaceContext value={workspace}>
      <QueryClientProvider client={workspace.queryClient}>
        <AccountProvider workspace={workspace} me={me}>
          {children}
        </AccountProvider>
      </QueryClientProvider>
    </WorkspaceContext>
  );
}

const styles = StyleSheet.create({
  loading: { ...layout.center, flex: 1, backgroundColor: colors.screen },
});
