import {
  limit,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import type { StoredFile } from '../../data/media/calls';
import { liveList } from '../source';
import { record, records, write } from '../store';

export const watchPortfolio = (proId: string, count: number) =>
  liveList(
    `portfolio/${proId}/${count}`,
    query(
      records('mediaItems'),
      where('ownerId', '==', proId),
      where('bookingId', '==', null),
      orderBy('createdAt', 'desc'),
      limit(count),
    ),
  );

export const addToPortfolio = (ownerId: string, id: string, file: StoredFile) =>
  write(() =>
    setDoc(record('mediaItems', id), {
      ...file,
      id,
      ownerId,
      bookingId: null,
      caption: '',
      createdAt: serverTimestamp(),
    }),
  );

export const captionPortfolioItem = (id: string, caption: string) =>
  write(() => updateDoc(record('mediaItems', id), { caption }));
