import { readPhone } from '../../core/phones';
import { foldText, wordsOf } from './words/folding';
import { joinName, withAndSpeltOut } from './words/forms';
import { withDigits, withJoinedDigits, withNumberWords } from './words/numbers';
import { withVowelsSpeltOut } from './words/respelling';

/** The ways in which typed text can be read. A merchant needs to match only one. */
export interface TypedSearch {
  q: string;
  /** As a name. */
  words: string[];
  /** As a whole name, which may look like an address. */
  joined: string;
  /** The name with its numbers, its vowels or its 'n' written in other ways. */
  rewordings: string[][];
  /** It is or holds an ID, an address or a phone number, so nothing is guessed and no word is left out. */
  isLiteral: boolean;
  /** As an ID, an email address or a domain, or a part of one. */
  handle?: string;
  /** As a message or a link: the whole IDs and addresses that may be in it. */
  mentions: string[];
  /** As a phone number: its digits, with and without what is dialled before them. */
  numbers: string[];
  /** Nothing but a number was typed, so it may be a part of one. */
  isOnlyNumber: boolean;
}

// Chinese and Japanese put no space around an address.
const ADDRESS = /[^\s<>()[\],;:"“”«»@\u3000-\u9fff]*@[^\s<>()[\],;:"“”«»@\u3000-\u9fff?!]*/g;
const ID = /[\w-]+(?:\.[\w-]+)*/g;
const WRAPPING = /^[\s<(["“«#]+|[\s>)\]"”»,;:!?]+$/g;
const WEB_ADDRESS = /^(?:https?:\/\/(?:www\.)?|www\.)([^/?#]+).*/;
// A Japanese keyboard gives "−" or "ー" for a dash.
const ONLY_NUMBER = /^[+(\d][\d\s\p{Pd}−ー()./+]*$/u;
const NUMBER_IN_TEXT = /(?:^|[^\w-])([+(]*\d(?:[\s\p{Pd}−ー()./]*\d){6,})(?![\d_a-wyz])/u;

export const digitsOf = (text: string): string => text.replace(/\D/g, '');

/** IDs and addresses keep their punctuation. */
export const foldHandle = (text: string): string => foldText(text).replace(/\s|\p{Cc}|\p{Cs}/gu, '\ufffd');

function readNumbers(typed: string): string[] {
  const digits = digitsOf(typed);
  const international = typed.replace(/^[(\s]*(?:\+|0011|011|00)/, '+').replace(/\(0\)/, '');
  if (!international.startsWith('+')) return [digits];
  return [...new Set([digits, digitsOf(international), digitsOf(readPhone(international, '') ?? digits)])];
}

function readHandle(text: string): string | undefined {
  const bare = text.replace(WRAPPING, '').replace(WEB_ADDRESS, '$1');
  return bare === '' || /\s/.test(bare) ? undefined : foldHandle(bare);
}

const addressesIn = (text: string): string[] =>
  (text.match(ADDRESS) ?? [])
    .filter((found) => /@[^.]+\.[^.]/.test(found))
    .map((found) => foldHandle(found.replace(/\.+$/, '')));

// A plain word or number in a sentence is not taken for an ID.
const idsIn = (text: string): string[] =>
  (text.replace(ADDRESS, ' ').match(ID) ?? []).filter((found) => /[a-z]/.test(found) && /[\d_]/.test(found));

// "mer_ab12", "ab12cd34", "m-1042", "zoe.example", "jo@zoe" and "123456", but not "7-eleven", "b2b" or "dr.oetker".
const LIKE_A_HANDLE = /_|\S@|\d{5}|\d[a-z]+\d|^[a-z]+-[a-z]*\d{2}\S*$|^\S{3,}\.[a-z]{2,}\S*$/;

function rewordingsOf(q: string, words: string[]): string[][] {
  const all = [
    withDigits(words),
    withJoinedDigits(words),
    withNumberWords(words),
    wordsOf(withVowelsSpeltOut(q)),
    wordsOf(withAndSpeltOut(q)),
  ];
  const distinct = new Set([words, ...all].map((wording) => wording.join(' ')));
  return [...distinct].slice(1).map((wording) => wording.split(' '));
}

export function readSearch(q: string): TypedSearch {
  const text = foldText(q).trim();
  const words = wordsOf(text);
  const addresses = addressesIn(text);
  const whole = { q, joined: joinName(words), mentions: [...addresses, ...idsIn(text)] };
  if (addresses.length > 0) {
    const [handle] = addresses;
    return { ...whole, words: [], rewordings: [], isLiteral: true, handle, numbers: [], isOnlyNumber: false };
  }

  const isOnlyNumber = ONLY_NUMBER.test(text);
  const number = isOnlyNumber ? text : NUMBER_IN_TEXT.exec(text)?.[1];
  const isLiteral = NUMBER_IN_TEXT.test(text) || LIKE_A_HANDLE.test(text);
  return {
    ...whole,
    words,
    rewordings: isLiteral ? [] : rewordingsOf(q, words),
    isLiteral,
    handle: readHandle(text),
    numbers: number ? readNumbers(number).filter(Boolean) : [],
    isOnlyNumber,
  };
}
