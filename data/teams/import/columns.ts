/**
 * The fields that a column can map to. Patterns match the header in lower case with only its
 * letters and digits, without any unit in parentheses, and are listed in order of preference.
 */
export interface FieldSpec {
  label: string;
  patterns: RegExp[];
  /** When set, several columns can map to the field, and their cells are joined with it. */
  separator?: string;
  /** Every row needs a key field, so its header marks the start of a table. */
  isKey?: boolean;
  /** When any header matches this, only the first of `patterns` applies. */
  supersededBy?: RegExp;
}

export const ignoredColumnAnswer = 'ignore';

export const scheduleFieldSpecs = {
  date: {
    label: 'Date',
    isKey: true,
    patterns: [
      /^(game|event|match|practice|start|scheduled?)?dates?((and)?time)?$/,
      /^(day(and)?date|firstday|when)$/,
      /^day$/,
    ],
  },
  startTime: {
    label: 'Start time',
    patterns: [
      /^(game|event|match)?(starts?|begins?|kickoff|tipoff)(time|at)?$/,
      /^((game|event|match|practice)?times?|from|hour)$/,
    ],
  },
  meridiem: { label: 'AM or PM', patterns: [/^am(or)?pm$/] },
  endDate: { label: 'End date', patterns: [/^(enddate((and)?time)?|lastday)$/] },
  endTime: {
    label: 'End time',
    patterns: [/^(game|event|match)?(ends?|finish|stop)(time|at)?$/, /^(to|until)$/],
  },
  duration: { label: 'Length', patterns: [/^(game|event)?(duration|length)/, /^(minutes|hours)$/] },
  allDay: { label: 'All day', patterns: [/^allday(event)?$/, /^timetb[ad]$/] },
  timeZone: { label: 'Time zone', patterns: [/^(timezone|tz)$/] },
  kind: {
    label: 'Type',
    patterns: [/^(event|activity)?(type|kind)$/, /^((game|match)type|game(or)?(event|practice))$/],
  },
  name: {
    label: 'Event name',
    patterns: [/^(game)?(event)?(name|title)$/, /^(event|subject|shortlabel|activity|what)$/],
  },
  team: { label: 'Team', patterns: [/^(our|my)?team[1a]?(name)?$/, /^team1id$/] },
  opponent: {
    label: 'Opponent',
    patterns: [
      /^(opponents?|opposingteam|opposition|opp|against|team[2b])(team)?(name)?$/,
      // `Team, vs, Team`: the first `Team` is already matched to `team`.
      /^(team|(event|game)opponent|opponent(event|activity))$/,
      /^(vs|versus)(team)?$/,
    ],
  },
  matchup: { label: 'Both teams (A vs. B)', patterns: [/^(matchup|fixture|teams|game|match)$/] },
  opponentId: { label: 'Opponent ID', patterns: [/^team2id$/] },
  division: { label: 'Division', patterns: [/^(division|agegroup|subprogram)(name)?$/] },
  homeTeam: { label: 'Home team', patterns: [/^hometeam(name)?$/, /^(home|hometeamid)$/] },
  awayTeam: {
    label: 'Away team',
    patterns: [/^(away|visitor|visiting|guest)team(name)?$/, /^(away|visitors?|guest|awayteamid)$/],
  },
  homeOrAway: {
    label: 'Home or away',
    patterns: [/^(home(or)?(away|visitor)|h(or)?a|(team1)?ishome|homegame)$/],
  },
  location: {
    label: 'Place',
    patterns: [/^(game|event)?(location|venue|place|where|site|facility|complex|park)(name)?$/],
  },
  subLocation: {
    label: 'Field or court',
    patterns: [
      /^(sublocation|subvenue|field|court|rink|gym|pitch|diamond|surface)(name|number|no)?$/,
      /^(locationdetails?|fieldidentifier|locationfield|fieldlocation)$/,
    ],
  },
  address: { label: 'Address', patterns: [/^(location|venue|field|street)?address$/] },
  arrival: { label: 'Arrival', patterns: [/^(arriv|meetup|meettime|reporttime|calltime)/] },
  uniform: { label: 'Uniform', patterns: [/^(uniform|jersey|kit|shirt)s?(colou?r)?$/] },
  notes: {
    label: 'Notes',
    patterns: [/^(game|event)?(notes?|comments?|description|details|remarks|extralabel)$/],
    separator: '\n',
  },
  status: { label: 'Status', patterns: [/^(game|event|match)?status$/] },
  isCancelled: { label: 'Cancelled', patterns: [/^(is)?cancell?ed$/] },
  result: { label: 'Result', patterns: [/^(final)?score$/, /^results?$/] },
  outcome: { label: 'Win or loss', patterns: [/^(results?|wlt?|winloss|outcome)$/] },
  homeScore: { label: 'Home score', patterns: [/^home(team)?score$/] },
  awayScore: { label: 'Away score', patterns: [/^(away|visitor)(team)?score$/] },
} satisfies Record<string, FieldSpec>;

export type ScheduleField = keyof typeof scheduleFieldSpecs;

const playerWord = '(player|child|athlete|participant|member|student)s?';
// Beside `Player name`, a plain `First name` is the parent's.
const playerNamePattern = new RegExp(`^${playerWord}(full)?name$`);

export const rosterFieldSpecs = {
  firstName: {
    label: 'First name',
    isKey: true,
    patterns: [
      new RegExp(`^${playerWord}(first(name)?|givenname|fname)$`),
      /^(first(name)?|givenname|fname)$/,
    ],
    supersededBy: playerNamePattern,
  },
  lastName: {
    label: 'Last name',
    patterns: [
      new RegExp(`^${playerWord}(last(name|initial)?|surname|familyname|lname)$`),
      /^(last(name|initial)?|surname|familyname|lname)$/,
    ],
    supersededBy: playerNamePattern,
  },
  fullName: {
    label: 'Full name',
    isKey: true,
    patterns: [playerNamePattern, new RegExp(`^${playerWord}$`), /^(full)?names?$/],
  },
  jersey: {
    label: 'Jersey',
    patterns: [
      /^(player)?(jersey|uniform|shirt|player)(number|num|no)$/,
      /^jersey$/,
      /^(number|num|no)$/,
    ],
  },
  birthDate: {
    label: 'Birth date or year',
    patterns: [
      new RegExp(`^(${playerWord})?(birth(day|date|year)|(date|year)ofbirth|dob|yob|born)$`),
    ],
  },
  email: {
    label: 'Guardian’s email',
    // Excludes addresses that are not a guardian's, so that a child is never mailed by default.
    patterns: [/^(?!player|child|athlete|student|coach|emergency).*emails?(address(es)?)?\d*$/],
    separator: ',',
  },
  team: { label: 'Team', patterns: [/^team(name)?$/] },
  role: {
    label: 'Role or position',
    patterns: [/^((team|roster)?role|(member|roster)?type|positions?|pos)$/],
    separator: ',',
  },
  status: { label: 'Status', patterns: [/^(player|roster|registration)?status$/] },
  isNonPlayer: { label: 'Non-player', patterns: [/^(is)?nonplayer/] },
} satisfies Record<string, FieldSpec>;

export type RosterField = keyof typeof rosterFieldSpecs;
