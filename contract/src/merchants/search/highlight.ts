import { digitsOf, type TypedSearch } from './query';
import { Vocabulary } from './vocabulary';
import { foldText, isFragment, spellOut, WORD } from './words/folding';
import { isFiller, twinOf } from './words/forms';

/** Offsets as `slice` takes them. */
export interface TextRange {
  start: number;
  end: number;
}

/** Folded text, and for each of its characters the range that it came from. */
interface Traced {
  text: string;
  sources: TextRange[];
}

function trace(text: string, pattern: RegExp, convert: (part: string) => string): Traced {
  const traced: Traced = { text: '', sources: [] };
  for (const { 0: part, index: start } of text.matchAll(pattern)) {
    traced.text += convert(part);
    while (traced.sources.length < traced.text.length)
      traced.sources.push({ start, end: start + part.length });
  }
  return traced;
}

function sourceOf({ sources }: Traced, start: number, length: number): TextRange[] {
  const [first, last] = [sources[start], sources[start + length - 1]];
  return first && last ? [{ start: first.start, end: last.end }] : [];
}

function findWord(folded: string, typed: string, isAlone: boolean): TextRange[] {
  const words = [...folded.matchAll(WORD)].map(({ 0: word, index: start }) => ({
    word: spellOut(word),
    range: { start, end: start + word.length },
  }));
  const whole = words.find(({ word }) => word === typed || twinOf(word) === typed);
  if (whole) return [whole.range];

  // From the start of a word, and on into the next ones if it was typed without its spaces.
  const joined = trace(folded, /[^]/gu, (character) => (character.match(WORD) ? spellOut(character) : ''));
  const start = joined.sources.findIndex(
    (source, at) =>
      joined.text.startsWith(typed, at) && words.some(({ range }) => range.start === source.start),
  );
  if (start >= 0) return sourceOf(joined, start, typed.length);

  const inside = isFragment(typed) && (isAlone || !isFiller(typed)) ? folded.indexOf(typed) : -1;
  if (inside >= 0) return [{ start: inside, end: inside + typed.length }];

  const vocabulary = new Vocabulary();
  const ids = words.map(({ word }) => vocabulary.add(word));
  const closest = (['slip', 'respelt', 'guess', 'sound'] as const)
    .map((likeness) => vocabulary.alike(typed, likeness))
    .find((alike) => alike.length > 0);
  return words.filter((_, at) => closest?.includes(ids[at] ?? 0)).map(({ range }) => range);
}

function findNumber(folded: string, numbers: string[]): TextRange[] {
  const digits = trace(folded, /\d/g, digitsOf);
  // What is dialled before a national number is not a part of the international form.
  const number = [0, 1, 2]
    .flatMap((skipped) => numbers.map((typed) => typed.slice(skipped)))
    .find((typed) => typed.length >= 4 && digits.text.includes(typed));
  return number ? sourceOf(digits, digits.text.indexOf(number), number.length) : [];
}

function findTyped(
  folded: string,
  { handle, mentions, numbers, words, rewordings }: TypedSearch,
): TextRange[] {
  const found = [handle, ...mentions].find((text) => text && !words.includes(text) && folded.includes(text));
  if (found) return [{ start: folded.indexOf(found), end: folded.indexOf(found) + found.length }];
  const number = findNumber(folded, numbers);
  if (number.length > 0) return number;
  return [...new Set([words, ...rewordings].flat())].flatMap((word) =>
    findWord(folded, word, words.length === 1),
  );
}

/** The parts of a name, ID, address or phone number that a search matched, in order and apart. */
export function highlightRanges(text: string, typed: TypedSearch): TextRange[] {
  const folded = trace(text, /\P{M}[\p{M}\uff9e\uff9f]*/gu, foldText);
  const ranges = findTyped(folded.text, typed)
    .flatMap(({ start, end }) => sourceOf(folded, start, end - start))
    .sort((a, b) => a.start - b.start);

  const merged: TextRange[] = [];
  for (const range of ranges) {
    const last = merged.at(-1);
    if (last && range.start <= last.end) last.end = Math.max(last.end, range.end);
    else merged.push(range);
  }
  return merged;
}
