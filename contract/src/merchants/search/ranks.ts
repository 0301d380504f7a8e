import type { TypedSearch } from './query';
import type { MatchKind } from './results';
import type { OwnName } from './joined-names';
import type { Handle, Name } from './searchable';
import type { Part } from './structures/text-index';
import { type Likeness, likenessesUpTo } from './vocabulary';
import { lengthOf } from './words/folding';
import { joinName, shortFormOf } from './words/forms';
import { withPlainVowels } from './words/respelling';
import { withOneSlip } from './words/slips';

type Texts = (typed: TypedSearch) => string[];

/** Earned when one of the texts is that part of the field. */
export type TextRule = { kind: MatchKind; texts: Texts } & (
  { field: Handle; part: Part } | { field: OwnName; part: 'whole' | 'bare' }
);

/** What a rule may also ask of the trading name or the place. */
export type Shape =
  | 'noOtherWords'
  | 'allWordsTyped'
  | 'wholePlaceTyped'
  | 'beginsWithFirstWord'
  | 'beginsWithAllWords'
  | 'oneWordDiffers';

/** Earned when every typed word is like a word of the field, or of a name that counts more. */
export interface WordRule {
  kind: MatchKind;
  field: Name;
  words: Likeness[];
  /** Some of the words may be of the merchant's region or country instead. */
  orPlace?: true;
  shapes?: Shape[];
}

const atLeast = (length: number, texts: (string | undefined)[]): string[] =>
  texts.filter((text): text is string => text !== undefined && lengthOf(text) >= length);

const wholeHandles: Texts = ({ handle, mentions }) => [...new Set(atLeast(1, [handle, ...mentions]))];
const addressesAndDomains: Texts = (typed) =>
  wholeHandles(typed).map((text) => text.replace(/^@(?=.+\.)/, ''));
const wholeNumbers: Texts = ({ numbers }) => numbers;
const handleStart: Texts = ({ handle }) => atLeast(3, [handle]);
const handlePiece: Texts = ({ handle }) => atLeast(4, [handle]);
const numberPiece: Texts = ({ numbers, isOnlyNumber }) => atLeast(4, isOnlyNumber ? numbers : []);
// A plain word that happens to start an ID should not push names down.
const codePiece: Texts = (typed) => handlePiece(typed).filter((text) => /[\d_-]/.test(text));
const wholeName: Texts = ({ joined }) => atLeast(1, [joined]);
const rewordedName: Texts = ({ words, joined, rewordings, isLiteral }) =>
  isLiteral
    ? []
    : [...new Set([words, words.map(shortFormOf), ...rewordings].map(joinName)), ...withPlainVowels(joined)];
const slippedName: Texts = ({ words, joined }) =>
  words.length <= 2 && joined.length >= 5 && joined.length <= 60 ? withOneSlip(joined) : [];

const WHOLE = likenessesUpTo('whole');
const STARTS = likenessesUpTo('start');
const PARTS = likenessesUpTo('inside');
const SLIPS = likenessesUpTo('slip');
const RESPELT = likenessesUpTo('respelt');
// Two kinds of looseness in one match would find nearly any name.
const GUESSES: Likeness[] = ['whole', 'start', 'respelt', 'guess'];
const SOUNDS: Likeness[] = ['whole', 'respelt', 'sound'];

