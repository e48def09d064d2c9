import { ref } from '../../../functions/core/store';
import { expectRefusal, readStored } from '../../support/backend';
import { freshId } from '../../support/people';
import { newTeam } from '../../support/teams';
import { createCoach } from './fixtures';

test('createTeam writes nothing for a coach with an unknown ZIP code', async () => {
  const coach = await createCoach();
  await ref('users', coach.uid).update({ zip: '00000' });
  const teamId = freshId();
  await expectRefusal('unknown-zip', newTeam({ coach, teamId }));
  expect(await readStored('teams', teamId)).toBeUndefined();
});

test('removeAssistant writes nothing when a coach leaves a team that they are not on', async () => {
  const [team, stranger] = await Promise.all([newTeam(), createCoach()]);
  const before = await readStored('teams', team.id);
  await stranger.call('removeAssistant', { teamId: team.id, userId: stranger.uid });
  expect(await readStored('teams', team.id)).toEqual(before);
});

test('createTeam refuses a retry with another name', async () => {
  const { coach, teamId } = await newTeam();
  await expectRefusal('already-created', newTeam({ coach, teamId, name: 'Maple Wolves' }));
});
