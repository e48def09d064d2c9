import { callAt, expectRefusal, readStored } from '../../support/backend';
import { addChild, freshId, newParent, newPro } from '../../support/people';
import { newTeam } from '../../support/teams';

const now = new Date();
const year = now.getUTCFullYear();
const robin = { firstName: 'Robin', birthYear: year - 7, sports: ['soccer'] };

test('a child starts with one guardian and every permission off, for a pro as for a parent', async () => {
  const coach = await newPro('coach', { verifyStatus: 'pending' });
  const { childId } = await coach.call('addChild', robin);
  const child = await readStored('children', childId);
  expect(child).toMatchObject({
    ...robin,
    parentId: coach.uid,
    guardianIds: [coach.uid],
    loginUserId: null,
  });
  expect(Object.values(child.permissions)).toEqual([false, false, false, false, false]);
});

test.each([year + 1, year - 19])('a birth year of %d is refused', async (birthYear) => {
  const call = callAt(now, await newParent());
  await expect(call('addChild', { ...robin, birthYear })).rejects.toMatchObject({
    field: 'birthYear',
  });
});

test('only the family changes a child, and an id in use cannot be taken', async () => {
  const [pat, stranger] = await Promise.all([newParent(), newParent()]);
  const childId = freshId();
  await pat.call('addChild', { ...robin, childId });
  await pat.call('updateChild', { ...robin, childId, firstName: 'Robyn' });
  await expectRefusal('not-found', stranger.call('updateChild', { ...robin, childId }));
  await expectRefusal('not-found', stranger.call('addChild', { ...robin, childId }));
  expect(await readStored('children', childId)).toMatchObject({
    firstName: 'Robyn',
    parentId: pat.uid,
  });
});

test('addChild refuses a retry with edited fields, and keeps the stored child', async () => {
  const parent = await newParent();
  const { childId } = await parent.call('addChild', robin);
  const retry = parent.call('addChild', { ...robin, childId, firstName: 'Robyn' });
  await expectRefusal('already-added', retry);
  expect(await readStored('children', childId)).toMatchObject(robin);
});

describe('addChild refuses the id of', () => {
  let parent, stranger;

  beforeAll(async () => {
    [parent, stranger] = await Promise.all([newParent(), newParent()]);
  });

  const expectIdRefused = (childId) =>
    expectRefusal('not-found', stranger.call('addChild', { ...robin, childId }));

  test('an erased child', async () => {
    const childId = await addChild(parent);
    await parent.call('eraseChild', { childId });
    await expectIdRefused(childId);
  });

  test('a user', () => expectIdRefused(parent.uid));

  test('a team', async () => expectIdRefused((await newTeam()).id));
});
