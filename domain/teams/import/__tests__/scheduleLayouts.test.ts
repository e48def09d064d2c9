import { getEventFields, previewSchedule } from './helpers';

const awayGame = {
  kind: 'game',
  day: '2027-03-13',
  startTime: '14:00',
  endTime: '15:00',
  opponent: 'Lake Otters',
  homeOrAway: 'away',
  location: 'Oak Park, Field 3',
};

describe('column layouts', () => {
  test.each([
    [
      'TeamSnap team template',
      'Date,Time,Duration (HH:MM),Name,Opponent Name,Opponent Contact Name,Location Name,Location Details,Location URL,Home or Away',
      '03/13/2027,02:00 PM,01:00,,Lake Otters,Sam Ortiz,Oak Park,Field 3,https://example.com,a',
    ],
    [
      'TeamSnap league template',
      'Date,Start Time,End Time,Arrival Time,Short Label,Event Type,Division,Home Team,Away Team,Location',
      '03/13/2027,2:00:00 PM,3:00:00 PM,30,,Game,U10,Lake Otters,Cedar Hawks,"Oak Park, Field 3"',
    ],
    [
      'SportsEngine schedule upload',
      'Start_Date,Start_Time,End_Date,End_Time,Title,Location,All_Day_Event,Event_Type,Team1_ID,Team1_Is_Home,Team2_ID,Team2_Name,Custom_Opponent',
      '03/13/2027,14:00,03/13/2027,15:00,,"Oak Park, Field 3",0,Game,Cedar Hawks,0,,Lake Otters,1',
    ],
    [
      'SportsEngine season import',
      'Date,Time,Duration,Home Team,Home Team Score,Away Team,Away Team Score,Division Name,Location,Status',
      '03/13/2027,02:00 PM,60,Lake Otters,,Cedar Hawks,,U10,"Oak Park, Field 3",Scheduled',
    ],
    [
      'GameChanger',
      'date,time,home,away,location,duration',
      '3/13/2027,2:00 PM,Lake Otters,CEDAR HAWKS,"Oak Park, Field 3",60',
    ],
    [
      'upper-case headers with a sub-location',
      'SUB_PROGRAM,HOME_TEAM,AWAY_TEAM,DATE,START_TIME,END_TIME,LOCATION,SUB_LOCATION,TYPE,NOTES',
      'U10,Lake Otters,Cedar Hawks,03/13/2027,14:00,15:00,Oak Park,Field 3,REGULAR_SEASON,',
    ],
    [
      'day-first dates with a match type',
      'Start date*;Start time;Meet up;End date;End time;Match type*;Home team*;Away team*;Description;Place',
      '13.03.2027;14:00;13:30;13.03.2027;15:00;Away match;Lake Otters;Cedar Hawks;;Oak Park, Field 3',
    ],
    [
      'a calendar export',
      'Subject,Start Date,Start Time,End Date,End Time,All Day Event,Location',
      'Cedar Hawks @ Lake Otters,3/13/2027,2:00 PM,3/13/2027,3:00 PM,False,"Oak Park, Field 3"',
    ],
    [
      'date and time in one cell',
      'Event Start,Event End,Opponent,Venue,Field',
      '3/13/2027 2:00 PM,3/13/2027 3:00 PM,at Lake Otters,Oak Park,Field 3',
    ],
    [
      'UTC instants',
      'start,end,opponent,h/a,where',
      '2027-03-13T20:00:00Z,2027-03-13T21:00:00Z,Lake Otters,A,"Oak Park, Field 3"',
    ],
    [
      'a weekday column and a time range',
      'Day\tDate\tTime\tVs.\tHome?\tWhere',
      'Sat\tMarch 13th\t2-3pm\tLake Otters\tNo\tOak Park, Field 3',
    ],
    [
      'units in the headers',
      'Date (m/d/y),Start Time (CT),Length (min),Opponent Team,H/A,Location/Field',
      '3/13/27,2pm,60,Lake Otters,Away,"Oak Park, Field 3"',
    ],
  ])('reads %s', (_, header, row) => {
    const preview = previewSchedule([header, row]);
    expect(preview.problems).toEqual([]);
    expect(getEventFields(preview)).toMatchObject([awayGame]);
  });

  test('skips headings, repeated column names and totals', () => {
    const preview = previewSchedule([
      'Date,Time,Length',
      'Week 1',
      '3/13/27,9am,60',
      'Date,Time,Length',
      '---',
      'Total,,60',
    ]);
    expect(preview.skipped.map(({ line }) => line)).toEqual([2, 4, 5, 6]);
  });

  test.each([
    ',,NO GAME - Spring Break,,',
    ',,Spring break - no game,,',
    ',,BYE!,,',
    ',OFF,Easter,,',
    ',,,BYE,',
    ',,,,No game',
    ',,,,',
  ])('skips a date followed by %s', (cells) => {
    const preview = previewSchedule(['Date,Time,Opponent,Place,Notes', `3/13/27${cells}`]);
    expect(preview).toMatchObject({ rows: [], problems: [], skipped: [{ line: 2 }] });
  });

  test.each([
    ['CANCELED - Game,Otters,', 'cancelled'],
    [',Otters (cancelled),', 'cancelled'],
    [',Otters,CANCELLED - rain', 'cancelled'],
    [',Otters,Cancelled if it rains', null],
  ])('reads the status typed in %s', (cells, status) => {
    const { rows } = previewSchedule(['Date,Event,Opponent,Notes', `3/13/27,${cells}`]);
    expect(rows[0].values).toMatchObject({ status, fields: { opponent: 'Otters' } });
  });

  test.each([
    ['Event', 'Hawks @ Rovers', { kind: 'game', opponent: 'Rovers', homeOrAway: 'away' }],
    ['Event', 'Lions vs Cedar Hawks U10', { kind: 'game', opponent: 'Lions' }],
    ['Event', 'Game at Oak Park', { kind: 'game', opponent: '' }],
    ['Event', 'Game vs Lions at Oak Park', { opponent: 'Lions', location: 'Oak Park' }],
    ['Event', 'Hawks practice at Lincoln', { kind: 'practice', opponent: '' }],
    ['Event', 'Pre-game practice', { kind: 'practice' }],
    ['Description', 'Game vs Lions', { kind: 'game', opponent: 'Lions' }],
    ['Opponent', 'Otters (H)', { opponent: 'Otters', homeOrAway: 'home' }],
    ['Opponent', 'Practice (optional)', { kind: 'practice', opponent: '' }],
    ['Opponent', 'Memorial Day Tournament', { kind: 'tournament', opponent: '' }],
    ['Opponent', 'Picture Day', { name: 'Picture Day', opponent: '' }],
    ['Opponent', 'Party Animals', { kind: 'game', opponent: 'Party Animals' }],
    ['Type', 'G', { kind: 'game', name: '' }],
    ['Court #', '3', { location: 'Court 3' }],
  ])('reads the %s cell %s', (header, cell, expected) => {
    const preview = previewSchedule([`Date,${header}`, `3/13/27,${cell}`]);
    expect(getEventFields(preview)).toMatchObject([expected]);
  });

  test('reports times whose header names another zone', () => {
    const { problems } = previewSchedule(['Date,Time (ET)', '3/13/27,9am']);
    expect(problems).toEqual([{ line: 2, message: expect.stringContaining('team’s zone') }]);
  });

  test('reports a row with an unquoted comma', () => {
    const { problems } = previewSchedule([
      'Date,Place,Opponent',
      '3/13/27,Oak Park, Field 3,Otters',
    ]);
    expect(problems).toEqual([{ line: 2, message: expect.stringContaining('more cells') }]);
  });

  test('asks for the date column when no header is recognized', () => {
    expect(previewSchedule(['3/13/27,9am,Home']).blockingError).toContain(
      'which column holds the date',
    );
  });

  test('uses the columns that the user chose', () => {
    const answers = { 'column-2': 'opponent', 'column-3': 'ignore' };
    const preview = previewSchedule(['Date,Rival,Notes', '3/13/27,Otters,private'], { answers });
    expect(getEventFields(preview)).toMatchObject([{ opponent: 'Otters', notes: '' }]);
  });

  test('leaves out a line that the user skipped', () => {
    const preview = previewSchedule(['Date', '3/13/27', '3/14/27'], {
      answers: { 'line-2': 'skip' },
    });
    expect(getEventFields(preview)).toMatchObject([{ day: '2027-03-14' }]);
  });
});

