import type { MatchKind } from './results';
import { all, any, type Condition, type Possible, type WordTest } from './condition';
import type { SearchList } from './document';
import type { TypedSearch } from './query';
import { isFragment, isUnspaced, lengthOf } from './text';

export interface Rank {
  kind: MatchKind;
  condition: Condition;
}

export interface Ranking {
  /** Best first. A merchant has the first rank whose condition it meets. */
  ranks: Rank[];
  /** Holds when any rank's condition does, and is quicker to check. */
  matches: Condition;
}

/** The known words that each typed word may be a misspelling of. */
export type Spellings = Map<string, string[]>;

/** `names` is for admins who may see only a merchant's names and ID. */
export type SearchScope = 'everything' | 'names';

const PRIVATE_LISTS: SearchList[] = ['people', 'words', 'contacts', 'phones'];

type Test = (list: SearchList, how: WordTest['how'], texts: string[]) => Possible;

/** The conditions for what was typed, read as the words of a name. */
function asName({ words, title }: TypedSearch, spellings: Spellings, test: Test) {
  type Way = (word: string) => Possible;
  const everyWord = (...ways: Way[]): Possible =>
    all(...[...new Set(words)].map((word) => any(...ways.map((way) => way(word)))));
  const ofList = (list: SearchList) =>
    ({
      is: (word) => test(list, 'is', [word]),
      starts: (word) => test(list, 'starts', [word]),
      has: (word) => test(list, isFragment(word) ? 'contains' : 'starts', [word]),
      near: (word) => test(list, 'is', spellings.get(word) ?? []),
    }) satisfies Record<string, Way>;
  const [trading, names, people, anyone] = [
    ofList('trading'),
    ofList('names'),
    ofList('people'),
    ofList('words'),
  ];
  const startsRun: Way = (word) => (lengthOf(word) > 1 ? test('runs', 'starts', [word]) : undefined);
  const inPerson: Way = (word) => (isUnspaced(word) ? people.has(word) : people.starts(word));

  const titles = title === '' ? [] : [title];
  const hasNoOtherWords = test('size', 'is', [`${words.length}`]);
  const beginsWithFirst = test('title', 'starts', words.slice(0, 1));
  const hasOneSlip = any(
    ...[...spellings.keys()].map((slipped) =>
      everyWord((word) => (word === slipped ? trading.near(word) : trading.is(word))),
    ),
  );
  const nearNames = everyWord(names.has, startsRun, names.near);
  const nearAnyone = everyWord(
    names.has,
    startsRun,
    inPerson,
    (word) => anyone.near(word) ?? names.near(word),
  );
  // One letter is the start of a name, even where it is also a word, as in "Plan B".
  const isInitial = /^\p{L}$/u.test(words.join(' '));
  const hasSlips = [...spellings.values()].some((near) => near.length > 0);

  return {
    exact: [test('title', 'is', titles), test('titles', 'is', titles)],
    word: isInitial
      ? []
      : [
          words.length > 1 ? all(hasNoOtherWords, everyWord(trading.is)) : undefined,
          all(test('title', 'starts', titles), everyWord(trading.is)),
          everyWord(trading.is),
          everyWord(names.is),
          everyWord(anyone.is),
        ],
    prefix: [
      all(hasNoOtherWords, beginsWithFirst, everyWord(trading.starts)),
      all(beginsWithFirst, everyWord(names.starts, startsRun)),
      everyWord(trading.starts),
      everyWord(names.starts, startsRun),
      everyWord(names.starts, startsRun, people.starts),
    ],
    substring: [
      all(hasNoOtherWords, everyWord(trading.has)),
      everyWord(trading.has),
      everyWord(names.has, startsRun),
      everyWord(names.has, startsRun, inPerson),
    ],
    typo: hasSlips
      ? [
          all(hasNoOtherWords, hasOneSlip),
          words.length > 1 ? all(hasNoOtherWords, everyWord(trading.is, trading.near)) : undefined,
          everyWord(trading.has, trading.near),
          nearNames,
          nearAnyone,
        ]
      : [],
    matches: any(nearAnyone, test('titles', 'is', titles)),
  };
}

const HANDLE_STARTS_FROM = 3;
const HANDLE_CONTAINS_FROM = 4;

const from = (length: number, texts: string[]): string[] => texts.filter((text) => lengthOf(text) >= length);

/** The conditions for what was typed, read as an ID, an address or a number. */
function asHandle({ handle, mentions, numbers, isOnlyNumber }: TypedSearch, test: Test) {
  const handles = handle === undefined ? [] : [handle];
  const [starts, pieces] = [from(HANDLE_STARTS_FROM, handles), from(HANDLE_CONTAINS_FROM, handles)];
  const partNumbers = from(HANDLE_CONTAINS_FROM, isOnlyNumber ? numbers : []);
  const whole = [...new Set([...handles, ...mentions])];
  const addresses = whole.map((text) => text.replace(/^@(?=.+\.)/, ''));
  const inAny = (how: WordTest['how'], texts: string[]): Possible =>
    any(test('ids', how, texts), test('contacts', how, texts), test('phones', how, partNumbers));

  const isId = test('ids', 'is', whole);
  const isContact = any(test('contacts', 'is', addresses), test('phones', 'is', numbers));
  const [prefix, substring] = [inAny('starts', starts), inAny('contains', pieces)];
  return {
    exact: [isId, isContact],
    // A plain word that happens to start an ID should not push names down.
    startsId: test(
      'ids',
      'starts',
      pieces.filter((text) => /[\d_-]/.test(text)),
    ),
    endsNumber: test('phones', 'ends', partNumbers),
    prefix,
    substring,
    matches: any(isId, isContact, pieces.length > 0 ? substring : any(prefix, substring)),
  };
}

const ranksOf = (kind: MatchKind, ...conditions: Possible[]): Rank[] =>
  conditions.flatMap((condition) => (condition ? { kind, condition } : []));

export function rankingFor(
  typed: TypedSearch,
  spellings: Spellings,
  scope: SearchScope,
): Ranking | undefined {
  const test: Test = (list, how, texts) =>
    texts.length === 0 || (scope === 'names' && PRIVATE_LISTS.includes(list))
      ? undefined
      : { list, how, texts };
  const [name, handle] = [asName(typed, spellings, test), asHandle(typed, test)];
  const matches = any(name.matches, handle.matches);
  const ranks = [
    ...ranksOf('exact', ...handle.exact, ...name.exact),
    ...ranksOf('prefix', handle.startsId),
    ...ranksOf('word', ...name.word),
    ...ranksOf('substring', handle.endsNumber),
    ...ranksOf('prefix', ...name.prefix, handle.prefix),
    ...ranksOf('substring', ...name.substring, handle.substring),
    ...ranksOf('typo', ...name.typo),
  ];
  return matches && { matches, ranks };
}
