// A slip is a letter added, dropped, changed, or swapped with the next.

/** How many slips are forgiven when the longer of two spellings has so many letters. */
export const FORGIVEN_SLIPS = [
  { slips: 1, fromLength: 4 },
  { slips: 2, fromLength: 9 },
];

/** Only words of letters are forgiven a slip: a wrong digit means something else. */
export const isSpellable = (word: string): boolean => /^[\p{L}\p{M}]{3,40}$/u.test(word);

const ALPHABETS = [
  'abcdefghijklmnopqrstuvwxyz',
  'абвгдежзиіклмнопрстуфхцчшщъыьэюя',
  'αβγδεζηθικλμνξοπρστυφχψω',
];

/** Every text that is one slip in a letter away from this one. */
export function withOneSlip(text: string): string[] {
  const letters = [
    ...ALPHABETS.filter((alphabet) => [...text].some((letter) => alphabet.includes(letter))).join(''),
  ];
  const slipped: string[] = [];
  for (let at = 0; at <= text.length; at++) {
    const [before, here, after] = [text.slice(0, at), text.charAt(at), text.slice(at + 1)];
    for (const letter of letters) slipped.push(before + letter + here + after);
    if (!letters.includes(here)) continue;
    for (const letter of letters) slipped.push(before + letter + after);
    slipped.push(before + after, before + after.charAt(0) + here + after.slice(1));
  }
  return slipped;
}
