import type { MatchKind, SearchMatch } from './search';
import {
  documentOf,
  type FieldValue,
  fieldsOf,
  type Searchable,
  type SearchDocument,
  type SearchList,
  wordsIn,
} from './search-document';
import type { TypedSearch } from './search-query';
import { isFragment, isNearSpelling, isUnspaced, lengthOf, titleOf } from './search-text';

/** Holds when a word of the list is, starts with or contains one of the texts. */
export interface WordTest {
  list: SearchList;
  how: 'is' | 'starts' | 'contains';
  texts: string[];
}

/** Plain data, so that the app can apply it to its cache and the server can turn it into SQL. */
export type Condition = WordTest | { all: Condition[] } | { any: Condition[] };

export interface Ranking {
  /** Best first. A merchant has the first rank whose condition it meets. */
  ranks: { kind: MatchKind; condition: Condition }[];
  /** Holds when any rank's condition does, and is quicker to check. */
  matches: Condition;
}

/** The known words that each typed word may be a misspelling of. */
export type Spellings = Map<string, string[]>;

/** `names` is for admins who may see only a merchant's names and ID. */
export type SearchScope = 'everything' | 'names';

export const HANDLE_STARTS_FROM = 3;
export const HANDLE_CONTAINS_FROM = 4;

const PRIVATE_LISTS: SearchList[] = ['people', 'contacts', 'phones'];

// A condition that nothing can meet is left out, as `undefined`.
type Possible = Condition | undefined;

function any(...options: Possible[]): Possible {
  const possible = options.filter((option) => option !== undefined);
  return possible.length > 1 ? { any: possible } : possible[0];
}

function all(...parts: Possible[]): Possible {
  if (!parts.every((part) => part !== undefined)) return undefined;
  return parts.length > 1 ? { all: parts } : parts[0];
}

const MAX_REORDERED_WORDS = 4;

const ordersOf = (words: string[]): string[][] =>
  words.length < 2
    ? [words]
    : words.flatMap((word, index) =>
        ordersOf(words.filter((_, at) => at !== index)).map((rest) => [word, ...rest]),
      );

export function rankingFor(
  typed: TypedSearch,
  spellings: Spellings,
  scope: SearchScope,
): Ranking | undefined {
  const test = (list: SearchList, how: WordTest['how'], texts: string[]): Possible =>
    texts.length === 0 || (scope === 'names' && PRIVATE_LISTS.includes(list))
      ? undefined
      : { list, how, texts };
  const everyWord = (...ways: ((word: string) => Possible)[]): Possible =>
    all(...[...new Set(typed.words)].map((word) => any(...ways.map((way) => way(word)))));

  const isName = (word: string) => test('names', 'is', [word]);
  const isPerson = (word: string) => test('people', 'is', [word]);
  const startsRun = (word: string) => (lengthOf(word) > 1 ? test('runs', 'starts', [word]) : undefined);
  const startsName = (word: string) => any(test('names', 'starts', [word]), startsRun(word));
  const startsPerson = (word: string) => test('people', 'starts', [word]);
  const inName = (word: string) =>
    any(test('names', isFragment(word) ? 'contains' : 'starts', [word]), startsRun(word));
  const inPerson = (word: string) => test('people', isUnspaced(word) ? 'contains' : 'starts', [word]);
  const nearName = (word: string) => test('names', 'is', spellings.get(word) ?? []);
  const nearPerson = (word: string) => test('people', 'is', spellings.get(word) ?? []);

  const handles = typed.handle === undefined ? [] : [typed.handle];
  const from = (length: number, texts: string[]) => texts.filter((text) => lengthOf(text) >= length);
  const partNumbers = from(HANDLE_CONTAINS_FROM, typed.isOnlyNumber ? typed.numbers : []);
  const handle = (how: WordTest['how'], texts: string[]) =>
    any(test('ids', how, texts), test('contacts', how, texts));
  const isId = test('ids', 'is', handles);
  const addresses = handles.map((text) => text.replace(/^@(?=.+\.)/, ''));
  const isContact = any(test('contacts', 'is', addresses), test('phones', 'is', typed.numbers));
  const startsHandle = any(
    handle('starts', from(HANDLE_STARTS_FROM, handles)),
    test('phones', 'starts', partNumbers),
  );
  const inHandle = any(
    handle('contains', from(HANDLE_CONTAINS_FROM, handles)),
    test('phones', 'contains', partNumbers),
  );
  // A plain word that happens to start an ID should not push names down.
  const likeIds = from(HANDLE_CONTAINS_FROM, handles).filter((text) => /[\d_-]/.test(text));

  const title = typed.words.length > 0 ? [titleOf(typed.words)] : [];
  const isTitle = test('titles', 'is', title);
  const reorderedTitles =
    typed.words.length > MAX_REORDERED_WORDS ? [] : ordersOf(typed.words).slice(1).map(titleOf);
  const respeltTitles = typed.words.flatMap((word, index) =>
    (spellings.get(word) ?? []).map((near) =>
      titleOf(typed.words.map((other, at) => (at === index ? near : other))),
    ),
  );
  const nearNames = respeltTitles.length > 0 ? everyWord(inName, nearName) : undefined;
  const nearAnyone = everyWord(inName, inPerson, nearName, nearPerson);
  // One letter is the start of a name, even where it is also a word, as in "Plan B".
  const isInitial = /^\p{L}$/u.test(typed.words.join(' '));
  const wholeWords = (condition: Possible) => (isInitial ? undefined : condition);

  const ranks: [MatchKind, Possible][] = [
    ['exact', isId],
    ['exact', isContact],
    ['exact', isTitle],
    ['prefix', test('ids', 'starts', likeIds)],
    ['word', all(test('titles', 'is', reorderedTitles), everyWord(isName))],
    ['word', wholeWords(all(test('titles', 'starts', title), everyWord(isName)))],
    ['word', wholeWords(everyWord(isName))],
    ['word', wholeWords(everyWord(isName, isPerson))],
    ['prefix', all(test('titles', 'starts', typed.words.slice(0, 1)), everyWord(startsName))],
    ['prefix', everyWord(startsName)],
    ['prefix', any(everyWord(startsName, startsPerson), startsHandle)],
    ['substring', everyWord(inName)],
    ['substring', any(everyWord(inName, inPerson), inHandle)],
    ['typo', all(test('titles', 'is', respeltTitles), nearNames)],
    ['typo', nearNames],
    ['typo', nearNames && nearAnyone],
  ];
  const isLong = from(HANDLE_CONTAINS_FROM, handles).length > 0;
  const matches = any(nearAnyone, isTitle, inHandle, isContact, isLong ? undefined : any(isId, startsHandle));
  return (
    matches && {
      matches,
      ranks: ranks.flatMap(([kind, condition]) => (condition ? { kind, condition } : [])),
    }
  );
}

