/** Matches imported rows to stored players. The preview and the server run the same plan. */
import type { ImportedPlayer } from '../../../../data/teams/import/calls';
import type { RosterEntry } from '../../../../data/teams/records';
import { unique } from '../../../lists';
import { addMatches, getUnmatchedRecords } from '../matching';
import { getNameKey } from '../names';

type PlayerDetails = Omit<ImportedPlayer, 'emails'> & Pick<RosterEntry, 'enteredFirstName'>;

export interface PlannedPlayer {
  /** The player after the import. */
  values: ImportedPlayer;
  /** `ambiguous`: the row could be a stored player, but not one for certain. It is not imported. */
  action: 'add' | 'change' | 'unchanged' | 'ambiguous';
  storedEntry: RosterEntry | null;
  changeSummary: string;
}

const matchBy = (getKey: (player: PlayerDetails) => string | null) => ({
  getRowKey: getKey,
  getRecordKey: getKey,
});

const getFirstNameKey = ({ firstName }: PlayerDetails) => getNameKey(firstName);

const sameDetails = matchBy((player) =>
  [getFirstNameKey(player), getNameKey(player.lastInitial), player.birthYear, player.jersey].join(),
);
const sameNameAndJersey = matchBy((player) =>
  player.jersey
    ? [getFirstNameKey(player), getNameKey(player.lastInitial), player.jersey].join()
    : null,
);

const isEqualOrMissing = <Value>(a: Value, b: Value) => !a || !b || a === b;

/** For two players with the same first name. */
const isCompatible = (a: PlayerDetails, b: PlayerDetails): boolean =>
  isEqualOrMissing(getNameKey(a.lastInitial), getNameKey(b.lastInitial)) &&
  isEqualOrMissing(a.birthYear, b.birthYear);

const listNameKeys = ({ firstName, enteredFirstName }: PlayerDetails): string[] =>
  unique([firstName, enteredFirstName || firstName].map(getNameKey));

function indexByName<Player extends PlayerDetails>(players: Player[]): Map<string, Player[]> {
  const playersByName = new Map<string, Player[]>();
  for (const player of players) {
    for (const key of listNameKeys(player))
      playersByName.set(key, [...(playersByName.get(key) ?? []), player]);
  }
  return playersByName;
}

const findCompatible = <Player extends PlayerDetails>(
  playersByName: Map<string, Player[]>,
  player: PlayerDetails,
) =>
  listNameKeys(player)
    .flatMap((key) => playersByName.get(key) ?? [])
    .filter((other) => isCompatible(player, other));

function planUpdate(row: ImportedPlayer, storedEntry: RosterEntry): PlannedPlayer {
  const values = {
    ...row,
    firstName: storedEntry.firstName,
    lastInitial: row.lastInitial || storedEntry.lastInitial,
    jersey: row.jersey || storedEntry.jersey,
    // The parent owns the birth year of a player who has joined.
    birthYear: storedEntry.childId
      ? storedEntry.birthYear
      : (row.birthYear ?? storedEntry.birthYear),
  };
  const changeSummary = [
    values.lastInitial !== storedEntry.lastInitial && `Last initial is now ${values.lastInitial}.`,
    values.jersey !== storedEntry.jersey && `Jersey is now ${values.jersey}.`,
    values.birthYear !== storedEntry.birthYear && `Birth year is now ${values.birthYear}.`,
  ]
    .filter(Boolean)
    .join(' ');
  return { values, action: changeSummary ? 'change' : 'unchanged', storedEntry, changeSummary };
}

/** Returns one PlannedPlayer for each of `rows`, in order. `roster` excludes removed players. */
export function planRosterImport(
  rows: readonly ImportedPlayer[],
  roster: readonly RosterEntry[],
): PlannedPlayer[] {
  const entries = [...roster].sort((a, b) => (a.id < b.id ? -1 : 1));
  const matches = new Map<ImportedPlayer, RosterEntry>();
  addMatches(matches, rows, entries, sameDetails);
  addMatches(matches, rows, entries, sameNameAndJersey);

  const unmatchedRows = indexByName(rows.filter((row) => !matches.has(row)));
  const unmatchedEntries = indexByName(getUnmatchedRecords(matches, entries));

  return rows.map((row): PlannedPlayer => {
    const match = matches.get(row);
    if (match) return planUpdate(row, match);
    const [candidate, ...otherCandidates] = findCompatible(unmatchedEntries, row);
    if (!candidate) return { values: row, action: 'add', storedEntry: null, changeSummary: '' };
    if (otherCandidates.length === 0 && findCompatible(unmatchedRows, candidate).length === 1) {
      return planUpdate(row, candidate);
    }
    return { values: row, action: 'ambiguous', storedEntry: null, changeSummary: '' };
  });
}

/** Groups the players whose family has not joined by address, so that siblings share one mail. */
export function groupInvitablePlayers<Planned extends PlannedPlayer>(
  plannedPlayers: readonly Planned[],
): Map<string, Planned[]> {
  const playersByEmail = new Map<string, Planned[]>();
  for (const planned of plannedPlayers) {
    if (planned.action === 'ambiguous' || planned.storedEntry?.childId) continue;
    for (const email of planned.values.emails) {
      playersByEmail.set(email, [...(playersByEmail.get(email) ?? []), planned]);
    }
  }
  return playersByEmail;
}
