import { useFocusEffect } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useCallback, useEffect, useState } from 'react';
import { watchEvent } from '../../../api/teams/schedule/events';
import { IconTile, ListRow } from '../../../components';
import { formatEventDays } from '../../../domain/teams/schedule/eventLabels';
import { formatEventTitle } from '../../../domain/teams/schedule/title';
import { useAccount } from '../../../hooks/account/useAccount';
import { useLive } from '../../../hooks/useLive';
import { removeCopy } from '../../../stores/storedCopies';
import { listUnsavedMarksCopies, type UnsavedMarksCopy } from '../../../stores/teams/unsavedMarks';
import { useAppNavigation } from '../../useAppNavigation';

/** A row for each event whose attendance marks were unsaved when the app closed. */
export function UnsavedAttendance() {
  const uid = useAccount().user.id;
  const [copies, setCopies] = useState<UnsavedMarksCopy[]>([]);
  useFocusEffect(
    useCallback(() => {
      listUnsavedMarksCopies(uid).then(setCopies, console.warn);
    }, [uid]),
  );
  return copies.map((copy) => <UnsavedEventRow key={copy.eventId} uid={uid} {...copy} />);
}

function UnsavedEventRow({ uid, eventId, storageKey }: UnsavedMarksCopy & { uid: string }) {
  const { navigate } = useAppNavigation();
  const event = useLive(watchEvent(eventId)).data;
  const isEventDeleted = event === null;
  useEffect(() => {
    if (isEventDeleted) removeCopy(uid, storageKey).catch(console.warn);
  }, [isEventDeleted, uid, storageKey]);

  if (!event) return null;
  return (
    <ListRow
      leading={<IconTile icon={CloudOff} accent />}
      title="Attendance wasn’t saved"
      detail={`${formatEventDays(event)} · ${formatEventTitle(event)}`}
      onPress={() => navigate('TakeAttendance', { eventId })}
    />
  );
}
