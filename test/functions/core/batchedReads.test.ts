import { db, read, readByIds, ref } from '../../../functions/core/store';
import { newParent } from '../../support/people';

let first, second;

beforeAll(async () => {
  [first, second] = await Promise.all([
    newParent({ name: 'Ada One' }),
    newParent({ name: 'Bo Two' }),
  ]);
});

afterEach(() => vi.restoreAllMocks());

const readUser = (uid) => read(ref('users', uid));

test('reads that start together share one request', async () => {
  const getAll = vi.spyOn(db, 'getAll');
  await Promise.all([readUser(first.uid), readByIds('users', [second.uid])]);
  expect(getAll).toHaveBeenCalledTimes(1);
});

test('each merged read returns its own document', async () => {
  const users = await Promise.all([second.uid, 'missing', first.uid, second.uid].map(readUser));
  expect(users.map((user) => user?.name)).toEqual(['Bo Two', undefined, 'Ada One', 'Bo Two']);
});

test('a read after a write sees the write', async () => {
  await readUser(first.uid);
  await ref('users', first.uid).update({ sports: ['golf'] });
  expect((await readUser(first.uid)).sports).toEqual(['golf']);
});
