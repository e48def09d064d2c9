import { watchUndecidedSignUps } from '../../api/discover/registrations';
import { known } from '../../api/source';
import type { ToDo } from '../../data/calendar/toDo';
import type { Registration } from '../../data/discover/programs/records';
import { pathTo } from '../../data/links';
import { mapLoadable, type Loadable } from '../../data/loadable';
import { useAccount } from '../account/useAccount';
import { useStanding } from '../account/useStanding';
import { useLive } from '../useLive';

const maxToDoCount = 3;
const emptySource = known<Registration[]>('sign-ups/none', []);

const buildToDo = ({ id, childName, program, listingId }: Registration): ToDo => ({
  id,
  kind: 'signUp',
  title: `Review ${childName}’s sign-up`,
  detail: program.title,
  path: pathTo('SignUps', listingId),
});

/** The sign-ups that have waited longest for the organizer's decision. Empty for other roles. */
export function useSignUpToDos(): Loadable<ToDo[]> {
  const { user } = useAccount();
  const standing = useStanding();
  const isOrganizer = user.role === 'coach' && standing !== 'barred';
  const signUps = useLive(isOrganizer ? watchUndecidedSignUps(user.id, maxToDoCount) : emptySource);
  return mapLoadable(signUps, (registrations) => registrations.map(buildToDo));
}
