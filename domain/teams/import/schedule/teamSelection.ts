/** Decides which rows of a league-wide file belong to the importing team. */
import type {
  ImportAnswers,
  ImportQuestion,
  PreviewOptions,
} from '../../../../data/teams/import/preview';
import { getDistinctNames, getNameKey, isMisspelling, isNameVariant } from '../names';
import {
  applyAnswer,
  buildTeamQuestion,
  teamRequiredMessage,
  toOptions,
  yesNoOptions,
} from '../questions';
import { quoteCell } from '../values';
import { getTeamNames } from './matchup';
import type { ScheduleCells } from './timingCells';

interface TeamSelection {
  /** The `getNameKey` of each of the team's spellings in the file. */
  teamKeys: string[];
  includesRow: (cells: ScheduleCells) => boolean;
  questions: ImportQuestion[];
  blockingError: string | null;
}

const allDivisions = 'All of them';

/** A row that names no team applies to every team. */
const involvesTeam = (names: string[], teamKeys: string[]): boolean =>
  names.length === 0 || names.some((name) => teamKeys.includes(getNameKey(name)));

/** Asks about each name that resembles `teamName` and is never its opponent. */
function resolveAliases(namesByRow: string[][], teamName: string, answers: ImportAnswers) {
  const teamRows = namesByRow.filter((names) => involvesTeam(names, [getNameKey(teamName)]));
  const excludedKeys = new Set(teamRows.flat().map(getNameKey));
  const similarNames = getDistinctNames(namesByRow.flat())
    .filter((name) => !excludedKeys.has(getNameKey(name)))
    .filter((name) => isNameVariant(name, teamName) || isMisspelling(name, teamName));
  const questions = similarNames.map((name) => {
    const prompt = `Is ${quoteCell(name)} also your team?`;
    return applyAnswer(
      { id: `alias-${name}`, prompt, options: yesNoOptions, answer: 'No' },
      answers,
    );
  });
  const aliases = similarNames.filter((_, index) => questions[index]?.answer === 'Yes');
  return { aliases, questions };
}

/** Narrows `selection` to one division, since a club often uses one name in several age groups. */
function selectDivision(
  rows: ScheduleCells[],
  selection: TeamSelection,
  answers: ImportAnswers,
): TeamSelection {
  const teamRows = rows.filter((cells) => cells.division && selection.includesRow(cells));
  const divisions = getDistinctNames(teamRows.map(({ division }) => division));
  if (divisions.length < 2) return selection;
  const question = applyAnswer(
    {
      id: 'division',
      prompt: 'Which division is yours?',
      options: toOptions([...divisions, allDivisions]),
      answer: null,
    },
    answers,
  );
  const { answer } = question;
  const isInDivision = ({ division }: ScheduleCells) =>
    !division || answer === allDivisions || getNameKey(division) === getNameKey(answer ?? '');
  return {
    teamKeys: selection.teamKeys,
    includesRow: (cells) => selection.includesRow(cells) && isInDivision(cells),
    questions: [...selection.questions, question],
    blockingError: answer ? null : 'Your team’s name is in several divisions. Choose yours.',
  };
}

export function selectTeam(rows: ScheduleCells[], options: PreviewOptions): TeamSelection {
  const namesByRow = rows.map(getTeamNames);
  const teamQuestion = buildTeamQuestion(namesByRow.flat(), options.teamName, options.answers);
  if (!teamQuestion?.answer) {
    return {
      teamKeys: [getNameKey(options.teamName)],
      includesRow: () => true,
      questions: teamQuestion ? [teamQuestion] : [],
      blockingError: teamQuestion ? teamRequiredMessage : null,
    };
  }
  const { aliases, questions } = resolveAliases(namesByRow, teamQuestion.answer, options.answers);
  const teamKeys = [teamQuestion.answer, ...aliases].map(getNameKey);
  const selection: TeamSelection = {
    teamKeys,
    includesRow: (cells) => involvesTeam(getTeamNames(cells), teamKeys),
    questions: [teamQuestion, ...questions],
    blockingError: null,
  };
  return selectDivision(rows, selection, options.answers);
}
