import { mapLoadable } from '../../data/loadable';
import { useAccount } from '../account/useAccount';
import { useChildren } from './useChildren';

/** The children whose owning parent the signed-in adult is. */
export function useManagedChildren() {
  const { user } = useAccount();
  return mapLoadable(useChildren(), (all) => all.filter(({ parentId }) => parentId === user.id));
}
