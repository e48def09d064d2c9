import type { familyCalls } from '../../data/family/calls';
import type { Area } from '../core/area';
import { addChild, updateChild } from './children';

export const familyArea = {
  handlers: { addChild, updateChild },
  triggers: {},
  jobs: {},
} satisfies Area<typeof familyCalls>;
