import { getMessagingKey } from '../../../api/messages/cacheKeys';
import { keepOnlyCopiesOf, listCopyKeys, writeCopy } from '../../storedCopies';
import { withThreadPruning } from '../threadCopies';

const viewer = { id: 'pat', child: null };

const getKeys = (...names) => names.map((name) => getMessagingKey(viewer, name));

test('a conversation list deletes only the stored threads that it does not contain', async () => {
  jest.useFakeTimers();
  await keepOnlyCopiesOf(viewer.id);
  const removedKeys = getKeys('conversations/team_10', 'conversations/team_10/messages?limit=25');
  const retainedKeys = getKeys(
    'conversations',
    'conversations/team_1',
    'conversations/team_1/messages?limit=25',
    'drafts/team_10',
  );
  for (const key of [...removedKeys, ...retainedKeys]) await writeCopy(viewer.id, key, []);

  const listSource = { subscribe: (onData) => onData([{ id: 'team_1' }]) };
  withThreadPruning(viewer, listSource).subscribe(jest.fn());
  await jest.advanceTimersByTimeAsync(0);

  expect(await listCopyKeys(viewer.id, '')).toEqual(retainedKeys);
});
