import type { Routes } from '../../types';
import { ImportRoute } from './ImportRoute';
import type { ImportParams } from './params';

export const importRoutes: Routes<ImportParams> = {
  Import: { component: ImportRoute, audience: ['coach'] },
};
