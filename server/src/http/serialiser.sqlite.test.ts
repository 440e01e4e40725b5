import fc from 'fast-check';
import * as v from 'valibot';
import { routes } from '../routes';
import { serialiserFor } from './serialiser';
import { optionalText, text } from './wire';

test("every route's answer can be serialised", () => {
  for (const { answer } of routes) if (answer) expect(() => serialiserFor(answer)).not.toThrow();
});

test('an answer keeps any text whole, and drops what its schema does not declare', () => {
  const serialise = serialiserFor(
    v.object({ rows: v.array(v.object({ note: optionalText, name: v.optional(text) })) }),
  );
  const codeUnit = fc.oneof(fc.nat(0x7f), fc.nat(0xffff)).map((code) => String.fromCharCode(code));
  fc.assert(
    fc.property(fc.option(fc.string({ unit: codeUnit, size: 'medium' })), (note) => {
      const json = serialise({ rows: [{ note, hash: 'secret' }], hash: 'secret' });
      expect(JSON.parse(Buffer.from(json).toString())).toStrictEqual({ rows: [{ note }] });
    }),
    { seed: 1 },
  );
});
