import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Eye from 'lucide-react-native/icons/eye';
import { View } from 'react-native';
import { Avatar, Banner, Button, Row, Stack, Text } from '..';
import type { ReadReceipts } from '../../domain/messages/members';
import type { TimelineItem } from '../../domain/messages/timeline';
import { space } from '../../theme';
import { FailedMessage, type FailedMessageActions } from './FailedMessage';
import { MessageBubble } from './MessageBubble';

const avatarSize = 28;

interface MessageRowProps {
  item: TimelineItem;
  isAnnouncement: boolean;
  /** Set for staff on a sent announcement. */
  receipts?: ReadReceipts;
  failedActions: FailedMessageActions;
  onOpenPhoto: () => void;
  onOpenActions: () => void;
  onOpenReceipts: () => void;
}

export function MessageRow(props: MessageRowProps) {
  const { dayLabel, showsSender } = props.item;
  return (
    <Stack style={{ paddingTop: showsSender ? space.md : space.xs }}>
      {dayLabel ? (
        <Text variant="overline" color="secondary" role="heading" aria-level={2} centered>
          {dayLabel}
        </Text>
      ) : null}
      <MessageContent {...props} />
    </Stack>
  );
}

function MessageContent(props: MessageRowProps) {
  const { item, isAnnouncement, receipts, failedActions, onOpenReceipts, ...handlers } = props;
  if (item.senderId === null) return <Banner icon={CalendarCheck} message={item.body} />;
  if (item.status === 'failed') {
    return <FailedMessage {...item} {...failedActions} photoUri={item.mediaUrl} />;
  }
  if (item.isOwn && !isAnnouncement)
    return <MessageBubble item={item} variant="own" {...handlers} />;
  return (
    <Row style={{ alignItems: 'flex-start' }}>
      <View style={{ width: avatarSize }}>
        {item.showsSender && (
          <Avatar name={item.senderName} photoUrl={item.senderPhotoUrl} size={avatarSize} />
        )}
      </View>
      <Stack grow gap="xs">
        {item.showsSender && (
          <Text variant="caption" color="secondary" numberOfLines={1}>
            {item.senderName}
          </Text>
        )}
        <MessageBubble
          item={item}
          variant={isAnnouncement ? 'announcement' : 'received'}
          {...handlers}
        />
        {receipts && (
          <Row style={{ justifyContent: 'flex-end' }}>
            <Button
              label={`Seen by ${receipts.seen.length} of ${receipts.seen.length + receipts.unseen.length}`}
              icon={Eye}
              look="link"
              small
              onPress={onOpenReceipts}
            />
          </Row>
        )}
      </Stack>
    </Row>
  );
}
