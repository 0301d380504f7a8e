// Contacts and chat apps wrap what is copied in direction marks, and add selectors and zero-width spaces.
const INVISIBLES = /\p{Default_Ignorable_Code_Point}/gu;

const SEEN = String.raw`[^\s\u061c\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069]`;
const FIRST_TO_LAST_SEEN = new RegExp(String.raw`${SEEN}(?:[\s\S]*${SEEN})?`);

/** For a value that a machine reads: an address, a number, an ID or a code. */
export const withoutInvisibles = (pasted: string): string => pasted.replace(INVISIBLES, '').trim();

/** For words, in which joiners, selectors and marks are part of emoji and of Persian, Arabic and Indic spelling. */
export const trimInvisibles = (pasted: string): string =>
  withoutInvisibles(pasted) && (FIRST_TO_LAST_SEEN.exec(pasted)?.[0] ?? '');

/** An email address, from itself or from its link. */
export const bareAddress = (pasted: string): string =>
  withoutInvisibles(pasted)
    .toLowerCase()
    .replace(/^mailto:([^?]*)[\s\S]*/, (_, address: string) =>
      address.trim().replace('%40', '@').replace(/%2b/g, '+'),
    );
