import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { afterSighting, COMPARED_DAYS, hasPaused, isUnusuallySilent } from './silence';
import { contains, slicesOf } from './slices';
import { reviewSuccess } from './success-rate';
import { MINUTE_MS } from './traffic';

const PLACES = [
  ['GB', 'England'],
  ['GB', 'Wales'],
  ['IE', 'Leinster'],
  ['IE', 'Munster'],
];
const STREAMS = PLACES.flatMap(([country, region]) =>
  ['pos', 'online'].flatMap((source) =>
    [null, 'mer_large'].map((merchantId) => ({ country, region, source, merchantId })),
  ),
);
const slice = (parts) => ({ country: null, region: null, source: null, merchantId: null, ...parts });
const WALES = slice({ country: 'GB', region: 'Wales' });
const WALES_ONLINE = { ...WALES, source: 'online' };

/**
 * Evaluates once a minute for an hour, and gives every incident. Each stream has 20 payments a minute, of which one
 * fails, unless a fault `[slice, from, to, tally]` says otherwise. `past` changes a stream's history.
 */
function incidentsOf(faults, past = () => ({}), firstLook = 1) {
  let known = [];
  for (let now = firstLook; now <= 60; now++) {
    const minutes = Array.from({ length: now }, (_, age) => now - age);
    const streams = STREAMS.map((own) => ({
      slice: own,
      recent: minutes.map((minute, step) => {
        const fault = faults.find(
          ([where, from, to]) => contains(where, { slice: own }) && minute >= from && minute < to,
        );
        return { step, attempts: 20, failed: fault ? 15 : 1, ...fault?.[3] };
      }),
      history: { attempts: 2000, failed: 100 },
      sameHours: [],
      ...past(own),
    }));
    const steps = minutes.map((minute) => minute * MINUTE_MS);
    const { followed, raised } = reviewSuccess({ now: steps[0], steps, streams }, known);
    known = [...known.filter(({ resolvedAt }) => resolvedAt), ...followed, ...raised];
  }
  return known;
}

const anHourOf = (faults, past) =>
  incidentsOf(faults, past).map(({ slice, raisedAt, resolvedAt }) => [
    slice,
    raisedAt / MINUTE_MS,
    resolvedAt && resolvedAt / MINUTE_MS,
  ]);

describe('success', () => {
  test('any slice’s outage is one incident, under its name, that ends by itself', () => {
    const outages = fc.tuple(fc.constantFrom(...STREAMS.flatMap(slicesOf)), fc.integer({ min: 10, max: 20 }));
    const holds = ([where, failed]) =>
      void expect(anHourOf([[where, 10, 20, { failed }]])).toEqual([[where, 10, 25]]);
    fc.assert(fc.property(outages, holds), { seed: 17, numRuns: 30 });
  });

  test('one that comes and goes, or spreads, stays one', () => {
    expect(anHourOf([10, 16, 22].map((from) => [WALES, from, from + 2]))).toEqual([[WALES, 10, 29]]);
    expect(
      anHourOf([
        [WALES_ONLINE, 10, 30],
        [WALES, 14, 30],
      ]),
    ).toEqual([[WALES, 10, 35]]);
  });

  test('so does one that returns after a rush of retries', () => {
    const rush = [WALES, 12, 13, { attempts: 5000, failed: 0 }];
    expect(anHourOf([rush, [WALES, 10, 20]])).toEqual([[WALES, 10, 25]]);
  });

  test('another place’s, a later one and a much wider one are incidents of their own', () => {
    const munster = slice({ country: 'IE', region: 'Munster', source: 'pos' });
    expect(
      anHourOf([
        [WALES, 10, 20],
        [munster, 10, 20],
        [WALES, 40, 61],
        [slice(), 55, 61],
      ]),
    ).toEqual([
      [WALES, 10, 25],
      [munster, 10, 25],
      [WALES, 40, null],
      [slice(), 55, null],
    ]);
  });

  test('an earlier outage that came as history neither hides a new one nor is counted into it', () => {
    const earlier = [WALES, 1, 25];
    expect(incidentsOf([earlier], undefined, 30)).toEqual([]);
    for (const minute of [32, 58]) {
      const at = minute * MINUTE_MS;
      expect(incidentsOf([earlier, [WALES, minute, 61]], undefined, 30)).toMatchObject([
        { slice: WALES, since: at, raisedAt: at, resolvedAt: null },
      ]);
    }
  });

  test('nor does one failure bring it back, after only a few successes', () => {
    const night = [
      [WALES, 1, 10, { failed: 20 }],
      ...[20, 30].map((minute) => [WALES, minute, minute + 1, { attempts: 1, failed: 0 }]),
      [{ ...WALES_ONLINE, merchantId: 'mer_large' }, 50, 51, { attempts: 1, failed: 1 }],
      [slice(), 0, 61, { attempts: 0, failed: 0 }],
    ];
    expect(incidentsOf(night, undefined, 45)).toEqual([]);
  });

  const inWales =
    (past) =>
    ({ region }) =>
      region === 'Wales' && past;
  const badHour = { attempts: 1200, failed: 900 };
  test.each([
    [
      'three failures at night',
      [
        [WALES_ONLINE, 30, 31, { attempts: 3, failed: 3 }],
        [slice(), 0, 61, { attempts: 0, failed: 0 }],
      ],
    ],
    [
      'a rush in a region that always declines a quarter',
      [[WALES, 10, 61, { attempts: 4000, failed: 1000 }]],
      inWales({ history: { attempts: 2000, failed: 500 } }),
    ],
    ['an hour that is bad every day', [[WALES, 10, 61]], inWales({ sameHours: Array(7).fill(badHour) })],
    ['a wait for captures', [[WALES, 30, 61, { attempts: 1, failed: 1, pending: 19 }]]],
    ['a new region', [[WALES, 10, 61]], inWales({ history: { attempts: 0, failed: 0 } })],
    ['a new install', [[slice(), 10, 61]], () => ({ history: { attempts: 0, failed: 0 } })],
    [
      'a small merchant',
      [[slice({ merchantId: 'mer_large' }), 10, 61]],
      ({ merchantId }) => merchantId && { history: { attempts: 10, failed: 0 } },
    ],
  ])('%s is no incident', (_, faults, past) => expect(anHourOf(faults, past)).toEqual([]));

  test('yesterday’s outage at this hour does not make today’s usual', () => {
    expect(anHourOf([[WALES, 10, 61]], inWales({ sameHours: [badHour] }))).toEqual([[WALES, 10, null]]);
  });
});

describe('silence', () => {
  test('a platform that sends every hour has paused only after two', () => {
    const sighting = (count, minute) => ({ count, newest: count * 60 * MINUTE_MS, at: minute * MINUTE_MS });
    const feed = [0, 1, 2].reduce((seen, hour) => afterSighting(seen, sighting(hour, hour * 60)), null);
    expect([239, 240].map((minute) => hasPaused(afterSighting(feed, sighting(2, minute))))).toEqual([
      false,
      true,
    ]);
  });

  test.each([
    ['busy every day', () => 100, true],
    ['silent once before', (days) => (days === 7 ? 0 : 100), true],
    ['closed on this weekday', (days) => (days % 7 ? 100 : 0), false],
    ['always quiet', () => 10, false],
  ])('in hours that are %s', (_, paymentsOn, isUnusual) => {
    const earlier = COMPARED_DAYS.map((daysAgo) => ({ daysAgo, payments: paymentsOn(daysAgo) }));
    expect(isUnusuallySilent(earlier)).toBe(isUnusual);
  });
});
