// As much of Vitest as these tests use, since Vitest itself cannot run under Hermes.
/* global print */
import isEqual from 'lodash/isEqual.js';

const counts = { passed: 0, failed: 0 };

export function test(name, run) {
  try {
    run();
    counts.passed++;
  } catch (error) {
    counts.failed++;
    print(`FAIL ${name}\n${error.cause?.stack ?? error.stack}\n`);
  }
}

test.each = (rows) => (name, run) =>
  rows.forEach((row) => test(`${name} ${JSON.stringify(row)}`, () => run(...[row].flat())));

export const describe = (_name, declare) => declare();

export function expect(actual) {
  const by = (holds) => (expected) => {
    if (!holds(actual, expected))
      throw new Error(`Expected ${JSON.stringify(expected)}, and got ${JSON.stringify(actual)}`);
  };
  return {
    toBe: by(Object.is),
    toBeNull: () => by(Object.is)(null),
    toEqual: by(isEqual),
    toContain: by((whole, part) => whole.includes(part)),
  };
}

export function finish() {
  print(`Under Hermes, ${counts.passed} passed and ${counts.failed} failed.`);
  if (counts.failed > 0 || counts.passed === 0) throw new Error('The tests did not pass');
}
