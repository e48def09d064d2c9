import { range } from '../../../lists';
import { getActions, previewRoster } from './helpers';

const getPlayers = (preview) => preview.rows.map((row) => row.values);

const buildEntry = (fields) => ({
  id: 'ava',
  childId: null,
  firstName: 'Ava',
  lastInitial: 'S',
  birthYear: null,
  jersey: '',
  ...fields,
});

describe('parsing', () => {
  test.each([
    ['Ava Stone', 'Ava', 'S'],
    ['Stone, Ava', 'Ava', 'S'],
    ['Mary Kate Olsen', 'Mary Kate', 'O'],
    ['Juan de la Cruz', 'Juan', 'D'],
    ['Theo Banks Jr.', 'Theo', 'B'],
    ['Ava', 'Ava', ''],
    ['Eli Ross (GK)', 'Eli', 'R'],
    ['Eli Ross #7', 'Eli', 'R'],
    ['3. Mia Lee *', 'Mia', 'L'],
    ['Ava Ｓtone', 'Ava', 'S'],
  ])('splits the name %s', (name, firstName, lastInitial) => {
    expect(getPlayers(previewRoster(['#;Player', `#7;${name}`]))).toMatchObject([
      { firstName, lastInitial, jersey: '7' },
    ]);
  });

  test('takes the guardians’ addresses and not the child’s', () => {
    const preview = previewRoster([
      'Parent First Name,Player First Name,Player Email,Contact 1 Email,Contact 2 Email',
      'Pat,Ava,ava@example.com,Pat Stone <PAT@example.com>,a@example.com; b@example.com',
    ]);
    expect(preview.invitations).toEqual(['a@example.com', 'b@example.com', 'pat@example.com']);
  });

  test.each([
    ['pat@example.com (mom)', ['pat@example.com']],
    ['Lee, Pat <pat@example.com>', ['pat@example.com']],
    ['none', []],
  ])('reads the email cell %s', (cell, emails) => {
    expect(getPlayers(previewRoster(['Name;Email', `Ava;${cell}`]))).toMatchObject([{ emails }]);
  });

  test('reads a birth date that has lost its format', () => {
    expect(getPlayers(previewRoster(['Name,DOB', 'Ava,42827']))).toMatchObject([
      { birthYear: 2017 },
    ]);
  });

  test('prefers the player’s name to a plain first name', () => {
    const preview = previewRoster(['First Name,Last Name,Player Name', 'Pat,Jones,Ava Stone']);
    expect(getPlayers(preview)).toMatchObject([{ firstName: 'Ava', lastInitial: 'S' }]);
  });

  test('asks which of two first name columns is the player’s', () => {
    expect(previewRoster(['First Name,First Name', 'Pat,Ava'])).toMatchObject({
      rows: [],
      questions: [{ id: 'repeated', answer: null }],
    });
  });

  test.each([
    [['Goalies:']],
    [['Updated 1/5/2027']],
    [['Coaches', 'Dana Wu']],
    [['Coach Dana Wu']],
    [['Dana Wu,Head Coach']],
    [['Eli Ross,Forward,Withdrawn']],
  ])('adds no player for the lines %j', (lines) => {
    const preview = previewRoster(['Name,Position,Status', 'Ava Stone', ...lines]);
    expect(preview).toMatchObject({ rows: [{ line: 2 }], problems: [] });
  });

  test('does not invite an unassigned player in a file of several teams', () => {
    const lines = ['Name,Team,Email', 'Ava,Cedar Hawks,', 'Eli,Otters,', 'Mia,,a@example.com'];
    expect(previewRoster(lines)).toMatchObject({ invitations: [], problems: [{ line: 4 }] });
  });

  test('flags jerseys that may be line numbers', () => {
    const { assumptions } = previewRoster(['#,Name', '1,Ava', '2,Eli', '3,Mia']);
    expect(assumptions).toEqual([expect.stringContaining('only numbers the lines')]);
  });

  test('merges the lines of one player', () => {
    const preview = previewRoster([
      'Name,Email',
      'Ava Stone,a@example.com',
      'ava stone,b@example.com',
    ]);
    expect(getPlayers(preview)).toMatchObject([{ emails: ['a@example.com', 'b@example.com'] }]);
  });

  test('keeps two players who share a first name and initial', () => {
    expect(getActions(previewRoster(['Name', 'Ava Stone', 'Ava Smith']))).toEqual(['add', 'add']);
  });

  test('skips staff and other teams', () => {
    const preview = previewRoster([
      'Name,Team,Role',
      'Ava Stone,Cedar Hawks,Player',
      'Jo Park,Cedar Hawks,Head Coach',
      'Eli Ross,Otters,Player',
    ]);
    expect(getPlayers(preview)).toMatchObject([{ firstName: 'Ava' }]);
  });

  test.each([
    [',7,,', 'The first name is missing'],
    ['Eli Ross 12,,,', 'more than one player’s name'],
    ['Ava & Eli Ross,,,', 'more than one player’s name'],
    ['Ava,seven,,', 'Jersey: Enter a number'],
    ['Ava,,4/2/1985,', 'aged up to 18'],
    ['Ava,,soon,', 'isn’t a birth date'],
    ['Ava,,,pat@example', '“pat@example” isn’t an email address'],
  ])('reports the line %s', (row, expected) => {
    const { problems } = previewRoster(['Name,Jersey,DOB,Email', 'Eli,,4/2/17,', row]);
    expect(problems).toEqual([{ line: 3, message: expect.stringContaining(expected) }]);
  });

  test('blocks a roster of more than 250 players', () => {
    const lines = ['Name,Jersey', ...range(251).map((index) => `Ava,${index}`)];
    expect(previewRoster(lines).blockingError).toContain('up to 250 players');
  });
});

describe('matching', () => {
  const lines = ['Name,Jersey,Email', 'Ava Stone,7,pat@example.com'];

  test('a new jersey changes the stored player', () => {
    expect(previewRoster(lines, { roster: [buildEntry({ jersey: '4' })] }).rows).toMatchObject([
      { action: 'change', changeSummary: 'Jersey is now 7.' },
    ]);
  });

  test('a line that fits two stored players is reported', () => {
    const preview = previewRoster(lines, { roster: [buildEntry(), buildEntry({ id: 'other' })] });
    expect(preview).toMatchObject({ rows: [], problems: [{ line: 2 }], invitations: [] });
  });

  test('a player who joined under another first name is not added again', () => {
    const entry = buildEntry({
      childId: 'child',
      firstName: 'Avie',
      enteredFirstName: 'Ava',
      jersey: '7',
    });
    expect(getActions(previewRoster(lines, { roster: [entry] }))).toEqual(['unchanged']);
  });

  test('a family that has joined is not invited', () => {
    expect(
      previewRoster(lines, { roster: [buildEntry({ childId: 'child' })] }).invitations,
    ).toEqual([]);
  });

  test('an address with a pending invitation is not invited again', () => {
    const pendingInvitations = [{ email: 'pat@example.com', playerIds: ['ava'] }];
    expect(
      previewRoster(lines, { roster: [buildEntry()], pendingInvitations }).invitations,
    ).toEqual([]);
  });
});
