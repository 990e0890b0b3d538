import { InvitationCard } from './InvitationCard';
import { useAccount } from '../../hooks/useAccount';

/** One card for each invitation that the user has not answered. */
export function InvitationCards() {
  return useAccount().invitations.map((invitation) => <InvitationCard key={invitation.id} invitation={invitation} />);
}
