import type { RegistrationStatus } from '../../data/discover/programs/records';
import type { RosterEntry, Team } from '../../data/teams/records';
import { unique } from '../lists';
import { folded } from '../words';

export const maxPlayers = 250;

/** The sign-ups whose child a coach may put straight onto a roster. */
export const registrantStatuses: RegistrationStatus[] = ['submitted', 'accepted', 'waitlisted'];

type Named = Pick<RosterEntry, 'firstName' | 'lastInitial'>;
type Described = Named & Pick<RosterEntry, 'birthYear'>;

/** All that Pinnie keeps of a child's last name. */
export const getInitial = (lastName: string): string =>
  /\p{L}/u.exec(lastName.normalize('NFC').toUpperCase())?.[0] ?? '';

/** `Maya W.` */
export const formatPlayerName = ({ firstName, lastInitial }: Named): string =>
  lastInitial ? `${firstName} ${lastInitial}.` : firstName;

const nameCollator = new Intl.Collator('en-US');

export const sortPlayersByName = <Player extends Named>(players: readonly Player[]): Player[] =>
  [...players].sort((a, b) => nameCollator.compare(formatPlayerName(a), formatPlayerName(b)));

const isEqualOrUnknown = <Value>(a: Value, b: Value) => !a || !b || a === b;

/** The one player whose name and birth year fit this child. With two that fit, it does not guess. */
export function findUniqueMatch<Player extends Described>(
  players: readonly Player[],
  child: Described,
): Player | undefined {
  const matches = players.filter(
    (player) =>
      folded(player.firstName) === folded(child.firstName) &&
      isEqualOrUnknown(folded(player.lastInitial), folded(child.lastInitial)) &&
      isEqualOrUnknown(player.birthYear, child.birthYear),
  );
  return matches.length === 1 ? matches[0] : undefined;
}

/** Filters `players` by name, guardian name or exact jersey number, ignoring case and accents. */
export function searchPlayers(players: RosterEntry[], searchText: string): RosterEntry[] {
  const term = folded(searchText).replace(/^#/, '');
  if (term === '') return players;
  return players.filter((player) => {
    const names = [formatPlayerName(player), ...Object.values(player.guardianNames)];
    return player.jersey === term || names.some((name) => folded(name).includes(term));
  });
}

export const listAdultIds = ({ staffIds, guardianIds }: Team): string[] =>
  unique([...staffIds, ...guardianIds]);

/** Returns the adults who have access to the team as `before`, but not as `after`. */
export const listDepartingAdultIds = (before: Team, after: Team): string[] =>
  listAdultIds(before).filter((id) => !listAdultIds(after).includes(id));
