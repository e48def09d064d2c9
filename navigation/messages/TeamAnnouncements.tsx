import { View } from 'react-native';
import { LoadStatus } from '../../components';
import { getAnnouncementsId } from '../../data/messages/ids';
import { useConversation } from '../../hooks/messages/useConversation';
import { space } from '../../theme';
import { ThreadPane } from './ThreadPane';

/** A team's announcements, with a composer and read receipts for staff. Put it in `<Screen fixed>`. */
export function TeamAnnouncements({ teamId }: { teamId: string }) {
  const state = useConversation(getAnnouncementsId(teamId));
  if (state.data) return <ThreadPane key={teamId} conversation={state.data} />;
  return (
    <View style={{ padding: space.lg }}>
      <LoadStatus state={state} />
    </View>
  );
}
