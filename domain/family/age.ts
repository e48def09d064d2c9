import { range } from '../lists';

const oldestProfileAge = 18;

/** The current year minus the birth year: Pinnie never stores a birthday. */
export const ageOf = (birthYear: number, now: Date): number => now.getUTCFullYear() - birthYear;

/** The birth years that a child's profile may have, youngest first. */
export const profileBirthYears = (now: Date): number[] =>
  range(oldestProfileAge + 1).map((age) => now.getUTCFullYear() - age);
