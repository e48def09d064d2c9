import { call } from '../../call';
import { fetched } from '../../source';

/** For a suspended parent, whom the rules deny every read of `children`. */
export const fetchManagedChildren = () =>
  fetched('managedChildren', () => call('listManagedChildren', {}));
