import { orderBy, query, where } from 'firebase/firestore';
import { liveList } from '../source';
import { records } from '../store';

export const childrenOf = (uid: string) =>
  liveList(
    `children/of/${uid}`,
    query(records('children'), where('guardianIds', 'array-contains', uid), orderBy('createdAt')),
    { stored: true },
  );
