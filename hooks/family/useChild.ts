import { mapLoadable } from '../../data/loadable';
import { useChildren } from './useChildren';

/** One of the adult's children. Null once the child is erased or no longer theirs. */
export const useChild = (childId: string) =>
  mapLoadable(useChildren(), (all) => all.find(({ id }) => id === childId) ?? null);
