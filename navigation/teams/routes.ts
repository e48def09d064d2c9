import Shirt from 'lucide-react-native/icons/shirt';
import { adultRoles } from '../../data/account/records';
import type { AreaTabs, Routes } from '../types';
import { InviteToTeamRoute, PendingInvitationsRoute } from './inviteRoutes';
import type { TeamsParams } from './params';
import {
  AddPlayerRoute,
  AddRegistrantsRoute,
  EditPlayerRoute,
  MedicalNoteRoute,
} from './playerFormRoutes';
import { PlayerRoute } from './PlayerRoute';
import { EditTeamRoute, NewSeasonRoute, NewTeamRoute } from './teamFormRoutes';
import { TeamInvitationRoute } from './TeamInvitationRoute';
import { PastSeasonsRoute, TeamsRoute } from './teamListRoutes';
import { TeamRoute } from './TeamRoute';
import { TeamSettingsRoute } from './TeamSettingsRoute';
import { TeamStaffRoute } from './TeamStaffRoute';

export const teamsRoutes: Routes<TeamsParams> = {
  Team: { component: TeamRoute, audience: [...adultRoles, 'child'] },
  NewTeam: { component: NewTeamRoute, audience: ['coach'] },
  NewSeason: { component: NewSeasonRoute, audience: ['coach'] },
  EditTeam: { component: EditTeamRoute, audience: ['coach'] },
  TeamSettings: { component: TeamSettingsRoute, audience: ['coach'] },
  TeamStaff: { component: TeamStaffRoute, audience: ['coach'] },
  PastSeasons: { component: PastSeasonsRoute, audience: adultRoles },
  Player: { component: PlayerRoute, audience: adultRoles },
  AddPlayer: { component: AddPlayerRoute, audience: ['coach'] },
  AddRegistrants: { component: AddRegistrantsRoute, audience: ['coach'] },
  EditPlayer: { component: EditPlayerRoute, audience: ['coach'] },
  MedicalNote: { component: MedicalNoteRoute, audience: adultRoles },
  InviteToTeam: { component: InviteToTeamRoute, audience: ['coach'] },
  PendingInvitations: { component: PendingInvitationsRoute, audience: ['coach'] },
  TeamInvitation: { component: TeamInvitationRoute, audience: [...adultRoles, 'signedOut'] },
};

export const teamsTabs = { Teams: { component: TeamsRoute, icon: Shirt } } satisfies AreaTabs;
