import { standingOf, type Standing } from '../../domain/account/standing';
import { useNow } from '../useNow';
import { useAccount } from './useAccount';

/** The signed-in pro's standing; null for anyone who is not a pro. */
export function useStanding(): Standing | null {
  const { pro } = useAccount();
  const now = useNow();
  return pro && standingOf(pro, now);
}
