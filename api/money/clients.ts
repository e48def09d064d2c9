import { limit, orderBy, query, where } from 'firebase/firestore';
import { liveList } from '../source';
import { records } from '../store';

/** The families that a pro deals with, by name. */
const queryClients = (proId: string) =>
  query(records('clients'), where('proId', '==', proId), orderBy('parentName'));

export const watchClientsOfPro = (proId: string, count: number) =>
  liveList(`clients/of/${proId}/${count}`, query(queryClients(proId), limit(count)));

export const watchAllClientsOfPro = (proId: string) =>
  liveList(`clients/of/${proId}`, queryClients(proId));
