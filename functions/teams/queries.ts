import type { RosterEntry } from '../../data/teams/records';
import { collection } from '../core/store';

export const queryPlayers = (teamId: string, ...statuses: RosterEntry['status'][]) =>
  collection('rosters').where('teamId', '==', teamId).where('status', 'in', statuses);

/** The roster entries of `childId` on every team, including removed ones. */
export const queryChildEntries = (childId: string) =>
  collection('rosters').where('childId', '==', childId);

export const queryStaffedTeams = (uid: string) =>
  collection('teams').where('staffIds', 'array-contains', uid);

export const queryInvitations = (teamId: string) =>
  collection('invitations').where('teamId', '==', teamId);
