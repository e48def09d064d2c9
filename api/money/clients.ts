import { limit, orderBy, query, where } from 'firebase/firestore';
import { liveList } from '../source';
import { records } from '../store';

/** The families that a pro deals with, by name. */
export const watchClientsOfPro = (proId: string, count: number) =>
  liveList(
    `clients/of/${proId}/${count}`,
    query(records('clients'), where('proId', '==', proId), orderBy('parentName'), limit(count)),
  );
