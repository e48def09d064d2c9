import type { moneyCalls } from '../../data/money/calls';
import type { Area } from '../core/area';

export const moneyArea = { handlers: {}, triggers: {}, jobs: {} } satisfies Area<typeof moneyCalls>;
