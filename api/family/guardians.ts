import { query, where } from 'firebase/firestore';
import { call } from '../call';
import { fetched, liveList } from '../source';
import { records } from '../store';

export const watchPendingInvitations = (parentId: string, childId: string) =>
  liveList(
    `guardianInvitations/${childId}`,
    query(
      records('guardianInvitations'),
      where('parentId', '==', parentId),
      where('acceptedBy', '==', null),
      where('childIds', 'array-contains', childId),
    ),
  );

export const fetchInvitationPreview = (token: string) =>
  fetched(`fetchInvitationPreview/${token}`, () => call('previewGuardianInvitation', { token }));
