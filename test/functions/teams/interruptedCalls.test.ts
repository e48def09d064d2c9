import { getAnnouncementsId } from '../../../data/messages/ids';
import { syncTeamConversations } from '../../../functions/messages/teamConversations';
import { readStored, runJob } from '../../support/backend';
import { addChild, newParent } from '../../support/people';
import { joinTeam, newTeam, removeFromTeam } from '../../support/teams';
import { createCoach } from './fixtures';

jest.mock('../../../functions/messages/teamConversations', () => {
  const actual = jest.requireActual('../../../functions/messages/teamConversations');
  return { ...actual, syncTeamConversations: jest.fn(actual.syncTeamConversations) };
});

let coach, parent, childId, team;

beforeAll(async () => {
  [coach, parent] = await Promise.all([createCoach(), newParent()]);
  childId = await addChild(parent);
});

beforeEach(async () => {
  team = await newTeam({ coach });
});

const runSyncJob = () => runJob('syncChangedTeams', Date.now(), [team.id]);
const readAnnouncements = () => readStored('conversations', getAnnouncementsId(team.id));

/** Fails `makeCall` after its transaction has committed. */
async function interruptCall(makeCall) {
  syncTeamConversations.mockRejectedValueOnce(new Error('Interrupted'));
  await expect(makeCall()).rejects.toThrow('Interrupted');
}

test('the job adds a family whose acceptance was interrupted to the conversations', async () => {
  await interruptCall(() => joinTeam(team, parent, [childId]));
  await runSyncJob();
  expect((await readAnnouncements()).memberIds).toContain(parent.uid);
});

test('the job removes a family whose removal was interrupted from the conversations', async () => {
  await joinTeam(team, parent, [childId]);
  await runSyncJob();
  await interruptCall(() => removeFromTeam(team, childId));
  await runSyncJob();
  expect((await readAnnouncements()).memberIds).toEqual([coach.uid]);
});

test('the job closes the conversations of a season whose archiving was interrupted', async () => {
  await interruptCall(() => coach.call('archiveTeam', { teamId: team.id }));
  await runSyncJob();
  expect(await readAnnouncements()).toMatchObject({ closedReason: 'ended' });
});

test('the job clears needsSync', async () => {
  await joinTeam(team, parent, [childId]);
  await runSyncJob();
  expect(await readStored('teams', team.id)).toMatchObject({ needsSync: false });
});
