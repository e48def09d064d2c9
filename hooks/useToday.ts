import { dayIn } from '../domain/time';
import { localZone } from '../domain/timeLabels';
import { useNow } from './useNow';

/** Today's date on this phone. */
export const useToday = (): string => dayIn(useNow(), localZone());
