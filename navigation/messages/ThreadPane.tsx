import { useIsFocused } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import { useFeedback } from '../../components';
import type { MenuItem } from '../../components/Menu';
import type { Conversation } from '../../data/messages/records';
import type { TimelineItem } from '../../domain/messages/timeline';
import { useMarkRead } from '../../hooks/messages/useMarkRead';
import { useReadReceipts } from '../../hooks/messages/useReadReceipts';
import { useTimeline } from '../../hooks/messages/useTimeline';
import { ThreadView } from '../../screens/messages/ThreadView';
import { useAppNavigation } from '../useAppNavigation';
import { ThreadFooter } from './ThreadFooter';
import { useFailedMessageActions } from './useFailedMessageActions';
import { useMemberActions } from './useMemberActions';
import { useTextActions } from './useTextActions';

/** A live conversation without a header, shared by the Thread route and the team dashboard. */
export function ThreadPane({ conversation }: { conversation: Conversation }) {
  const conversationId = conversation.id;
  const { navigate } = useAppNavigation();
  const { reportIfUnexpected } = useFeedback();
  const { items, history } = useTimeline(conversation);
  const failedActions = useFailedMessageActions();
  const getMemberActions = useMemberActions(conversationId);
  const { getTextActions } = useTextActions();
  const isFocused = useIsFocused();
  useMarkRead({ conversationId, messages: history.data, isFocused, onError: reportIfUnexpected });

  const reportMessage = ({ id }: TimelineItem) =>
    navigate('Report', { kind: 'message', targetId: id, conversationId });

  function getActions(item: TimelineItem): MenuItem[] {
    const hasContent = item.placeholder === null;
    const actions = hasContent ? getTextActions(item.body) : [];
    if (item.isOwn || !item.senderId) return actions;
    if (hasContent) {
      actions.push({ icon: Flag, title: 'Report message', onPress: () => reportMessage(item) });
    }
    return [...actions, ...getMemberActions({ id: item.senderId, name: item.senderName })];
  }

  return (
    <ThreadView
      items={items}
      history={history}
      isAnnouncement={conversation.kind === 'announcement'}
      footer={<ThreadFooter conversation={conversation} />}
      failedActions={failedActions}
      getActions={getActions}
      getReceipts={useReadReceipts(conversation)}
      onReport={reportMessage}
    />
  );
}
