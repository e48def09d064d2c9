import { readMail } from '../../../dev/functions/mailbox';
import { maxInviteesPerHour } from '../../../data/teams/calls';
import { range } from '../../../domain/lists';
import { collection, db, readAll } from '../../../functions/core/store';
import { callAt, expectRefusal } from '../../support/backend';
import { getDayFromToday } from '../../support/dates';
import { freshEmail, freshId, newPro } from '../../support/people';
import { setUseCount } from '../../support/rateLimits';
import { buildGameFields, readNoticesByPath, readTeamEvents } from '../../support/schedule';
import { freshToken, newFamilyOn, newTeam } from '../../support/teams';

let coach, pendingCoach, team;

beforeAll(async () => {
  coach = await newPro('coach');
  pendingCoach = await newPro('coach', { verifyStatus: 'pending' });
});

beforeEach(async () => {
  team = await newTeam({ coach });
});

afterEach(() => vi.restoreAllMocks());

describe('importSchedule', () => {
  const buildRow = (fields) => ({
    fields: buildGameFields(fields),
    hasEndTime: true,
    status: null,
    result: null,
  });
  const rows = [buildRow(), buildRow({ day: getDayFromToday(14), opponent: 'Comets' })];
  const importRows = (events, caller = coach) =>
    caller.call('importSchedule', { teamId: team.id, events });

  test('importing again adds nothing', async () => {
    expect(await importRows(rows)).toEqual({ addedCount: 2, changedCount: 0 });
    expect(await importRows(rows)).toEqual({ addedCount: 0, changedCount: 0 });
  });

  test('two concurrent imports store each event once', async () => {
    await Promise.all([importRows(rows), importRows(rows)]);
    expect(await readTeamEvents(team.id)).toHaveLength(2);
  });

  test('a moved game keeps its id', async () => {
    await importRows(rows);
    const [{ id }] = await readTeamEvents(team.id);
    await importRows([buildRow({ day: getDayFromToday(8) }), rows[1]]);
    expect(await readTeamEvents(team.id)).toMatchObject([{ id, sequence: 1 }, { sequence: 0 }]);
  });

  test('families get one notice that lists the changes', async () => {
    await importRows([rows[0]]);
    const parent = await newFamilyOn(team);
    const newRows = [buildRow({ location: 'Gym' }), rows[1]];
    await importRows(newRows);
    await importRows(newRows);
    expect(await readNoticesByPath(parent, `/team/${team.id}?tab=schedule`)).toMatchObject([
      { body: expect.stringMatching(/Place is now Gym.*\n1 event added\./) },
    ]);
  });

  test('an import that fails after its first chunk notifies families of that chunk', async () => {
    const parent = await newFamilyOn(team);
    const runTransaction = db.runTransaction.bind(db);
    vi.spyOn(db, 'runTransaction')
      .mockImplementationOnce(runTransaction)
      .mockRejectedValueOnce(new Error('Firestore unavailable'));
    const seasonRows = range(251).map((index) => buildRow({ day: getDayFromToday(index + 2) }));
    await expect(importRows(seasonRows)).rejects.toThrow('Firestore unavailable');
    expect(await readNoticesByPath(parent, `/team/${team.id}?tab=schedule`)).toMatchObject([
      { body: '250 events added.' },
    ]);
  });

  test('one invalid row refuses the whole call', async () => {
    await expectRefusal('invalid-input', importRows([rows[0], buildRow({ day: '2027-02-30' })]));
    expect(await readTeamEvents(team.id)).toEqual([]);
  });

  test('another team’s coach is refused', async () => {
    await expectRefusal('not-found', importRows(rows, pendingCoach));
  });
});

describe('importRoster', () => {
  const readPlayers = (teamId) => readAll(collection('rosters').where('teamId', '==', teamId));

  const buildTwinsInput = (email, teamId = team.id) => ({
    teamId,
    importId: freshId(),
    players: [
      { firstName: 'Mateo', lastInitial: 'S', jersey: '10', birthYear: 2016, emails: [email] },
      { firstName: 'Lucía', lastInitial: 'S', jersey: '00', birthYear: 2016, emails: [email] },
    ],
    invitees: [{ email, token: freshToken() }],
  });

  test('twins’ family gets one mail, also after a second import', async () => {
    const email = freshEmail();
    await coach.call('importRoster', buildTwinsInput(email));
    await coach.call('importRoster', buildTwinsInput(email));
    expect(await readMail(email)).toMatchObject([
      { text: expect.stringContaining('Mateo and Lucía') },
    ]);
  });

  test('two concurrent calls store each player once', async () => {
    const input = { ...buildTwinsInput(freshEmail()), invitees: [] };
    await Promise.all([coach.call('importRoster', input), coach.call('importRoster', input)]);
    expect(await readPlayers(team.id)).toMatchObject([
      { jersey: '10', birthYear: 2016 },
      { jersey: '00' },
    ]);
  });

  test('a coach with a pending check can import only without invitations', async () => {
    const pendingTeam = await newTeam({ coach: pendingCoach });
    const input = buildTwinsInput(freshEmail(), pendingTeam.id);
    await expect(pendingCoach.call('importRoster', input)).rejects.toThrow('background check');
    expect(await pendingCoach.call('importRoster', { ...input, invitees: [] })).toMatchObject({
      addedCount: 2,
    });
  });

  test('past the hourly invitation limit, nothing is stored', async () => {
    const { coach: limitedCoach, id: teamId } = await newTeam();
    await setUseCount(`teamInvitations/${limitedCoach.uid}`, maxInviteesPerHour);
    const input = buildTwinsInput(freshEmail(), teamId);
    await expectRefusal('rate-limited', limitedCoach.call('importRoster', input));
    expect(await readPlayers(teamId)).toEqual([]);
  });

  test('more invitees than the hourly limit are invalid input', async () => {
    const invitees = range(maxInviteesPerHour + 1).map(() => ({
      email: freshEmail(),
      token: freshToken(),
    }));
    const input = { ...buildTwinsInput(freshEmail()), invitees };
    await expectRefusal('invalid-input', coach.call('importRoster', input));
  });

  test('without a mail service, nothing is stored', async () => {
    const callWithoutServices = callAt(new Date(), coach, {});
    await expectRefusal(
      'service-unavailable',
      callWithoutServices('importRoster', buildTwinsInput(freshEmail())),
    );
    expect(await readPlayers(team.id)).toEqual([]);
  });
});
