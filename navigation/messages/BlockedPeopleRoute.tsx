import { watchBlocks } from '../../api/messages/blocks';
import { useAccount } from '../../hooks/account/useAccount';
import { useLive } from '../../hooks/useLive';
import { BlockedPeopleScreen } from '../../screens/messages/BlockedPeopleScreen';
import { useBlocking } from './useBlocking';

export function BlockedPeopleRoute() {
  const blocks = useLive(watchBlocks(useAccount().user));
  const { unblockPerson } = useBlocking();
  return <BlockedPeopleScreen blocks={blocks} onUnblock={unblockPerson} />;
}
