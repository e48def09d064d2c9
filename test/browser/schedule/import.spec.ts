import { readFile } from 'node:fs/promises';
import { readMail } from '../../../dev/functions/mailbox';
import { expect, test } from '../../support/browser';
import { getDayFromToday } from '../../support/dates';
import { freshEmail } from '../../support/people';
import { addEvent, readTeamEvents } from '../../support/schedule';
import { newFamilyOn, newTeam } from '../../support/teams';
import { buildWorkbook } from '../../support/workbook';

const leagueRows = [
  ['Spring league'],
  ['Date', 'Time', 'Home', 'Away', 'Ground'],
  [getDayFromToday(7), '9:00 AM', 'Río Rovers', 'MF Green', 'Oak Park, Field 3'],
  [getDayFromToday(7), '10:30 AM', 'Comets', 'Otters', 'Oak Park, Field 3'],
  [getDayFromToday(14), '12:30 PM', 'MF Green', 'Comets', 'Cedar Park Field 2'],
  ['2/30/2027', '9:00 AM', 'MF Green', 'Otters', 'Cedar Park Field 2'],
  [getDayFromToday(21), '9:00 AM', 'MF Green', 'Lions', 'Cedar Park Field 2'],
];

async function downloadFile(phone, buttonName) {
  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.tap(buttonName),
  ]);
  return readFile(await download.path());
}

test('a coach imports a league workbook, and importing its export adds nothing', async ({
  open,
}) => {
  const team = await newTeam();
  const coach = await open(team.coach, { path: `/team/${team.id}?tab=schedule` });
  await coach.tap('Import');
  await coach.audit('import-source');
  await coach.upload('Choose a file', {
    name: 'league.xlsx',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(buildWorkbook({ Games: leagueRows })),
  });
  await coach.expectText('This file lists several teams.');
  await coach.audit('import-team-question');
  await coach.select('Which team is yours?', 'MF Green');

  await coach.tap('4 of 5 columns matched');
  await coach.select('Ground', 'Place');
  await coach.audit('import-columns');
  await coach.tap('Done');
  await coach.expectText(/Line 6: .*no February 30/, 'Game at Río Rovers', 'Oak Park, Field 3');
  await coach.audit('import-schedule-preview');
  await coach.tap('Leave out line 5');
  await coach.tap('Leave out line 7');
  await coach.tap('Put back line 5');
  expect(await readTeamEvents(team.id)).toEqual([]);
  await coach.tap('Import 2 events');
  await coach.expectText('2 added', 'Game vs. Comets');
  await coach.expectNoText('Game vs. Lions');

  const buffer = await downloadFile(coach, 'Export the schedule');
  await coach.tap('Import');
  await coach.upload('Choose a file', { name: 'export.csv', mimeType: 'text/csv', buffer });
  await coach.expectText('Already in Pinnie');
  await expect(coach.control('button', 'Nothing to import')).toBeDisabled();
});

test('a coach pastes a roster, and the family is mailed only after confirming', async ({
  open,
}) => {
  const team = await newTeam();
  const email = freshEmail();
  const coach = await open(team.coach, { path: `/team/${team.id}?tab=roster` });
  await coach.tap('Import a roster');
  await coach.fill({
    'Or paste cells': `Player\t#\tParent email\nMateo Sample\t10\t${email}\nLucía Sample\t00\t${email}`,
  });
  await coach.tap('Preview pasted cells');
  await coach.expectText('Lucía S.', '#00', 'Email 1 invitation');
  await coach.audit('import-roster-preview');
  expect(await readMail(email)).toHaveLength(0);

  await coach.tap('Import 2 players');
  await coach.expectText('2 added · 1 invitation sent', 'Mateo S.');
  expect(await readMail(email)).toHaveLength(1);
});

test('a coach exports the roster and attendance as CSV', async ({ open }) => {
  const team = await newTeam();
  const { childId } = await newFamilyOn(team);
  const eventId = await addEvent(team.coach, team.id, { day: getDayFromToday(-1) });
  const marks = [{ playerId: `${team.id}_${childId}`, mark: 'present' }];
  await team.coach.call('markAttendance', { eventId, marks });

  const coach = await open(team.coach, { path: `/team/${team.id}?tab=roster` });
  expect(String(await downloadFile(coach, 'Export the roster'))).toMatch(/^Robin,.*,Pat Lee,Yes$/m);
  await coach.tab('Attendance');
  expect(String(await downloadFile(coach, 'Export attendance'))).toMatch(
    /^Robin.*,100%,1,0,0,Present$/m,
  );
});
