import { query, where } from 'firebase/firestore';
import { Refusal } from '../../data/refusal';
import type { InvitationPreview } from '../../data/teams/calls';
import { unansweredStatuses } from '../../domain/teams/invitations';
import { call } from '../call';
import { fetched, liveList } from '../source';
import { records } from '../store';
import { getTeamKey } from './cacheKeys';

export const watchPendingInvitations = (teamId: string) =>
  liveList(
    getTeamKey(teamId, 'staff', 'invitations'),
    query(
      records('invitations'),
      where('teamId', '==', teamId),
      where('status', 'in', unansweredStatuses),
    ),
    { stored: true },
  );

type PreviewResult = { preview: InvitationPreview } | { preview: null; explanation: string };

/** Refusal reasons that a retry cannot change. */
const permanentReasons = [
  'invalid-input',
  'invitation-unknown',
  'invitation-used',
  'invitation-expired',
  'invitation-revoked',
];

export const loadInvitationPreview = (token: string) =>
  fetched(`invitations/preview/${token}`, async (): Promise<PreviewResult> => {
    try {
      return { preview: await call('previewInvitation', { token }) };
    } catch (error) {
      if (error instanceof Refusal && permanentReasons.includes(error.reason)) {
        return { preview: null, explanation: error.message };
      }
      throw error;
    }
  });
