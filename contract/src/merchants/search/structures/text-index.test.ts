import fc from 'fast-check';
import { expect, test } from 'vitest';
import { TextIndex } from './text-index';

const aText = (maxLength) => fc.string({ unit: fc.constantFrom(...'aab@я'), minLength: 1, maxLength });
const anEdit = fc.tuple(fc.nat(20), fc.array(aText(8), { maxLength: 3 }));
const PATTERNS = { whole: '(^|@)%$', start: '(^|@)%', end: '%$', inside: '%' };

function rowsWith(index, text, part, lowest) {
  const found = [];
  index.forEachRow(text, part, { lowest, visit: (row) => found.push(row) });
  return found;
}

test('after any edits, it finds the rows that a regular expression does', () => {
  const agrees = (gramBytes, edits, sought, lowest) => {
    const index = new TextIndex({ bitsPerRow: 64, gramBytes });
    for (const [row, texts] of edits) index.set(row, texts);
    for (const text of sought) {
      for (const [part, pattern] of Object.entries(PATTERNS)) {
        const wanted = new RegExp(pattern.replace('%', text));
        const fits = (own) => wanted.test(own);
        const expected = [...new Map(edits)].filter(([row, texts]) => row >= lowest && texts.some(fits));
        expect(rowsWith(index, text, part, lowest).sort()).toEqual(expected.map(([row]) => row).sort());
      }
    }
  };
  const [edits, sought] = [fc.array(anEdit, { minLength: 20 }), fc.array(aText(5), { minLength: 10 })];
  fc.assert(fc.property(fc.constantFrom(3, 4), edits, sought, fc.nat(9), agrees), { seed: 1, numRuns: 40 });
});

test('rows are found on every page', () => {
  const index = new TextIndex({ bitsPerRow: 64, gramBytes: 4 });
  const rows = [5, 28_671, 28_672, 100_000];
  for (const row of rows) index.set(row, ['jo@zoe.example']);
  expect(rowsWith(index, 'zoe.ex', 'start', 6)).toEqual(rows.slice(1));
});

test('a very long text leaves its neighbours whole', () => {
  const index = new TextIndex({ bitsPerRow: 64, gramBytes: 4 });
  for (const row of [0, 2]) index.set(row, ['fern']);
  index.set(1, ['я'.repeat(35_000), 'fern']);
  expect(rowsWith(index, 'fern', 'whole', 0)).toEqual([0, 1, 2]);
});
