import { query, where } from 'firebase/firestore';
import { fetchAll, records } from '../../store';

/** For the staff: it includes removed players. */
export const fetchAllPlayers = (teamId: string) =>
  fetchAll(query(records('rosters'), where('teamId', '==', teamId)));
