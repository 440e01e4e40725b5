import { slotRuns } from './slot-runs';
import { slotsIn } from './slots';

test('a run crosses the end of a month, and stops at a gap or at other meals', () => {
  const runs = [
    { from: '2027-01-30', to: '2027-02-02', meals: ['lunch', 'dinner'] as const },
    { from: '2027-02-03', to: '2027-02-03', meals: ['lunch'] as const },
    { from: '2027-02-05', to: '2027-02-06', meals: ['lunch'] as const },
  ];
  expect(slotRuns(runs.flatMap(slotsIn))).toEqual(runs);
});
