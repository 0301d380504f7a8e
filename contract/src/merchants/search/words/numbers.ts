const VALUES = [...Array(20).keys(), 20, 30, 40, 50, 60, 70, 80, 90, 100, 1000];
const CARDINALS =
  `zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen
  seventeen eighteen nineteen twenty thirty forty fifty sixty seventy eighty ninety hundred thousand`.split(
    /\s+/,
  );
const ORDINALS =
  `zeroth first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth
  fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth thirtieth fortieth fiftieth sixtieth
  seventieth eightieth ninetieth hundredth thousandth`.split(/\s+/);

const valueOf = (word = ''): number | undefined =>
  VALUES[Math.max(CARDINALS.indexOf(word), ORDINALS.indexOf(word))];

/** In digits, an ordinal keeps the end of its last word: 21st. */
const writeNumber = (value: number | undefined, lastWord: string): string =>
  `${value}${ORDINALS.includes(lastWord) ? lastWord.slice(-2) : ''}`;

/** The numbers that are one word: `['4', 'four']`, `['1st', 'first']`. */
export const NUMBER_FORMS = [...CARDINALS, ...ORDINALS].map((word) => [
  writeNumber(valueOf(word), word),
  word,
]);

/** "twenty" goes on with "four" and "two" with "hundred", but "seven" does not with "eleven". */
function carryOn(value: number, next: number | undefined): number | undefined {
  if (!value || !next) return undefined;
  if (next >= 100) return value % next === 0 ? undefined : value + (value % next) * (next - 1);
  const hasRoom = value % 100 === 0 || (next < 10 && value % 10 === 0 && value % 100 >= 20);
  return hasRoom ? value + next : undefined;
}

/** "twenty four seven" as "24 7". */
export function withDigits(words: string[]): string[] {
  const written: string[] = [];
  let value: number | undefined;
  for (const [at, word] of words.entries()) {
    if (word === 'and' && value && value >= 100 && carryOn(value, valueOf(words[at + 1]))) continue;
    const longer = value && carryOn(value, valueOf(word));
    if (longer) written.pop();
    value = longer || valueOf(word);
    written.push(value === undefined ? word : writeNumber(value, word));
  }
  return written;
}

/** "three sixty five" as "365". */
export const withJoinedDigits = (words: string[]): string[] =>
  withDigits(words)
    .join(' ')
    .replace(/\b(\d+) (?=\d+\b)/g, '$1')
    .split(' ');

/** 321 as 3, 100, 20, 1. */
function spokenParts(value: number): number[] {
  const largest = Math.max(...VALUES.filter((part) => part <= value));
  const times = largest >= 100 ? spokenParts(Math.floor(value / largest)) : [];
  return [...times, largest, ...(value % largest ? spokenParts(value % largest) : [])];
}

/** "21st" as "twenty first". */
export const withNumberWords = (words: string[]): string[] =>
  words.flatMap((word) => {
    const [, digits, ordinalEnding] = /^([1-9]\d{0,3})(st|nd|rd|th)?$/.exec(word) ?? [];
    if (!digits) return word;
    return spokenParts(Number(digits)).flatMap(
      (part, at, parts) =>
        (ordinalEnding && at === parts.length - 1 ? ORDINALS : CARDINALS)[VALUES.indexOf(part)] ?? [],
    );
  });
