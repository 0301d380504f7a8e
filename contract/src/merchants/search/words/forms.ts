import { NUMBER_FORMS } from './numbers';

const groupsOf = (list: string): string[][] => list.split(/,\s+/).map((group) => group.split(' '));

const COMPANY_FORMS = groupsOf('ltd limited, co company, inc incorporated, corp corporation, bros brothers');

const SHORT_FORMS =
  groupsOf(`n and, st saint, ste sainte, st sankt, st street, mr mister, mrs missus misses, ms miss,
  dr doctor doktor doc, prof professor, capt captain, sgt sergeant, jr junior jnr, sr senior snr, mt mount, ft fort,
  rd road, ave avenue, sq square, intl international, natl national, dept department, assn association assoc,
  ctr centre center, svc service, mfg manufacturing, univ university, no number, bbq barbecue barbeque, lil little,
  o of, u you, r are, ez easy, 2 to, 4 for`);

function formsByWord(groups: string[][]): Map<string, string[]> {
  const forms = new Map<string, string[]>();
  for (const group of groups) {
    for (const word of group) forms.set(word, [...(forms.get(word) ?? []), ...group]);
  }
  return forms;
}

const COMPANY_FORMS_OF = formsByWord(COMPANY_FORMS);
const OTHER_FORMS_OF = formsByWord([...SHORT_FORMS, ...NUMBER_FORMS]);

/** "limited" for "ltd", and the reverse. The two count as one word. */
export const twinOf = (word: string): string | undefined =>
  COMPANY_FORMS_OF.get(word)?.find((form) => form !== word);

/** "saint" and "street" for "st", "4" for "four". */
export const otherFormsOf = (word: string): string[] =>
  OTHER_FORMS_OF.get(word)?.filter((form) => form !== word) ?? [];

export const shortFormOf = (word: string): string => OTHER_FORMS_OF.get(word)?.[0] ?? word;

/** "rock and roll" for "rock'n'roll". It takes text that is not yet folded. */
export const withAndSpeltOut = (text: string): string => text.replace(/['‘’]n(?:['’]|(?=\s))/gi, ' and ');

/** A whole name as one word, the same however it is spaced, and with Ltd or Limited. */
export const joinName = (words: string[]): string =>
  words.map((word) => COMPANY_FORMS_OF.get(word)?.[0] ?? word).join('');

const FILLERS = new Set([
  ...COMPANY_FORMS.flat(),
  ...'the a an and n or of at in on for to by from is it its my our'.split(' '),
  ...'le la les l el los las il de du des d di da del der die das het und et y e og och en'.split(' '),
  ...'llc llp plc pty gmbh ag sa sarl sas srl sl spzoo bv nv ab as aps oy lda ооо тоо 株式会社'.split(' '),
]);

/** Words like "the" and "ltd", which say nothing of which merchant is meant. */
export const isFiller = (word: string): boolean => FILLERS.has(word);

/** The words that only spell out a filler, as the "s" and "a" of "Acme S.A." do. */
export const lettersOfFillers = (words: string[]): string[] =>
  (words.join(' ').match(/\b(?:[a-z]{1,2} )+[a-z]{1,2}\b/g) ?? [])
    .map((run) => run.split(' '))
    .filter((letters) => isFiller(letters.join('')))
    .flat();

/** "harbour bakery" for "the harbour bakery ltd". */
export function trimFillers(words: string[]): string[] {
  let [start, end] = [0, words.length];
  while (start < end && isFiller(words[start] ?? '')) start++;
  while (start < end && isFiller(words[end - 1] ?? '')) end--;
  return words.slice(start, end);
}
