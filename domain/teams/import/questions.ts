import type { ImportAnswers, ImportQuestion } from '../../../data/teams/import/preview';
import { folded } from '../../words';

export const teamRequiredMessage = 'This file lists several teams. Choose which one is yours.';

/** Replaces the question's preselected answer with the user's, if that is one of its options. */
export function applyAnswer(question: ImportQuestion, answers: ImportAnswers): ImportQuestion {
  const selected = question.options.find(({ value }) => value === answers[question.id]);
  return selected ? { ...question, answer: selected.value } : question;
}

export const toOptions = (values: readonly string[]): ImportQuestion['options'] =>
  values.map((value) => ({ value, label: value }));

/** A comparison key that ignores case, accents, periods and repeated spaces. */
export const getNameKey = (name: string): string =>
  folded(name).replaceAll('.', '').replace(/\s+/g, ' ');

/** Returns one spelling of each non-empty name, sorted. */
export function getDistinctNames(names: readonly string[]): string[] {
  const spellings = [...new Set(names)].filter(Boolean).reverse();
  return [...new Map(spellings.map((name) => [getNameKey(name), name])).values()].sort();
}

/** `namesByRow` lists the teams that each row names. Returns null when no row names one. */
export function buildTeamQuestion(
  namesByRow: string[][],
  teamName: string,
  answers: ImportAnswers,
): ImportQuestion | null {
  const names = getDistinctNames(namesByRow.flat());
  if (names.length === 0) return null;

  const teamKey = getNameKey(teamName);
  const keysByRow = namesByRow.filter((row) => row.some(Boolean)).map((row) => row.map(getNameKey));
  const candidateLists = [
    names.filter((name) => getNameKey(name) === teamKey),
    names.filter((name) => getNameKey(name).includes(teamKey)),
    names.filter((name) => keysByRow.every((keys) => keys.includes(getNameKey(name)))),
  ];
  const answer = candidateLists.find((candidates) => candidates.length === 1)?.[0] ?? null;
  const prompt = 'Which team is yours?';
  return applyAnswer({ id: 'team', prompt, options: toOptions(names), answer }, answers);
}
