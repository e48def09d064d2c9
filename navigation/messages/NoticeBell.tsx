import { useIsFocused } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { watchNotices, getUnreadNoticeCountSource } from '../../api/messages/notices';
import { IconButton } from '../../components';
import { useAccount } from '../../hooks/account/useAccount';
import { useLive } from '../../hooks/useLive';
import { useAppNavigation } from '../useAppNavigation';

/** A header button with the unread count, refetched on focus and on each new notice. */
export function NoticeBell() {
  const { navigate } = useAppNavigation();
  const uid = useAccount().user.id;
  const isFocused = useIsFocused();
  const newest = useLive(watchNotices(uid, 1)).data?.[0];
  const unreadCount = useLive(isFocused && newest ? getUnreadNoticeCountSource(uid, newest) : null);
  return (
    <IconButton
      icon={Bell}
      label="Notices"
      count={unreadCount.data}
      onPress={() => navigate('Notices')}
    />
  );
}
