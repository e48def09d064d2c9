import { childrenOf } from '../../api/family/children';
import { useAccount } from '../account/useAccount';
import { useLive } from '../useLive';

/** The children whom the signed-in adult is a guardian of. */
export const useChildren = () => useLive(childrenOf(useAccount().user.id));
