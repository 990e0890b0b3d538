import { useState } from 'react';
import { useStore } from 'zustand';

import { PinGate } from './PinGate';
import { listPermittedRoutes } from './routes';
import { RouteStack } from './RouteStack';
import { TabNavigator } from './TabNavigator';
import { WorkspaceProvider } from './WorkspaceProvider';
import { useAccount } from '../hooks/useAccount';
import { useServices } from '../hooks/useServices';
import { getWorkspaceKey } from '../offline/workspace';
import { authRoutes } from '../screens/auth/routes';

const TABS_ROUTE = { name: 'Tabs', getComponent: () => TabNavigator };
const DELETION_STATE = { routes: [{ name: 'Tabs' }, { name: 'Settings' }, { name: 'DeleteAccount' }] };

function WorkspaceStack(containerProps) {
  const { can, membership } = useAccount();
  const routes = listPermittedRoutes(can);
  // The key sends the next cashier back to the register.
  return membership?.role === 'cashier' ? (
    <RouteStack key={membership.id} routes={routes} initialRouteName="Checkout" Guard={PinGate} />
  ) : (
    <RouteStack routes={[TABS_ROUTE, ...routes]} {...containerProps} />
  );
}

function SignedInNavigator({ me }) {
  // A transfer or a switch of business replaces the workspace and its stack. An account deletion continues in the new one.
  const [isDeletingAccount, setIsDeletingAccount] = useState(false);
  const workspaceKey = getWorkspaceKey(me);

  return (
    <WorkspaceProvider key={workspaceKey} workspaceKey={workspaceKey} me={me}>
      <WorkspaceStack
        initialState={isDeletingAccount ? DELETION_STATE : undefined}
        onStateChange={(state) => setIsDeletingAccount(state?.routes.at(-1).name === 'DeleteAccount')}
      />
    </WorkspaceProvider>
  );
}

export function RootNavigator() {
  const me = useStore(useServices().session.store, (state) => state.me);
  return me ? <SignedInNavigator me={me} /> : <RouteStack routes={authRoutes} />;
}
