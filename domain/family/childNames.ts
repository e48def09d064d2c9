import { listed } from '../words';

export interface NamedChildren {
  childIds: string[];
  childNames: Record<string, string>;
}

/** For example `Maya and Leo`. Omits erased children, who have no entry in `childNames`. */
export const formatChildNames = ({ childIds, childNames }: NamedChildren): string =>
  listed(childIds.flatMap((childId) => childNames[childId] ?? []));
