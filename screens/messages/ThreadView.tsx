import Flag from 'lucide-react-native/icons/flag';
import ImageIcon from 'lucide-react-native/icons/image';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components';
import { MediaViewer } from '../../components/media/MediaViewer';
import type { MenuItem } from '../../components/Menu';
import { ActionSheet } from '../../components/messages/ActionSheet';
import type { FailedMessageActions } from '../../components/messages/FailedMessage';
import { MessageList } from '../../components/messages/MessageList';
import { MessageRow } from '../../components/messages/MessageRow';
import { ReadReceiptsSheet } from '../../components/messages/ReadReceiptsSheet';
import type { Paged } from '../../data/loadable';
import { formatExcerpt } from '../../domain/messages/labels';
import type { ReadReceipts } from '../../domain/messages/members';
import type { TimelineItem } from '../../domain/messages/timeline';
import { space, useTheme } from '../../theme';

const noMessages = {
  icon: MessageCircle,
  title: 'No messages yet',
  message: 'Say hello to get things started.',
};

const noAnnouncements = {
  icon: Megaphone,
  title: 'No announcements yet',
  message: 'What the coaches post here reaches every family on the team.',
};

interface ThreadViewProps {
  items: TimelineItem[];
  history: Paged<unknown>;
  isAnnouncement: boolean;
  /** The composer, or the reason why the user cannot send. */
  footer: ReactNode;
  failedActions: FailedMessageActions;
  getActions: (item: TimelineItem) => MenuItem[];
  getReceipts?: (sentAt: Date) => ReadReceipts;
  onReport: (item: TimelineItem) => void;
}

interface Overlay {
  type: 'photo' | 'actions' | 'receipts';
  messageId: string;
}

/** A conversation's messages and footer. Put it in `<Screen fixed>`, which avoids the keyboard. */
export function ThreadView(props: ThreadViewProps) {
  const {
    items,
    history,
    isAnnouncement,
    footer,
    failedActions,
    getActions,
    getReceipts,
    onReport,
  } = props;
  const { colors } = useTheme();
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const selected = items.find(({ id }) => id === overlay?.messageId);
  const closeOverlay = () => setOverlay(null);

  function listSheetActions(item: TimelineItem): MenuItem[] {
    if (!item.mediaUrl || item.placeholder) return getActions(item);
    const openPhoto = () => setOverlay({ type: 'photo', messageId: item.id });
    return [{ icon: ImageIcon, title: 'View photo', onPress: openPhoto }, ...getActions(item)];
  }

  function reportPhoto(item: TimelineItem) {
    closeOverlay();
    onReport(item);
  }

  return (
    <View style={{ flex: 1 }}>
      <MessageList
        items={items}
        history={history}
        empty={isAnnouncement ? noAnnouncements : noMessages}
        renderItem={(item) => (
          <MessageRow
            item={item}
            isAnnouncement={isAnnouncement}
            receipts={item.status === 'sent' ? getReceipts?.(item.sentAt) : undefined}
            failedActions={failedActions}
            onOpenPhoto={() => setOverlay({ type: 'photo', messageId: item.id })}
            onOpenActions={() => setOverlay({ type: 'actions', messageId: item.id })}
            onOpenReceipts={() => setOverlay({ type: 'receipts', messageId: item.id })}
          />
        )}
      />
      <View style={{ padding: space.md, borderTopWidth: 1, borderColor: colors.line }}>
        {footer}
      </View>

      {overlay?.type === 'photo' && selected?.mediaUrl ? (
        <MediaViewer
          media={{ type: 'photo', url: selected.mediaUrl }}
          actions={
            !selected.isOwn && (
              <IconButton
                icon={Flag}
                label="Report photo"
                look="onHero"
                onPress={() => reportPhoto(selected)}
              />
            )
          }
          onClose={closeOverlay}
        />
      ) : null}
      {overlay?.type === 'actions' && selected && (
        <ActionSheet
          title={selected.isOwn ? 'Your message' : selected.senderName}
          description={selected.placeholder ?? formatExcerpt(selected)}
          actions={listSheetActions(selected)}
          onClose={closeOverlay}
        />
      )}
      {overlay?.type === 'receipts' && selected && getReceipts && (
        <ReadReceiptsSheet receipts={getReceipts(selected.sentAt)} onClose={closeOverlay} />
      )}
    </View>
  );
}
