import type { ImportKind } from '../../../data/teams/import/preview';

export interface ImportParams {
  Import: { teamId: string; kind: ImportKind };
}
