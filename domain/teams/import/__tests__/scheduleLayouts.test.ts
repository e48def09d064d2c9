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

  test('skips a date that is marked as having no game', () => {
    expect(previewSchedule(['Date,Event', '3/13/27,NO GAME - Spring Break']).rows).toEqual([]);
  });

  test('reads a cancellation typed into the name', () => {
    const { rows } = previewSchedule(['Date,Event', '3/13/27,CANCELED - Practice']);
    expect(rows[0].values.status).toBe('cancelled');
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

  test('skips a bye', () => {
    expect(previewSchedule(['Date,Home,Away', '3/13/27,Cedar Hawks,BYE'])).toMatchObject({
      rows: [],
      skipped: [{ line: 2 }],
    });
  });

  test('puts the team’s own score first', () => {
    const { rows } = previewSchedule([
      'Date,Home,Away,Home Score,Away Score',
      '1/16/27,Otters,Cedar Hawks,1,3',
    ]);
    expect(rows[0].values.result).toEqual({ us: 3, them: 1 });
  });

  test('ignores the score of a future game', () => {
    const { rows } = previewSchedule(['Date,Home,Away,Score', '3/13/27,Otters,Cedar Hawks,0-0']);
    expect(rows[0].values.result).toBeNull();
  });
});
