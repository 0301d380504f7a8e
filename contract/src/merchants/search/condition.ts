import type { SearchDocument, SearchList } from './document';

/** Holds when a word of the list is, starts with, ends with or contains one of the texts. */
export interface WordTest {
  list: SearchList;
  how: 'is' | 'starts' | 'ends' | 'contains';
  texts: string[];
}

/** Plain data, so that the app can apply it to its cache and the server can turn it into SQL. */
export type Condition = WordTest | { all: Condition[] } | { any: Condition[] };

// A condition that nothing can meet is left out, as `undefined`.
export type Possible = Condition | undefined;

export function any(...options: Possible[]): Possible {
  const possible = options.filter((option) => option !== undefined);
  return possible.length > 1 ? { any: possible } : possible[0];
}

export function all(...parts: Possible[]): Possible {
  if (!parts.every((part) => part !== undefined)) return undefined;
  return parts.length > 1 ? { all: parts } : parts[0];
}

/** The text that a list contains when it passes a test. */
export const needleFor = (how: WordTest['how'], text: string): string =>
  `${how === 'is' || how === 'starts' ? ' ' : ''}${text}${how === 'is' || how === 'ends' ? ' ' : ''}`;

/** From this many texts, it is quicker to look a list's words up among them than to look for each of them. */
export const isLookup = ({ how, texts }: WordTest): boolean => how === 'is' && texts.length > 4;

/** A condition as a function, to put to many documents. */
export function checkFor(condition: Condition): (document: SearchDocument) => boolean {
  if ('all' in condition) {
    const parts = condition.all.map(checkFor);
    return (document) => parts.every((meets) => meets(document));
  }
  if ('any' in condition) {
    const options = condition.any.map(checkFor);
    return (document) => options.some((meets) => meets(document));
  }
  const { list, how, texts } = condition;
  if (isLookup(condition)) {
    const wanted = new Set(texts);
    return (document) => document[list].split(' ').some((word) => wanted.has(word));
  }
  const needles = texts.map((text) => needleFor(how, text));
  return (document) => needles.some((needle) => document[list].includes(needle));
}
