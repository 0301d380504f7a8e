import { Postings } from './structures/postings';
import { type Among, RowSet, type Seeker, type Visit } from './structures/row-map';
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

/** A shorter seam is also kept at this length, so that "salon" need not be tried on every S.A. */
const TELLING_SEAM = 4;

const seamKeysOf = (text: string): number[] =>
  Array.from({ length: text.length - 1 }, (_, at) => text.slice(0, at + 2))
    .filter((seam) => seam.length >= TELLING_SEAM || text.length < TELLING_SEAM)
    .map(seamKey);

/** As one text: whole, then as it is spelt, then without its "The" and "Ltd". */
const joinedForms = (words: string[]): string[] => [
  joinName(words),
  words.join(''),
  trimFillers(words).join(''),
];

/** Finds names whatever their spaces. It keeps only hashes, and checks what they find against the names' words. */
export class JoinedNames {
  private readonly hashes = new Postings();
  /** The first bits of every hash so far, which rule out most of the thousand ways to misspell a name. */
  private readonly seen = new RowSet();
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
      words.slice(0, -1).forEach(({ length }, at) => {
        const text = words.slice(at, at + TELLING_SEAM).join('');
        for (const end of [length + 1, Math.max(length + 1, TELLING_SEAM)])
          keys.add(seamKey(text.slice(0, end)));
      });
    }
    for (const key of keys) this.seen.add(key >>> 6);
    this.hashes.set(row, [...keys]);
  }

  settle(): void {
    this.hashes.settle();
  }

  /** Visits the rows whose whole name is one of the texts. A `bare` name may lack its "The" and "Ltd". */
  forEachNamed(name: OwnName, part: 'whole' | 'bare', texts: string[], seeker: Seeker): void {
    const { lowest = 0, isWanted = () => true, visit } = seeker;
    const { keys } = this.names[name];
    // A chain's thousands of branches have one name, which is spelt out only once.
    let last = { ids: [] as number[], fits: false };
    this.forEachHolder(texts.map(hash), lowest, (row) => {
      if (!isWanted(row)) return;
      if (!keys.equals(row, last.ids)) {
        const ids = keys.get(row);
        const words = ids.map((id) => this.vocabulary.wordOf(id));
        const forms = part === 'bare' ? joinedForms(words) : [joinName(words)];
        last = { ids, fits: forms.some((form) => texts.includes(form)) };
      }
      if (last.fits) visit(row);
    });
  }

  isTradingName(text: string): boolean {
    let isFound = false;
    const visit = (): boolean => (isFound = true);
    this.forEachNamed('tradingName', 'bare', [text], { isWanted: () => !isFound, visit });
    return isFound;
  }

  /** Visits the rows where the text starts at a word of the name and runs on into the next. */
  forEachRunOn(name: OwnName, text: string, among: Among, visit: Visit): void {
    const { keys } = this.names[name];
    this.forEachHolder(seamKeysOf(text), among, (row) => {
      for (let from = 0; from < keys.lengthOf(row) - 1; from++) {
        if (this.readsOn(keys, row, from, text)) return visit(row);
      }
    });
  }

  private forEachHolder(keys: number[], among: Among, visit: Visit): void {
    const possible = keys.filter((key) => this.seen.has(key >>> 6));
    this.hashes.forEachRow(possible, among, visit);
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
