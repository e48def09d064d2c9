import { notify } from '../../../functions/core/notify';
import { collection, readAll, ref } from '../../../functions/core/store';
import { newParent } from '../../support/people';

const context = { now: new Date(), services: {} };
const draft = {
  key: 'test',
  topic: 'teams',
  title: 'Title',
  body: 'Body',
  path: '/',
  aboutIds: [],
};

const readNotices = ({ uid }) => readAll(collection('notices').where('userId', '==', uid));

test('a repeat with an added recipient notifies that recipient', async () => {
  const [first, added] = await Promise.all([newParent(), newParent()]);
  await notify(context, [first.uid], draft);

  await notify(context, [first.uid, added.uid], draft);

  expect(await readNotices(added)).toHaveLength(1);
});

test('a repeat does not mark a read notice as unread', async () => {
  const parent = await newParent();
  await notify(context, [parent.uid], draft);
  const [notice] = await readNotices(parent);
  await ref('notices', notice.id).update({ readAt: context.now });

  await notify(context, [parent.uid], draft);

  expect(await readNotices(parent)).toEqual([{ ...notice, readAt: context.now }]);
});