/** The text that a list contains when it passes a test. */
export const needleFor = (how: WordTest['how'], text: string): string =>
  `${how === 'contains' ? '' : ' '}${text}${how === 'is' ? ' ' : ''}`;

export function meets(document: SearchDocument, condition: Condition): boolean {
  if ('all' in condition) return condition.all.every((part) => meets(document, part));
  if ('any' in condition) return condition.any.some((option) => meets(document, option));
  return condition.texts.some((text) => document[condition.list].includes(needleFor(condition.how, text)));
}

/** Names the field that earned a rank: one that does so alone, else the one that completes the match. */
export function explainMatch(
  merchant: Searchable,
  { kind, condition }: Ranking['ranks'][number],
): SearchMatch {
  const fields = fieldsOf(merchant);
  const suffice = (some: FieldValue[]): boolean => meets(documentOf(some), condition);
  const { field, text } = fields.find((one) => suffice([one])) ??
    fields.find((_, index) => suffice(fields.slice(0, index + 1))) ?? { field: 'tradingName' };
  return field === 'tradingName' || field === 'legalName' ? { field, kind } : { field, kind, text };
}

/** Searches merchants that are at hand, as the server would. Equal matches keep their order. */
export function searchAmong<Item extends Searchable>(
  merchants: Item[],
  typed: TypedSearch,
): (Item & { match: SearchMatch })[] {
  const documents = merchants.map((merchant) => ({ merchant, document: documentOf(fieldsOf(merchant)) }));
  const known = [...new Set(documents.flatMap(({ document }) => wordsIn(document.names + document.people)))];
  const spellings = new Map(
    typed.spellable.map((word) => [word, known.filter((other) => isNearSpelling(word, other))]),
  );
  const ranks = rankingFor(typed, spellings, 'everything')?.ranks ?? [];
  const ranked = documents.map(({ merchant, document }) => ({
    merchant,
    rank: ranks.find(({ condition }) => meets(document, condition)),
  }));
  return ranks.flatMap((rank) =>
    ranked
      .filter((found) => found.rank === rank)
      .map(({ merchant }) => ({ ...merchant, match: explainMatch(merchant, rank) })),
  );
}