/** The order of results. A merchant has the first rank whose rule it meets. */
// prettier-ignore
const RULES = {
  wholeId:                  { kind: 'exact',     field: 'id',          part: 'whole',  texts: wholeHandles },
  wholeContact:             { kind: 'exact',     field: 'contact',     part: 'whole',  texts: addressesAndDomains },
  wholePhone:               { kind: 'exact',     field: 'phone',       part: 'whole',  texts: wholeNumbers },
  wholeTradingName:         { kind: 'exact',     field: 'tradingName', part: 'whole',  texts: wholeName },
  wholeLegalName:           { kind: 'exact',     field: 'legalName',   part: 'whole',  texts: wholeName },
  codeThatStartsId:         { kind: 'prefix',    field: 'id',          part: 'start',  texts: codePiece },

  wordsAndNoOthers:         { kind: 'word',      field: 'tradingName', words: WHOLE,   shapes: ['noOtherWords'] },
  wordsThatBeginName:       { kind: 'word',      field: 'tradingName', words: WHOLE,   shapes: ['beginsWithAllWords'] },
  wordsOfTradingName:       { kind: 'word',      field: 'tradingName', words: WHOLE },
  wordsOfEitherName:        { kind: 'word',      field: 'legalName',   words: WHOLE },
  wordsOfTeam:              { kind: 'word',      field: 'team',        words: WHOLE },
  endOfPhone:               { kind: 'substring', field: 'phone',       part: 'end',    texts: numberPiece },

  startsAndNoOthers:        { kind: 'prefix',    field: 'tradingName', words: STARTS,  shapes: ['noOtherWords', 'beginsWithFirstWord'] },
  startsThatBeginName:      { kind: 'prefix',    field: 'tradingName', words: STARTS,  shapes: ['beginsWithFirstWord'] },
  startsThatGoOnInLegal:    { kind: 'prefix',    field: 'legalName',   words: STARTS,  shapes: ['beginsWithFirstWord'] },
  startsInTradingName:      { kind: 'prefix',    field: 'tradingName', words: STARTS },
  startsInEitherName:       { kind: 'prefix',    field: 'legalName',   words: STARTS },
  startsInTeam:             { kind: 'prefix',    field: 'team',        words: STARTS },
  startOfId:                { kind: 'prefix',    field: 'id',          part: 'start',  texts: handleStart },
  startOfContact:           { kind: 'prefix',    field: 'contact',     part: 'start',  texts: handleStart },
  startOfPhone:             { kind: 'prefix',    field: 'phone',       part: 'start',  texts: numberPiece },

  partsAndNoOthers:         { kind: 'substring', field: 'tradingName', words: PARTS,   shapes: ['noOtherWords'] },
  partsOfTradingName:       { kind: 'substring', field: 'tradingName', words: PARTS },
  partsOfEitherName:        { kind: 'substring', field: 'legalName',   words: PARTS },
  partsOfTeam:              { kind: 'substring', field: 'team',        words: PARTS },
  partOfId:                 { kind: 'substring', field: 'id',          part: 'inside', texts: handlePiece },
  partOfContact:            { kind: 'substring', field: 'contact',     part: 'inside', texts: handlePiece },
  partOfPhone:              { kind: 'substring', field: 'phone',       part: 'inside', texts: numberPiece },

  oneSlipAndNoOthers:       { kind: 'typo',      field: 'tradingName', words: ['whole', 'slip'], shapes: ['noOtherWords', 'oneWordDiffers'] },
  slipsAndNoOthers:         { kind: 'typo',      field: 'tradingName', words: ['whole', 'slip'], shapes: ['noOtherWords'] },
  slipsInTradingName:       { kind: 'typo',      field: 'tradingName', words: SLIPS },
  slipsInEitherName:        { kind: 'typo',      field: 'legalName',   words: SLIPS },
  slipsInTeam:              { kind: 'typo',      field: 'team',        words: SLIPS },

  wholeNameRespelt:         { kind: 'typo',      field: 'tradingName', part: 'bare',   texts: rewordedName },
  respeltAndNoOthers:       { kind: 'typo',      field: 'tradingName', words: ['whole', 'respelt'], shapes: ['noOtherWords'] },
  respeltInTradingName:     { kind: 'typo',      field: 'tradingName', words: RESPELT },
  respeltInEitherName:      { kind: 'typo',      field: 'legalName',   words: RESPELT },
  respeltInTeam:            { kind: 'typo',      field: 'team',        words: ['whole', 'respelt'] },

  wholeNameAndWholePlace:   { kind: 'word',      field: 'tradingName', words: WHOLE,   orPlace: true, shapes: ['allWordsTyped', 'wholePlaceTyped'] },
  wholeNameAndPlace:        { kind: 'word',      field: 'tradingName', words: WHOLE,   orPlace: true, shapes: ['allWordsTyped'] },
  wordsAndPlace:            { kind: 'word',      field: 'tradingName', words: WHOLE,   orPlace: true },
  startsAndPlace:           { kind: 'prefix',    field: 'tradingName', words: STARTS,  orPlace: true },
  eitherNameAndPlace:       { kind: 'prefix',    field: 'legalName',   words: STARTS,  orPlace: true },
  closeNameAndPlace:        { kind: 'typo',      field: 'tradingName', words: ['whole', 'slip', 'respelt'], orPlace: true },

  wholeTradingNameWithSlip: { kind: 'typo',      field: 'tradingName', part: 'bare',   texts: slippedName },
  wholeLegalNameWithSlip:   { kind: 'typo',      field: 'legalName',   part: 'bare',   texts: slippedName },
  guessesAndNoOthers:       { kind: 'typo',      field: 'tradingName', words: [...GUESSES, 'slip'], shapes: ['noOtherWords'] },
  soundsAndNoOthers:        { kind: 'typo',      field: 'tradingName', words: [...SOUNDS, 'slip'], shapes: ['noOtherWords'] },
  guessesInTradingName:     { kind: 'typo',      field: 'tradingName', words: GUESSES },
  guessesInEitherName:      { kind: 'typo',      field: 'legalName',   words: GUESSES },
  soundsInTradingName:      { kind: 'typo',      field: 'tradingName', words: SOUNDS,  orPlace: true },
  soundsInEitherName:       { kind: 'typo',      field: 'legalName',   words: SOUNDS },
} satisfies Record<string, TextRule | WordRule>;

/** A rank is a place in this list, so the lower the better. Partial matches come after them all. */
export const RANKS: (TextRule | WordRule)[] = Object.values(RULES);

export type RankName = keyof typeof RULES;
export const rankOf = (name: RankName): number => RANKS.indexOf(RULES[name]);

/** Ranks that are tried together, best first. */
export type Stage = { rank: number; rule: TextRule | WordRule }[];

const EVERY_RANK: Stage = RANKS.map((rule, rank) => ({ rank, rule }));

export const stageOf = (names: RankName[]): Stage =>
  EVERY_RANK.filter(({ rank }) => names.some((name) => rankOf(name) === rank));

export const stageBetween = (first: RankName, last: RankName): Stage =>
  EVERY_RANK.slice(rankOf(first), rankOf(last) + 1);
