import type { adminCalls } from '../../data/admin/calls';
import type { Area } from '../core/area';
import { decideVerification } from './decideVerification';

export const adminArea = {
  handlers: { decideVerification },
  triggers: {},
  jobs: {},
} satisfies Area<typeof adminCalls>;
