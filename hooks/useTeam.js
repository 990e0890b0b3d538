import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from './useServices';
import { useWorkspace } from './useWorkspace';

const TEAM_KEY = ['account', 'team'];
// A status report publishes no event.
const DEVICES_REFETCH_INTERVAL_MS = 30_000;

export function useTeam() {
  const { api } = useWorkspace();
  return useQuery({ queryKey: TEAM_KEY, queryFn: async () => (await api.listMemberships()).items });
}

export function useDevices() {
  const { api } = useWorkspace();
  return useQuery({
    queryKey: ['account', 'devices'],
    queryFn: async () => (await api.listDevices()).items,
    refetchInterval: DEVICES_REFETCH_INTERVAL_MS,
  });
}

export function useTeamActions() {
  const { session } = useServices();
  const { api } = useWorkspace();
  const queryClient = useQueryClient();

  function showInTeam(member) {
    queryClient.setQueryData(TEAM_KEY, (members = []) =>
      members.some(({ id }) => id === member.id)
        ? members.map((other) => (other.id === member.id ? member : other))
        : [...members, member],
    );
    return member;
  }

  return {
    addMember: async (input) => showInTeam(await api.createMembership(input)),
    updateMember: async (id, update) => showInTeam(await api.updateMembership(id, update)),
    transferOwnership: async (membershipId) => session.setAccount(await api.transferOwnership({ membershipId })),
  };
}
