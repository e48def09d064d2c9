import type { ImportedPlayer } from '../../../../data/teams/import/calls';
import { rosterFieldSpecs, type RosterField } from '../../../../data/teams/import/columns';
import type {
  ImportPreview,
  LineMessage,
  PreviewOptions,
  PreviewRow,
  Sheet,
} from '../../../../data/teams/import/preview';
import type { Invitation, RosterEntry } from '../../../../data/teams/records';
import { unique } from '../../../lists';
import { maxPlayers, formatPlayerName } from '../../roster';
import {
  buildBlockedPreview,
  getDataCells,
  parseRows,
  sortByLine,
  type ParsedRow,
} from '../parseRows';
import { getNameKey } from '../names';
import { buildTeamQuestion, teamRequiredMessage } from '../questions';
import { buildTable } from '../table';
import { RowError } from '../values';
import { skipHeadings } from './headings';
import { parsePlayer, type ParsedPlayer } from './parsePlayer';
import { groupInvitablePlayers, planRosterImport, type PlannedPlayer } from './planImport';
import { removeAnnotations, type RosterCells } from './playerNames';

interface RosterPreview extends ImportPreview<ImportedPlayer> {
  /** The addresses that would be invited. */
  invitations: string[];
}

interface StoredRoster {
  roster: readonly RosterEntry[];
  /** Sent and not expired. */
  pendingInvitations: readonly Invitation[];
}

/** Registration exports list a player once for each guardian. */
function mergeDuplicateRows(rows: ParsedRow<ParsedPlayer>[]) {
  const rowsByIdentity = new Map<string, ParsedRow<ImportedPlayer>>();
  const duplicates: LineMessage[] = [];
  for (const { line, values } of rows) {
    const original = rowsByIdentity.get(values.identityKey);
    if (original) {
      original.values.emails = unique([...original.values.emails, ...values.player.emails]);
      duplicates.push({ line, message: `The same player as line ${original.line}` });
    } else {
      rowsByIdentity.set(values.identityKey, { line, values: values.player });
    }
  }
  return { uniqueRows: [...rowsByIdentity.values()], duplicates };
}

function listNewInvitations(plan: PlannedPlayer[], pendingInvitations: readonly Invitation[]) {
  const invitedIdsByEmail = new Map(pendingInvitations.map((one) => [one.email, one.playerIds]));
  const isInvited = (email: string, { storedEntry }: PlannedPlayer) =>
    storedEntry !== null && invitedIdsByEmail.get(email)?.includes(storedEntry.id);
  return [...groupInvitablePlayers(plan)]
    .filter(([email, players]) => !players.every((player) => isInvited(email, player)))
    .map(([email]) => email);
}

const hasAmbiguousFullName = ({ firstName, lastName, fullName }: RosterCells): boolean =>
  !firstName &&
  !lastName &&
  !fullName.includes(',') &&
  removeAnnotations(fullName).split(' ').length > 2;

function listAssumptions(rows: RosterCells[]): string[] {
  const assumptions: string[] = [];
  if (rows.some(hasAmbiguousFullName)) {
    assumptions.push(
      'In a name of three or more words, the last is read as the last name. Check those below.',
    );
  }
  if (rows.length > 2 && rows.every(({ jersey }, index) => jersey === String(index + 1))) {
    assumptions.push(
      'The jerseys count 1, 2, 3. If that column only numbers the lines, leave it out.',
    );
  }
  return assumptions;
}

export function buildRosterPreview(
  sheets: Sheet[],
  { roster, pendingInvitations }: StoredRoster,
  { answers, teamName, today }: PreviewOptions,
): RosterPreview {
  const table = buildTable(sheets, rosterFieldSpecs, answers);
  const tableRows = skipHeadings(table.rows);
  const allCells = getDataCells(tableRows);
  const teamQuestion = buildTeamQuestion(
    allCells.map(({ team }) => team),
    teamName,
    answers,
  );
  const teamQuestions = teamQuestion ? [teamQuestion] : [];
  const block = (message: string) => ({
    ...buildBlockedPreview(table, message, teamQuestions),
    invitations: [],
  });
  if (table.blockingError) return block(table.blockingError);
  if (!allCells.some(({ firstName, fullName }) => firstName || fullName)) {
    return block('No names were found. Choose which column holds the first name or full name.');
  }
  if (teamQuestion?.answer === null) return block(teamRequiredMessage);

  const teamKey = getNameKey(teamQuestion?.answer ?? '');
  const hasSeveralTeams = (teamQuestion?.options.length ?? 0) > 1;
  const parsed = parseRows<RosterField, ParsedPlayer>(tableRows, (cells) => {
    if (cells.team && getNameKey(cells.team) !== teamKey) {
      return { skipReason: 'Another team’s player' };
    }
    if (!cells.team && hasSeveralTeams) throw new RowError('The team is missing.');
    return parsePlayer(cells, Number(today.slice(0, 4)));
  });
  const { uniqueRows, duplicates } = mergeDuplicateRows(parsed.rows);
  const plan = planRosterImport(
    uniqueRows.map(({ values }) => values),
    roster,
  );

  const rows: PreviewRow<ImportedPlayer>[] = [];
  const problems = [...parsed.problems];
  for (const [index, { action, values, changeSummary }] of plan.entries()) {
    const line = uniqueRows[index]?.line ?? 0;
    if (action === 'ambiguous') {
      const message = `It isn’t clear which ${formatPlayerName(values)} this is. Give each the same last initial and jersey as on the roster.`;
      problems.push({ line, message });
    } else {
      rows.push({ line, action, values, changeSummary });
    }
  }

  const playerCount = roster.length + rows.filter(({ action }) => action === 'add').length;
  return {
    headerLine: table.headerLine,
    columns: table.columns,
    questions: [...table.questions, ...teamQuestions],
    assumptions: listAssumptions(allCells),
    rows,
    problems: sortByLine(problems),
    skipped: sortByLine([...parsed.skipped, ...duplicates]),
    blockingError:
      playerCount > maxPlayers
        ? `A roster holds up to ${maxPlayers} players, and this would make ${playerCount}.`
        : null,
    invitations: listNewInvitations(plan, pendingInvitations),
  };
}
