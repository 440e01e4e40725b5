import fc from 'fast-check';
import { dateAt, timeAt, toInstant } from './dates';

test("dates and times agree with the runtime's own", () => {
  const inIndia = new Intl.DateTimeFormat('sv', {
    timeZone: 'Asia/Kolkata',
    dateStyle: 'short',
    timeStyle: 'short',
  });
  fc.assert(
    fc.property(fc.integer({ min: 0, max: Date.UTC(2999, 0) }), (ms) => {
      expect(toInstant(ms)).toBe(new Date(ms).toISOString());
      expect(`${dateAt(ms)} ${timeAt(ms)}`).toBe(inIndia.format(ms));
    }),
    { seed: 1, numRuns: 1000 },
  );
});
