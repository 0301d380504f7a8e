import { expect, test } from 'vitest';
import { highlightRanges } from './highlight';
import { readSearch } from './query';

const marked = (text, q) =>
  highlightRanges(text, readSearch(q)).reduceRight(
    (result, { start, end }) => `${result.slice(0, start)}[${result.slice(start, end)}]${result.slice(end)}`,
    text,
  );

test.each([
  ['noel creperie', '[Crêperie] [Noël]'],
  ['noel', 'Cre\u0302perie [Noe\u0308l]'],
  ['strasse', '[Straße] 9'],
  ['nias', "[Nia's] Deli"],
  ['smith and sons limited', '[Smith] [&] [Sons] [Ltd]'],
  ['h and m', '[H&M]'],
  ['bluefern', 'The [Blue Fern]'],
  ['blu fe', '[Blu]e [Fe]rn'],
  ['ernhil', 'F[ernhil]l'],
  ['the bakery', 'Nether [Bakery]'],
  ['b', 'Abbey [B]ooks'],
  ['ラーメン', '東京[ラーメン]'],
  ['harbor bakrey', '[Harbour] [Bakery]'],
  ['%', '100[%] Juice'],
  ['🍕', 'Luigi [🍕]'],
  ['07400 123456', '+44 [7400 123456]'],
  ['Jo <JO@zoe.example>', '[jo@zoe.example]'],
  ['@zoe.example', 'jo[@zoe.example]'],
  [' MER_ab ', '[mer_AB]12'],
  ['see mer-ab12.', '[mer-AB12]'],
  ['deli', 'Blue Fern'],
])('%j is highlighted as %s', (q, expected) => {
  expect(marked(expected.replace(/[[\]]/g, ''), q)).toBe(expected);
});
