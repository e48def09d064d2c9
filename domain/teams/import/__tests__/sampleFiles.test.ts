import { readFileSync } from 'node:fs';
import { readSheetsFromFile } from '../files/readSheets';
import { buildPreviewJson } from '../previewJson';
import { previewOptions, toImportFile } from './helpers';

async function previewFixture(kind, name) {
  const file = toImportFile(name, readFileSync(`${__dirname}/fixtures/${name}`));
  return buildPreviewJson(kind, await readSheetsFromFile(file), previewOptions);
}

const practice = {
  kind: 'practice',
  start: '2027-03-10T00:00:00.000Z',
  end: '2027-03-10T01:15:00.000Z',
  location: 'Cedar Park Field 2',
};
const games = [
  {
    kind: 'game',
    start: '2027-03-13T15:00:00.000Z',
    end: '2027-03-13T16:00:00.000Z',
    location: 'Oak Park, Field 3',
    opponent: 'Río Rovers',
  },
  {
    kind: 'game',
    start: '2027-03-14T17:30:00.000Z',
    end: '2027-03-14T18:30:00.000Z',
    location: 'Cedar Park Field 2',
    opponent: 'Northside Comets',
  },
];

test.each(['schedule-team.csv', 'schedule-typed.csv'])(
  '%s gives a practice and two games',
  async (name) => {
    expect(await previewFixture('schedule', name)).toMatchObject({
      rows: [practice, ...games],
      problems: [],
    });
  },
);

test('a league file gives the team’s games and skips the others', async () => {
  expect(await previewFixture('schedule', 'schedule-league.csv')).toMatchObject({
    rows: games,
    skipped: [{ line: 3 }],
  });
});

test('February 30 is reported with its line', async () => {
  const { problems } = await previewFixture('schedule', 'schedule-league.csv');
  expect(problems).toEqual([
    { line: 5, message: expect.stringContaining('there is no February 30') },
  ]);
});

test('a roster keeps only first name, last initial, birth year and jersey of each player', async () => {
  const { rows } = await previewFixture('roster', 'roster.csv');
  expect(rows.map(({ line, emails, ...stored }) => stored)).toEqual([
    { firstName: 'Zoë', lastInitial: 'E', birthYear: 2017, jersey: '07' },
    { firstName: 'Mateo', lastInitial: 'S', birthYear: 2016, jersey: '10' },
    { firstName: 'Lucía', lastInitial: 'S', birthYear: 2016, jersey: '00' },
  ]);
});

test('twins’ family gets one invitation, and the non-player none', async () => {
  const { invitations } = await previewFixture('roster', 'roster.csv');
  expect(invitations).toEqual([
    'family.one@example.com',
    'second.home@example.com',
    'family.two@example.com',
  ]);
});
