import { arrayRemove, arrayUnion, updateDoc } from 'firebase/firestore';
import type { NoticeTopic } from '../../../data/account/records';
import { record, write } from '../../store';

export const setTopicEnabled = (uid: string, topic: NoticeTopic, enabled: boolean) =>
  write(() =>
    updateDoc(record('users', uid), {
      mutedTopics: enabled ? arrayRemove(topic) : arrayUnion(topic),
    }),
  );
