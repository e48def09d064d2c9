import BellOff from 'lucide-react-native/icons/bell-off';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Users from 'lucide-react-native/icons/users';
import { Avatar, CountBadge, Icon, IconTile, Row, Stack, Tappable, Text } from '..';
import type { ConversationSummary } from '../../domain/messages/summary';
import { space } from '../../theme';

const avatarSize = 48;
const kindIcons = { group: Users, announcement: Megaphone, booking: CalendarCheck };

interface ConversationRowProps {
  summary: ConversationSummary;
  onPress: () => void;
}

export function ConversationRow({ summary, onPress }: ConversationRowProps) {
  const { kind, title, subtitle, counterpart, preview, timeLabel, unreadCount, isMuted } = summary;
  const isUnread = unreadCount > 0;
  const accessibleName = [
    title,
    subtitle,
    isUnread && `${unreadCount} unread`,
    isMuted && 'muted',
    preview,
    timeLabel,
  ];
  return (
    <Tappable
      aria-label={accessibleName.filter(Boolean).join(', ')}
      onPress={onPress}
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md,
        paddingVertical: space.sm,
      }}
    >
      {kind === 'direct' ? (
        <Avatar
          name={counterpart?.name ?? title}
          photoUrl={counterpart?.photoUrl}
          size={avatarSize}
        />
      ) : (
        <IconTile icon={kindIcons[kind]} size={avatarSize} accent={kind === 'announcement'} />
      )}
      <Stack grow gap="none">
        <Row>
          <Text variant="strong" numberOfLines={1} style={{ flex: 1 }}>
            {title}
          </Text>
          <Text variant="caption" color={isUnread ? 'text' : 'secondary'}>
            {timeLabel}
          </Text>
        </Row>
        <Row>
          <Stack grow gap="none">
            {subtitle ? (
              <Text variant="caption" color="secondary" numberOfLines={1}>
                {subtitle}
              </Text>
            ) : null}
            <Text
              variant={isUnread ? 'label' : 'detail'}
              color={isUnread ? 'text' : 'secondary'}
              numberOfLines={subtitle ? 1 : 2}
            >
              {preview}
            </Text>
          </Stack>
          {isMuted && <Icon glyph={BellOff} size={16} color="secondary" />}
          <CountBadge count={unreadCount} />
        </Row>
      </Stack>
    </Tappable>
  );
}
