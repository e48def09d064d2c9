import type { AreaTabs, Routes } from '../types';
import type { TeamsParams } from './params';

export const teamsRoutes: Routes<TeamsParams> = {};

export const teamsTabs: AreaTabs = {};
