import fc from 'fast-check';
import { expect, test } from 'vitest';
import { coverWindow } from './buckets';
import { GRAINS } from './shelves';

const time = fc.date({ min: new Date('2023-01-01'), max: new Date('2026-01-01'), noInvalidDate: true });
const BUCKET_STARTS = {
  month: /-01T00:00:00.000Z$/,
  day: /T00:00:00.000Z$/,
  hour: /:00:00.000Z$/,
  'quarter hour': /:(00|15|30|45):00.000Z$/,
};

test('the pieces of any window add up to that window and nothing else', () => {
  const lengthMs = fc.oneof(...[4e6, 2e8, 6e9, 4e10].map((max) => fc.nat({ max })));
  const nowAfterEndMs = fc.oneof(fc.constant(0), fc.integer({ min: -3e9, max: 3e9 }));
  fc.assert(
    fc.property(time, lengthMs, nowAfterEndMs, (from, length, nowAfterEnd) => {
      const to = new Date(from.getTime() + length);
      const pieces = coverWindow({ from, to }, new Date(to.getTime() + nowAfterEnd), GRAINS.places);

      // Every start must meet an end, with the window itself taken away.
      const edges = new Map();
      for (const piece of [...pieces, { from: from.getTime(), to: to.getTime(), sign: -1 }]) {
        expect(piece.to).toBeGreaterThanOrEqual(piece.from);
        if (piece.grain) expect(new Date(piece.from).toISOString()).toMatch(BUCKET_STARTS[piece.grain]);
        edges.set(piece.from, (edges.get(piece.from) ?? 0) + piece.sign);
        edges.set(piece.to, (edges.get(piece.to) ?? 0) - piece.sign);
      }
      expect([...edges.values()].filter(Boolean)).toEqual([]);
    }),
    { seed: 4, numRuns: 1000 },
  );
});

test('a window reads at most an hour of raw payments from the past', () => {
  fc.assert(
    fc.property(time, time, (a, b) => {
      const [from, to] = a < b ? [a, b] : [b, a];
      const raw = coverWindow({ from, to }, to, GRAINS.merchants).filter(({ grain }) => !grain);
      const pastMs = raw.map((piece) => Math.max(0, Math.min(piece.to, to.getTime()) - piece.from));
      expect(pastMs.reduce((sum, ms) => sum + ms, 0)).toBeLessThanOrEqual(3_600_000);
    }),
    { seed: 4, numRuns: 1000 },
  );
});
