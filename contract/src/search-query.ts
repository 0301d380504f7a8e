import { readPhone } from './phones';
import { foldText, isSpellable, wordsOf } from './search-text';

/** The ways in which typed text can be read. A merchant needs to match only one. */
export interface TypedSearch {
  /** As a name. */
  words: string[];
  /** The words that are forgiven a slip. */
  spellable: string[];
  /** As an ID, an email address or a domain, or a part of one. */
  handle?: string;
  /** As a phone number: its digits, with and without what is dialled before them. */
  numbers: string[];
  /** Nothing but a number was typed, so it may be a part of one. */
  isOnlyNumber: boolean;
}

const MAX_SPELLABLE_WORDS = 8;

const ADDRESS = /[^\s<>()[\],;:"“”«»@]*@[^\s<>()[\],;:"“”«»@?!]*/g;
const WRAPPING = /^[\s<(["“«#]+|[\s>)\]"”»,;:!?]+$/g;
const WEB_ADDRESS = /^(?:https?:\/\/(?:www\.)?|www\.)([^/?#]+).*/;
const ONLY_NUMBER = /^[+(\d][\d\s\p{Pd}()./+]*$/u;
const NUMBER_IN_TEXT = /(?:^|[\s:<"])([+(]*\d(?:[\s\p{Pd}()./]*\d){6,})(?![\d_a-wyz])/u;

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

export function readSearch(q: string): TypedSearch {
  const text = foldText(q).trim();
  const addresses: string[] = text.match(ADDRESS) ?? [];
  const address = addresses.find((found) => /@[^.]+\.[^.]/.test(found))?.replace(/\.+$/, '');
  if (address) {
    return { words: [], spellable: [], handle: foldHandle(address), numbers: [], isOnlyNumber: false };
  }

  const words = wordsOf(text);
  const isOnlyNumber = ONLY_NUMBER.test(text);
  const number = isOnlyNumber ? text : NUMBER_IN_TEXT.exec(text)?.[1];
  return {
    words,
    spellable: words.length > MAX_SPELLABLE_WORDS ? [] : [...new Set(words.filter(isSpellable))],
    handle: readHandle(text),
    numbers: number ? readNumbers(number).filter(Boolean) : [],
    isOnlyNumber,
  };
}
