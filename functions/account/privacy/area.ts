import type { privacyCalls } from '../../../data/account/privacy/calls';
import type { Area } from '../../core/area';

export const privacyArea = { handlers: {}, triggers: {}, jobs: {} } satisfies Area<
  typeof privacyCalls
>;
