/** Decides which rows of a league-wide file belong to the importing team. */
import type { ImportQuestion, PreviewOptions } from '../../../../data/teams/import/preview';
import {
  applyAnswer,
  buildTeamQuestion,
  getDistinctNames,
  getNameKey,
  teamRequiredMessage,
  toOptions,
} from '../questions';
import { getTeamNames } from './matchup';
import type { ScheduleCells } from './timingCells';

interface TeamSelection {
  /** The `getNameKey` of the team, as the file spells it. */
  teamKey: string;
  includesRow: (cells: ScheduleCells) => boolean;
  questions: ImportQuestion[];
  blockingError: string | null;
}

const allDivisions = 'All of them';

/** A row that names no team applies to every team. */
function involvesTeam(cells: ScheduleCells, teamKey: string): boolean {
  const names = getTeamNames(cells);
  return names.length === 0 || names.some((name) => getNameKey(name) === teamKey);
}

export function selectTeam(rows: ScheduleCells[], options: PreviewOptions): TeamSelection {
  const teamQuestion = buildTeamQuestion(rows.map(getTeamNames), options.teamName, options.answers);
  const teamKey = getNameKey(teamQuestion?.answer ?? options.teamName);
  const selection = {
    teamKey,
    includesRow: (cells: ScheduleCells) => involvesTeam(cells, teamKey),
    questions: teamQuestion ? [teamQuestion] : [],
    blockingError: teamQuestion?.answer === null ? teamRequiredMessage : null,
  };
  if (!teamQuestion?.answer) return selection;

  // A club often uses one team name in several age groups.
  const divisions = getDistinctNames(rows.filter(selection.includesRow).map((row) => row.division));
  if (divisions.length < 2) return selection;
  const divisionQuestion = applyAnswer(
    {
      id: 'division',
      prompt: 'Which division is yours?',
      options: toOptions([...divisions, allDivisions]),
      answer: null,
    },
    options.answers,
  );
  const { answer } = divisionQuestion;
  const isInDivision = ({ division }: ScheduleCells) =>
    !division || answer === allDivisions || getNameKey(division) === getNameKey(answer ?? '');
  return {
    teamKey,
    includesRow: (cells) => involvesTeam(cells, teamKey) && isInDivision(cells),
    questions: [teamQuestion, divisionQuestion],
    blockingError: answer ? null : 'Your team’s name is in several divisions. Choose yours.',
  };
}
