import type { ImportAnswers, ImportQuestion } from '../../../data/teams/import/preview';
import { getDistinctNames, getNameKey, isNameVariant } from './names';

export const teamRequiredMessage = 'This file lists several teams. Choose which one is yours.';

/** Replaces the question's preselected answer with the user's, if that is one of its options. */
export function applyAnswer(question: ImportQuestion, answers: ImportAnswers): ImportQuestion {
  const selected = question.options.find(({ value }) => value === answers[question.id]);
  return selected ? { ...question, answer: selected.value } : question;
}

export const toOptions = (values: readonly string[]): ImportQuestion['options'] =>
  values.map((value) => ({ value, label: value }));

export const yesNoOptions = toOptions(['Yes', 'No']);

/** `cells` are the team names of every row. Returns null when all are empty. */
export function buildTeamQuestion(
  cells: string[],
  teamName: string,
  answers: ImportAnswers,
): ImportQuestion | null {
  const names = getDistinctNames(cells);
  if (names.length === 0) return null;

  const candidateLists = [
    names.filter((name) => getNameKey(name) === getNameKey(teamName)),
    names.filter((name) => isNameVariant(name, teamName)),
    names,
  ];
  const answer = candidateLists.find((candidates) => candidates.length === 1)?.[0] ?? null;
  const prompt = 'Which team is yours?';
  return applyAnswer({ id: 'team', prompt, options: toOptions(names), answer }, answers);
}
