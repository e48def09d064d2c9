import { pathTo } from '../../../data/links';
import { dayMs } from '../../../domain/time';
import { ref } from '../../../functions/core/store';
import { callAt, expectRefusal, readStored } from '../../support/backend';
import { newTryout } from '../../support/discover';
import { newPro } from '../../support/people';
import { readNoticesByPath } from '../../support/schedule';
import { joinTeam, newTeam, removeFromTeam } from '../../support/teams';
import {
  createFamilies,
  decideRegistration,
  readInvoice,
  readStatuses,
  registerFamilies,
  withdrawRegistration,
} from './programFixtures';

let coach, families, team;

beforeAll(async () => {
  coach = await newPro('coach');
  families = await createFamilies(['Ada', 'Ben']);
});

beforeEach(async () => {
  team = await newTeam({ coach });
});

const readRosterChildIds = async () => (await readStored('teams', team.id)).childIds;

/** Opens one spot on the team, signs `applicants` up and accepts the first. */
async function fillTeam(applicants = families) {
  const call = callAt(new Date(), coach);
  await call('setRegistrationTerms', { listingId: team.listingId, capacity: 1, feeCents: 18000 });
  await call('setListingStatus', { listingId: team.listingId, status: 'published' });
  const ids = await registerFamilies(applicants, team.listingId);
  await decideRegistration(coach, ids[0], 'accept');
  return ids;
}

test('a child accepted to a team joins its roster', async () => {
  await fillTeam();
  expect(await readRosterChildIds()).toEqual([families[0].childId]);
});

test('a child accepted at a tryout joins the roster', async () => {
  const ids = await registerFamilies(families, await newTryout(coach, team.id));

  await decideRegistration(coach, ids[1], 'accept');

  expect(await readRosterChildIds()).toEqual([families[1].childId]);
});

test('withdrawing removes the child from the roster', async () => {
  const ids = await fillTeam();

  await withdrawRegistration(families[0], ids[0]);

  expect(await readRosterChildIds()).toEqual([]);
});

test('withdrawing from a tryout keeps a child who was already on the roster', async () => {
  const [family] = families;
  await joinTeam(team, family, [family.childId]);
  const [registrationId] = await registerFamilies([family], await newTryout(coach, team.id));
  await decideRegistration(coach, registrationId, 'accept');

  await withdrawRegistration(family, registrationId);

  expect(await readRosterChildIds()).toEqual([family.childId]);
});

describe('a child accepted both to a team and at its tryout', () => {
  let teamRegistrationId, tryoutRegistrationId;

  beforeEach(async () => {
    [teamRegistrationId] = await fillTeam();
    [tryoutRegistrationId] = await registerFamilies([families[0]], await newTryout(coach, team.id));
    await decideRegistration(coach, tryoutRegistrationId, 'accept');
  });

  test('stays on the roster after one withdrawal', async () => {
    await withdrawRegistration(families[0], teamRegistrationId);
    expect(await readRosterChildIds()).toEqual([families[0].childId]);
  });

  test('leaves the roster after both withdrawals', async () => {
    await withdrawRegistration(families[0], teamRegistrationId);
    await withdrawRegistration(families[0], tryoutRegistrationId);
    expect(await readRosterChildIds()).toEqual([]);
  });
});

test('an acceptance that the roster refuses is rolled back', async () => {
  const ids = await registerFamilies([families[0]], await newTryout(coach, team.id));
  // The state during `archiveTeam`: the team is archived, but its listings are still published.
  await ref('teams', team.id).update({ archivedAt: new Date() });

  await expectRefusal('team-archived', decideRegistration(coach, ids[0], 'accept'));

  expect(await readStatuses(ids)).toEqual(['submitted']);
});

test('removing a player passes the spot to the waitlist, for the coach to decide', async () => {
  const ids = await fillTeam();

  await removeFromTeam(team, families[0].childId);

  expect(await readStatuses(ids)).toEqual(['withdrawn', 'submitted']);
});

test.each([
  [1, 'void'],
  [15, 'open'],
])('leaving the team %i days after acceptance leaves the invoice %s', async (dayCount, status) => {
  const [family] = await createFamilies(['Cy']);
  const [registrationId] = await fillTeam([family]);
  const { id: invoiceId } = await readInvoice(registrationId);

  const call = callAt(Date.now() + dayCount * dayMs, family);
  await call('leaveTeam', { teamId: team.id, childId: family.childId });

  expect(await readStored('invoices', invoiceId)).toMatchObject({ status });
});

describe('deleting a tryout', () => {
  let listingId, registrationId;

  beforeEach(async () => {
    listingId = await newTryout(coach, team.id);
    [registrationId] = await registerFamilies([families[0]], listingId);
  });

  const readNotices = () => readNoticesByPath(families[0], pathTo('Registration', registrationId));

  test('after its date does not tell an undecided family that it was cancelled', async () => {
    await callAt(Date.now() + 40 * dayMs, coach)('deleteListing', { listingId });
    expect(await readNotices()).toEqual([]);
  });

  test('before its date cancels only the date for an accepted child', async () => {
    await decideRegistration(coach, registrationId, 'accept');

    await coach.call('deleteListing', { listingId });

    expect(await readStored('registrations', registrationId)).toMatchObject({
      status: 'accepted',
      isDateCancelled: true,
    });
    expect(await readNotices()).toContainEqual(
      expect.objectContaining({ title: 'Fall Tryout was cancelled' }),
    );
  });
});

test('a coach cannot create a tryout for another coach’s team', async () => {
  await expectRefusal('not-found', newTryout(await newPro('coach'), team.id));
});

describe('archiving the team', () => {
  const archiveTeam = (now = Date.now()) => callAt(now, coach)('archiveTeam', { teamId: team.id });

  test('cancels the submitted and waitlisted registrations of an upcoming tryout', async () => {
    const ids = await registerFamilies(families, await newTryout(coach, team.id, { capacity: 1 }));
    await archiveTeam();
    expect(await readStatuses(ids)).toEqual(['declined', 'declined']);
  });

  test('notifies the families of an upcoming tryout', async () => {
    const [id] = await registerFamilies([families[0]], await newTryout(coach, team.id));
    await archiveTeam();
    expect(await readNoticesByPath(families[0], pathTo('Registration', id))).toMatchObject([
      { title: 'Ada’s program was cancelled', body: 'Fall Tryout' },
    ]);
  });

  test('keeps the registrations of a finished tryout', async () => {
    const ids = await registerFamilies(families, await newTryout(coach, team.id));
    await decideRegistration(coach, ids[0], 'accept');
    await archiveTeam(Date.now() + 40 * dayMs);
    expect(await readStatuses(ids)).toEqual(['accepted', 'submitted']);
  });

  test('cancels only the undecided registrations for the team', async () => {
    const ids = await fillTeam();
    await archiveTeam();
    expect(await readStatuses(ids)).toEqual(['accepted', 'declined']);
  });

  test('keeps the undecided registration of a child on the roster', async () => {
    const ids = await fillTeam();
    await joinTeam(team, families[1], [families[1].childId]);
    await archiveTeam();
    expect(await readStatuses(ids)).toEqual(['accepted', 'waitlisted']);
  });

  test('leaves the invoice for the season unchanged', async () => {
    const [id] = await fillTeam();
    const invoice = await readInvoice(id);
    await archiveTeam();
    expect(await readInvoice(id)).toMatchObject(invoice);
  });
});
