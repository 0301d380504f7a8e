import { Postings } from './structures/postings';
import type { RowSet, Visit } from './structures/row-map';
import type { Vocabulary } from './vocabulary';
import { joinName, trimFillers } from './words/forms';

export const OWN_NAMES = ['tradingName', 'legalName'] as const;
export type OwnName = (typeof OWN_NAMES)[number];

/** FNV-1a, cut to a small integer. */
function hash(text: string): number {
  let hashed = 0x811c9dc5;
  for (let at = 0; at < text.length; at++) hashed = Math.imul(hashed ^ text.charCodeAt(at), 0x01000193);
  return hashed >>> 2;
}

/** A seam is a word with the first letter of the next. Text that runs on from one word to another starts with one. */
const seamKey = (seam: string): number => hash(seam) ^ 1;

const seamKeysOf = (text: string): number[] =>
  Array.from({ length: text.length - 1 }, (_, at) => seamKey(text.slice(0, at + 2)));

/** As one text: whole, then as it is spelt, then without its "The" and "Ltd". */
const joinedForms = (words: string[]): string[] => [
  joinName(words),
  words.join(''),
  trimFillers(words).join(''),
];

/** Finds names whatever their spaces. It keeps only hashes, and checks what they find against the names' words. */
export class JoinedNames {
  private readonly hashes = new Postings();
  private readonly vocabulary: Vocabulary;
  private readonly names: Record<OwnName, Postings>;

  constructor(vocabulary: Vocabulary, names: Record<OwnName, Postings>) {
    this.vocabulary = vocabulary;
    this.names = names;
  }

  set(row: number, names: Record<OwnName, string[]>): void {
    const keys = new Set<number>();
    for (const words of [names.tradingName, names.legalName]) {
      for (const form of joinedForms(words)) if (form) keys.add(hash(form));
      for (let at = 1; at < words.length; at++) keys.add(seamKey(`${words[at - 1]}${words[at]?.[0]}`));
    }
    this.hashes.set(row, [...keys]);
  }

  settle(): void {
    this.hashes.settle();
  }

  /** Visits the rows whose whole name is one of the texts. A `bare` name may lack its "The" and "Ltd". */
  forEachNamed(
    name: OwnName,
    part: 'whole' | 'bare',
    texts: string[],
    isWanted: (row: number) => boolean,
    visit: Visit,
  ): void {
    const { keys } = this.names[name];
    // A chain's thousands of branches have one name, which is spelt out only once.
    let last: { ids: number[]; joined: string[] } = { ids: [], joined: [] };
    for (const text of texts) {
      this.hashes.forEachRow([hash(text)], undefined, (row) => {
        if (!isWanted(row)) return;
        if (!keys.equals(row, last.ids)) {
          const ids = keys.get(row);
          const words = ids.map((id) => this.vocabulary.wordOf(id));
          last = { ids, joined: part === 'bare' ? joinedForms(words) : [joinName(words)] };
        }
        if (last.joined.includes(text)) visit(row);
      });
    }
  }

  isTradingName(text: string): boolean {
    let isFound = false;
    this.forEachNamed(
      'tradingName',
      'bare',
      [text],
      () => !isFound,
      () => (isFound = true),
    );
    return isFound;
  }

  /** Visits the rows where the text starts at a word of the name and runs on into the next. */
  forEachRunOn(name: OwnName, text: string, among: RowSet | undefined, visit: Visit): void {
    const { keys } = this.names[name];
    this.hashes.forEachRow(seamKeysOf(text), among, (row) => {
      for (let from = 0; from < keys.lengthOf(row) - 1; from++) {
        if (this.readsOn(keys, row, from, text)) return visit(row);
      }
    });
  }

  /** Whether the name's words, from that one on, begin with the text. */
  readsOn(name: Postings['keys'], row: number, from: number, text: string): boolean {
    const ids = name.pageOf(row);
    for (let place = name.startOf(row) + from, at = 0; place < name.endOf(row); place++) {
      const word = this.vocabulary.wordOf(ids[place] ?? 0);
      for (let letter = 0; letter < word.length; letter++) {
        if (word.charCodeAt(letter) !== text.charCodeAt(at)) return false;
        if (++at === text.length) return true;
      }
    }
    return false;
  }
}
