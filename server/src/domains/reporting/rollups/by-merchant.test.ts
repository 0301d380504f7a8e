import fc from 'fast-check';
import { expect, test } from 'vitest';
import { makeBlock, toColumn } from './block';
import { countByMerchant, runningCount } from './by-merchant';

const rows = fc.array(fc.record({ merchant: fc.nat(9), txCount: fc.integer({ min: -200, max: 200 }) }));
const block = rows.map((own) => makeBlock((name) => toColumn(own.map((row) => row[name] ?? 0))));

/** Slices that share some blocks, under either sign and perhaps twice, and that number more or fewer merchants. */
const slices = fc.array(block, { minLength: 1 }).chain((blocks) => {
  const parts = fc.array(fc.record({ block: fc.constantFrom(...blocks), sign: fc.constantFrom(1, -1) }));
  const countOf = (own) => 1 + Math.max(0, ...own.flatMap(({ block }) => [...block.merchant]));
  return fc.array(parts.map((own) => ({ parts: own, keys: { merchants: { count: countOf(own) } } })));
});

test('a running count gives what counting afresh does, and leaves its earlier answers alone', () => {
  fc.assert(
    fc.property(slices, (inTurn) => {
      expect(inTurn.map(runningCount('txCount'))).toEqual(
        inTurn.map((slice) => countByMerchant(slice, 'txCount')),
      );
    }),
    { seed: 1 },
  );
});