describe('a sheet with two tables', () => {
  const games = ['Games', 'Date,Time,Opponent,Place', '3/20/27,9am,Otters,Oak'];
  const practices = ['Practices', 'Date,Time,Place', '3/16/27,6pm,Cedar'];
  const game = { day: '2027-03-20', opponent: 'Otters', location: 'Oak' };
  const practice = { day: '2027-03-16', opponent: '', location: 'Cedar' };
  const sideBySide = [`${practices[1]},,${games[1]}`, `${practices[2]},,${games[2]}`];

  test('reads a lower table by its own header', () => {
    expect(getEventFields(previewSchedule([...games, ...practices]))).toMatchObject([
      game,
      practice,
    ]);
  });

  test('keeps a table above the widest header', () => {
    expect(getEventFields(previewSchedule([...practices, ...games]))).toMatchObject([
      practice,
      game,
    ]);
  });

  test('asks which of two side-by-side tables to import', () => {
    expect(previewSchedule(sideBySide)).toMatchObject({
      rows: [],
      questions: [{ id: 'repeated', answer: null }],
    });
  });

  test.each([
    ['1', practice],
    ['2', game],
  ])('reads only side-by-side table %s', (repeated, expected) => {
    const preview = previewSchedule(sideBySide, { answers: { repeated } });
    expect(getEventFields(preview)).toMatchObject([expected]);
  });
});

