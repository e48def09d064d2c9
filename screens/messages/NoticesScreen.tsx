import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Receipt from 'lucide-react-native/icons/receipt';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Users from 'lucide-react-native/icons/users';
import {
  Badge,
  Card,
  IconButton,
  IconTile,
  List,
  Row,
  Screen,
  Stack,
  Text,
  type Glyph,
} from '../../components';
import type { Paged } from '../../data/loadable';
import type { Notice } from '../../data/messages/notice';
import { formatRecency } from '../../domain/messages/labels';
import { localZone } from '../../domain/timeLabels';

const topicIcons: Record<Notice['topic'], Glyph> = {
  messages: MessageCircle,
  bookings: CalendarCheck,
  teams: Users,
  payments: Receipt,
  reminders: AlarmClock,
  account: ShieldCheck,
};

interface NoticesScreenProps {
  notices: Paged<Notice>;
  now: Date;
  onOpen: (notice: Notice) => void;
  onMarkAllRead: () => Promise<void>;
}

export function NoticesScreen({ notices, now, onOpen, onMarkAllRead }: NoticesScreenProps) {
  const hasNotices = Boolean(notices.data?.length);
  return (
    <Screen
      fixed
      title="Notices"
      actions={
        hasNotices && (
          <IconButton icon={CheckCheck} label="Mark all as read" onPress={onMarkAllRead} />
        )
      }
    >
      <List
        state={notices}
        empty={{
          icon: Bell,
          title: 'You’re all caught up',
          message: 'When something changes or needs you, it shows up here.',
        }}
        renderItem={(notice) => (
          <NoticeRow notice={notice} now={now} onPress={() => onOpen(notice)} />
        )}
      />
    </Screen>
  );
}

function NoticeRow({ notice, now, onPress }: { notice: Notice; now: Date; onPress: () => void }) {
  const isUnread = notice.readAt === null;
  return (
    <Card fill={isUnread ? 'wash' : 'background'} onPress={onPress}>
      <Row gap="md" style={{ alignItems: 'flex-start' }}>
        <IconTile icon={topicIcons[notice.topic]} size={40} accent={isUnread} />
        <Stack grow gap="xs">
          <Text variant="strong" numberOfLines={2}>
            {notice.title}
          </Text>
          <Text variant="detail" numberOfLines={4}>
            {notice.body}
          </Text>
          <Row>
            {isUnread && <Badge label="New" tone="live" />}
            <Text variant="caption" color="secondary">
              {formatRecency(notice.createdAt, now, localZone())}
            </Text>
          </Row>
        </Stack>
      </Row>
    </Card>
  );
}
