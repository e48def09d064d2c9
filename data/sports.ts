export const sportLabels = {
  soccer: 'Soccer',
  basketball: 'Basketball',
  baseball: 'Baseball',
  softball: 'Softball',
  football: 'Football',
  volleyball: 'Volleyball',
  hockey: 'Hockey',
  lacrosse: 'Lacrosse',
  tennis: 'Tennis',
  swimming: 'Swimming',
  track: 'Track',
  gymnastics: 'Gymnastics',
  cheer: 'Cheer',
  wrestling: 'Wrestling',
  golf: 'Golf',
  other: 'Other',
} as const;

export type Sport = keyof typeof sportLabels;

export const listSports = (sports: readonly Sport[]): string =>
  sports.map((sport) => sportLabels[sport]).join(', ');
