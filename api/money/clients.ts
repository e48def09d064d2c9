import { limit, orderBy, query, where } from 'firebase/firestore';
import { liveList } from '../source';
import { records } from '../store';

/** The families that a pro deals with, by name. */
export const watchClientsOfPro = (proId: string, count: number) =>
  liveList(
    `clients/of/${proId}/${count}`,
    query(records('clients'), where('proId', '==', proId), orderBy('parentName'), limit(count)),
  );

/** The pros that a parent deals with. */
export const watchProsOfParent = (parentId: string) =>
  liveList(
    `clients/for/${parentId}`,
    query(records('clients'), where('parentId', '==', parentId), limit(100)),
  );
