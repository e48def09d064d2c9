import type { Routes } from '../../types';
import type { ImportParams } from './params';

export const importRoutes: Routes<ImportParams> = {};
