import type { teamsCalls } from '../../data/teams/calls';
import type { Area } from '../core/area';
import { acceptInvitation, previewInvitation } from './acceptance';
import {
  expireInvitations,
  resendInvitation,
  revokeInvitation,
  sendInvitation,
} from './invitationHandlers';
import {
  addChildToTeam,
  leaveTeam,
  removeAssistant,
  removePlayer,
  savePlayer,
} from './rosterHandlers';
import { archiveTeam, createTeam, reopenTeam, startSeason, updateTeam } from './teamHandlers';

export const teamsArea = {
  handlers: {
    createTeam,
    updateTeam,
    archiveTeam,
    reopenTeam,
    startSeason,
    savePlayer,
    addChildToTeam,
    removePlayer,
    leaveTeam,
    removeAssistant,
    sendInvitation,
    resendInvitation,
    revokeInvitation,
    previewInvitation,
    acceptInvitation,
  },
  triggers: {},
  jobs: { expireInvitations },
} satisfies Area<typeof teamsCalls>;
