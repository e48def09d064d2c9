import { useLinkTo } from '@react-navigation/native';
import { watchNotices, markAllNoticesRead, markNoticeRead } from '../../api/messages/notices';
import { useFeedback } from '../../components';
import type { Notice } from '../../data/messages/notice';
import { useAccount } from '../../hooks/account/useAccount';
import { useLivePages } from '../../hooks/useLivePages';
import { useNow } from '../../hooks/useNow';
import { NoticesScreen } from '../../screens/messages/NoticesScreen';

export function NoticesRoute() {
  const uid = useAccount().user.id;
  const linkTo = useLinkTo();
  const { reportIfUnexpected } = useFeedback();

  function openNotice({ id, path, readAt }: Notice) {
    if (!readAt) markNoticeRead(id).catch(reportIfUnexpected);
    linkTo(path);
  }

  return (
    <NoticesScreen
      notices={useLivePages((count) => watchNotices(uid, count))}
      now={useNow()}
      onOpen={openNotice}
      onMarkAllRead={() => markAllNoticesRead(uid)}
    />
  );
}
