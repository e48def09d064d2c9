import AsyncStorage from '@react-native-async-storage/async-storage';
import { getMedicalNotesKey, getTeamKey } from '../../../api/teams/cacheKeys';
import { noPermissions } from '../../../data/family/records';
import { keepOnlyCopiesOf, listCopyKeys, readCopy, writeCopy } from '../../storedCopies';
import { getReadableSections, pruneTeamCopies } from '../pruneTeamCopies';

const uid = 'pat';
const teamKey = getTeamKey('foxes', 'team');
const rosterKey = getTeamKey('foxes', 'roster');
const scheduleKey = getTeamKey('foxes', 'events', 'upcoming');
const notesKey = getMedicalNotesKey('foxes');
const eventKey = 'events/game';
const unrelatedKey = 'users/pat';

const copiesByKey = {
  [teamKey]: { id: 'foxes' },
  [rosterKey]: [],
  [scheduleKey]: [],
  [notesKey]: [{ id: 'robin' }, { id: 'kit' }],
  [eventKey]: { id: 'game', teamId: 'foxes' },
  [unrelatedKey]: { id: uid },
};

const pruneAs = (role, { permissions, childIds = ['robin', 'kit'] } = {}) =>
  pruneTeamCopies(uid, [
    { id: 'foxes', childIds, sections: getReadableSections(role, permissions) },
  ]);

const readStoredKeys = async () => new Set(await listCopyKeys(uid, ''));

beforeEach(async () => {
  await AsyncStorage.clear();
  await keepOnlyCopiesOf(uid);
  for (const [key, data] of Object.entries(copiesByKey)) await writeCopy(uid, key, data);
});

test('staff keep every copy', async () => {
  await pruneAs('assistant');
  expect(await readStoredKeys()).toEqual(new Set(Object.keys(copiesByKey)));
});

test('a removed member keeps nothing of the team', async () => {
  await pruneTeamCopies(uid, []);
  expect(await readStoredKeys()).toEqual(new Set([unrelatedKey]));
});

test('a removed assistant who is still a guardian loses only the medical notes', async () => {
  await pruneAs('guardian');
  const expected = [teamKey, rosterKey, scheduleKey, eventKey, unrelatedKey];
  expect(await readStoredKeys()).toEqual(new Set(expected));
});

test.each([
  ['calendar', [scheduleKey, eventKey]],
  ['msgTeammates', [rosterKey]],
])('a child with only %s keeps only its copies', async (permission, expected) => {
  await pruneAs('child', { permissions: { ...noPermissions, [permission]: true } });
  expect(await readStoredKeys()).toEqual(new Set([teamKey, unrelatedKey, ...expected]));
});

test('staff lose the medical note of a player who left', async () => {
  await pruneAs('coach', { childIds: ['kit'] });
  expect(await readCopy(uid, notesKey)).toEqual([{ id: 'kit' }]);
});
