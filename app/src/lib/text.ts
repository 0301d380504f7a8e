import deburr from 'lodash/deburr';
import lowerCase from 'lodash/lowerCase';
import upperFirst from 'lodash/upperFirst';

/** Metadata on one line, skipping what is absent. */
export const dotted = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');

/** For a code that has no translation, such as the platform's own: `card_declined` gives "Card declined". */
export const humanize = (code: string): string => upperFirst(lowerCase(code));

export const containsLoosely = (text: string, typed: string): boolean =>
  deburr(text).toLowerCase().includes(deburr(typed).trim().toLowerCase());

const FIRST_FLAG_LETTER = 0x1f1e6;

export const flagOf = (country: string): string =>
  country.replace(/[A-Z]/g, (letter) => String.fromCodePoint(FIRST_FLAG_LETTER + letter.charCodeAt(0) - 65));
