import { addMonths } from 'date-fns/addMonths';

const seasons = ['Winter', 'Spring', 'Summer', 'Fall'];

/** The season that a team made now is most likely for, such as `Spring 2027`. */
export function suggestSeasonName(now: Date): string {
  // Teams are set up about a month ahead, so Spring is suggested from February.
  const quarter = Math.floor(((now.getMonth() + 2) % 12) / 3);
  return `${seasons[quarter]} ${now.getFullYear()}`;
}

export function suggestNextSeasonName(currentSeason: string, now: Date): string {
  const suggestion = suggestSeasonName(now);
  return suggestion === currentSeason ? suggestSeasonName(addMonths(now, 3)) : suggestion;
}
