import { timeZoneLabels } from '../../data/timeZones';

const zones = Object.keys(timeZoneLabels);
const days = ['2027-03-13', '2027-03-14', '2027-11-07', '2031-07-01'];

function freshInstants() {
  jest.resetModules();
  const { instantAt } = jest.requireActual('../../domain/time');
  return zones.flatMap((zone) => days.map((day) => instantAt(day, '15:00', zone).toISOString()));
}

test('with the polyfills, every US zone gives the engine’s own instants, and the phone keeps its zone', () => {
  const expected = freshInstants();
  jest.doMock('../phoneZone', () => ({ phoneZone: 'America/Denver' }));
  jest.requireActual('../polyfills');

  expect(Intl.DateTimeFormat.polyfilled).toBe(true);
  expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe('America/Denver');
  expect(freshInstants()).toEqual(expected);
});
