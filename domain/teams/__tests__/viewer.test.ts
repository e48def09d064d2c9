import { noPermissions } from '../../../data/family/records';
import { getTeamRole, getTeamTabs } from '../viewer';

const team = {
  coachId: 'casey',
  staffIds: ['casey', 'alex'],
  guardianIds: ['alex', 'pat'],
  childIds: ['robin'],
};

test.each([
  ['casey', 'good', 'coach'],
  ['casey', 'lapsed', 'coach'],
  ['casey', 'barred', null],
  ['alex', 'good', 'assistant'],
  ['alex', 'barred', 'guardian'],
  ['pat', null, 'guardian'],
  ['stranger', null, null],
])('%s with standing %s has the role %s', (id, standing, expected) => {
  expect(getTeamRole(team, { id, child: null }, standing)).toBe(expected);
});

test('an assistant has no money or sign-up tabs', () => {
  expect(getTeamTabs('assistant')).toEqual(['roster', 'schedule', 'attendance', 'announcements']);
});

test.each([
  ['calendar', ['roster', 'schedule']],
  ['announcements', ['roster', 'announcements']],
  ['msgCoaches', ['roster']],
])('a child with only %s has the tabs %j', (permission, expected) => {
  expect(getTeamTabs('child', { ...noPermissions, [permission]: true })).toEqual(expected);
});
