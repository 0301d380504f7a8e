import { documentOf } from '@payments-admin/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { entryKeys } from './keys';
import { planSteps } from './plan';

const [WORD, FILTER] = [1, 2];
const aShare = fc.integer({ min: 0, max: 16 }).map((halvings) => 2 ** -halvings);

test('whatever the estimates, exactly one step finds each entry, newest first, at any size', () => {
  const sizes = fc.record({ top: fc.nat(20_000_000), count: fc.integer({ min: 1, max: 1000 }) });
  const covers = ({ top, count }, wordShare, filterShare) => {
    const shares = new Map([
      [WORD, wordShare],
      [FILTER, filterShare],
    ]);
    const steps = planSteps(shares, { text: [[WORD]], filters: [[FILTER]], count, top });

    expect([...steps.map(({ high }) => high), -1]).toEqual([top, ...steps.map(({ low }) => low - 1)]);
    for (const { low, high, clauses } of steps.filter((step) => step.low <= step.high)) {
      for (const seq of [low, Math.floor((low + high) / 2), high]) {
        const keys = [WORD, FILTER, ...entryKeys(seq, documentOf([]), {})];
        expect(clauses.filter((clause) => !clause.some((key) => keys.includes(key)))).toEqual([]);
      }
    }
  };
  fc.assert(fc.property(sizes, aShare, aShare, covers), { seed: 7, numRuns: 300 });
});