describe('league files', () => {
  const lines = ['Date,Home,Away', '3/13/27,CP Green,Otters', '3/13/27,Comets,Rovers'];

  test('gives no rows until the team is chosen', () => {
    expect(previewSchedule(lines)).toMatchObject({
      rows: [],
      questions: [{ id: 'team', answer: null }],
    });
  });

  test('gives the chosen team’s games', () => {
    const preview = previewSchedule(lines, { answers: { team: 'CP Green' } });
    expect(getEventFields(preview)).toMatchObject([{ opponent: 'Otters', homeOrAway: 'home' }]);
  });

  test('separates teams of one name by division', () => {
    const preview = previewSchedule(
      [
        'Date,Division,Home,Away',
        '3/13/27,U8,Cedar Hawks,Otters',
        '3/13/27,U10,Cedar Hawks,Comets',
      ],
      { answers: { division: 'U10' } },
    );
    expect(getEventFields(preview)).toMatchObject([{ opponent: 'Comets' }]);
  });

  test('filters by a column that holds both teams', () => {
    const preview = previewSchedule([
      'Date,Game',
      '3/13/27,Lions @ Cedar Hawks',
      '3/13/27,Comets vs Otters',
    ]);
    expect(getEventFields(preview)).toMatchObject([{ opponent: 'Lions', homeOrAway: 'home' }]);
  });

  test.each([
    ['whose name only contains ours', ['3/13/27,Nighthawks,Otters']],
    ['that is in every row', ['3/13/27,Comets,Otters', '3/20/27,Rovers,Comets']],
  ])('does not preselect a team %s', (_, rows) => {
    expect(previewSchedule(['Date,Home,Away', ...rows], { teamName: 'Hawks' }).rows).toEqual([]);
  });

  test.each(['Ceder Hawks', 'Cedar Hakws', 'Cedar Hawk', 'Hawks', 'Cedar Hawks (Wu)'])(
    'includes %s once the user confirms it as the same team',
    (alias) => {
      const preview = previewSchedule(
        ['Date,Home,Away', '3/13/27,Cedar Hawks,Otters', `3/20/27,${alias},Comets`],
        { answers: { [`alias-${alias}`]: 'Yes' } },
      );
      expect(getEventFields(preview)).toMatchObject([
        { opponent: 'Otters' },
        { opponent: 'Comets' },
      ]);
    },
  );

  test.each([
    ['Event', ' vs '],
    ['Team A,Team B', ','],
    ['Team,vs,Team', ',vs,'],
  ])('filters by the columns %s', (headers, separator) => {
    const preview = previewSchedule([
      `Date,${headers}`,
      `3/13/27,Lions${separator}Cedar Hawks`,
      `3/13/27,Comets${separator}Otters`,
    ]);
    expect(getEventFields(preview)).toMatchObject([{ kind: 'game', opponent: 'Lions' }]);
  });

  test('skips a bye', () => {
    expect(previewSchedule(['Date,Home,Away', '3/13/27,Cedar Hawks,BYE'])).toMatchObject({
      rows: [],
      skipped: [{ line: 2 }],
    });
  });

  test.each([
    ['Home,Away,Home Score,Away Score', 'Otters,Cedar Hawks,1,3'],
    ['Home,Away,Score', 'Otters,Cedar Hawks,1-3'],
    ['Away,Home,Score', 'Cedar Hawks,Otters,3-1'],
    ['Team 1,Team 2,Score', 'Otters,Cedar Hawks,1-3'],
    ['Game,Score', 'Cedar Hawks @ Otters,3-1'],
    ['Opponent,Result,Score', 'Otters,Win,1-3'],
  ])('puts the team’s own score first under %s', (headers, cells) => {
    const { rows } = previewSchedule([`Date,${headers}`, `1/16/27,${cells}`]);
    expect(rows[0].values.result).toEqual({ us: 3, them: 1 });
  });

  test('ignores the score of a future game', () => {
    const { rows } = previewSchedule(['Date,Home,Away,Score', '3/13/27,Otters,Cedar Hawks,0-0']);
    expect(rows[0].values.result).toBeNull();
  });
});
