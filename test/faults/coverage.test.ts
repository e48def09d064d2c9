import { jobs, triggers } from '../../functions/areas';
import { sweep } from '../../functions/core/job';
import { writesByTriggerName } from './triggerCases';

vi.mock('../../functions/core/job', { spy: true });

test.each(Object.keys(jobs))('%s pages through its records with `sweep`', (name) => {
  expect(sweep.mock.results.map(({ value }) => value)).toContain(jobs[name]);
});

test('every trigger has writes in triggerCases.ts', () => {
  expect(Object.keys(writesByTriggerName).sort()).toEqual(Object.keys(triggers).sort());
});
