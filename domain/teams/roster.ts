import type { RegistrationStatus } from '../../data/discover/programs/records';
import type { RosterEntry } from '../../data/teams/records';
import { folded } from '../words';

export const maxPlayers = 250;

/** The sign-ups whose child a coach may put straight onto a roster. */
export const registrantStatuses: RegistrationStatus[] = ['submitted', 'accepted', 'waitlisted'];

type Named = Pick<RosterEntry, 'firstName' | 'lastInitial'>;
type Described = Named & Pick<RosterEntry, 'birthYear'>;

/** All that Pinnie keeps of a child's last name. */
export const initialOf = (lastName: string): string =>
  /\p{L}/u.exec(lastName.normalize('NFC').toUpperCase())?.[0] ?? '';

/** `Maya W.` */
export const playerName = ({ firstName, lastInitial }: Named): string =>
  lastInitial ? `${firstName} ${lastInitial}.` : firstName;

const alphabet = new Intl.Collator('en-US');

export const inNameOrder = <Player extends Named>(players: readonly Player[]): Player[] =>
  [...players].sort((a, b) => alphabet.compare(playerName(a), playerName(b)));

const agree = <Value>(a: Value, b: Value) => !a || !b || a === b;

/** The one player whose name and birth year fit this child. With two that fit, it does not guess. */
export function soleMatch<Player extends Described>(
  players: readonly Player[],
  child: Described,
): Player | undefined {
  const fitting = players.filter(
    (player) =>
      folded(player.firstName) === folded(child.firstName) &&
      agree(folded(player.lastInitial), folded(child.lastInitial)) &&
      agree(player.birthYear, child.birthYear),
  );
  return fitting.length === 1 ? fitting[0] : undefined;
}

/** Filters `players` by name, guardian name or exact jersey number, ignoring case and accents. */
export function searchPlayers(players: RosterEntry[], searchText: string): RosterEntry[] {
  const term = folded(searchText).replace(/^#/, '');
  if (term === '') return players;
  return players.filter((player) => {
    const names = [playerName(player), ...Object.values(player.guardianNames)];
    return player.jersey === term || names.some((name) => folded(name).includes(term));
  });
}
