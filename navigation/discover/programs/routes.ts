import type { Routes } from '../../types';
import type { ProgramsParams } from './params';

export const programsRoutes: Routes<ProgramsParams> = {};
