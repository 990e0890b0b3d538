import { useNavigation } from '@react-navigation/native';

import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useConnectionRequest } from '../../hooks/useConnectionRequest';
import { useMemberships } from '../../hooks/useMemberships';

/** Returns the step that leads out of the sample store. `status` is none, pending, rejected or member. */
export function useConnectionPrompt() {
  const navigation = useNavigation();
  // A member who was reactivated during this session has a store, but the session does not act in it.
  const [membership] = useAccount().memberships;
  const { request } = useConnectionRequest();
  const { selectMembership } = useMemberships();
  const [openStore] = useAction(() => selectMembership(membership.id));

  return membership
    ? { status: 'member', takeStep: openStore }
    : { status: request?.status ?? 'none', takeStep: () => navigation.navigate('ConnectStore') };
}
