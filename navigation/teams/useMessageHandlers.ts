import type { GetMessageHandler } from '../../components/teams/PersonRow';
import type { Team } from '../../data/teams/records';
import { useAccount } from '../../hooks/account/useAccount';
import { useStartConversation } from '../messages/useStartConversation';

/** Maps a uid to its message handler. There is none for oneself, or once `team` is archived. */
export function useMessageHandlers(team: Team): GetMessageHandler {
  const { user } = useAccount();
  const startConversation = useStartConversation();
  return (userId) => {
    if (userId === user.id || team.archivedAt) return undefined;
    return () => startConversation(userId);
  };
}
