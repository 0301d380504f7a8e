import { TextIndex } from './structures/text-index';
import { Trie } from './structures/trie';
import { isFragment, lengthOf } from './words/folding';
import { isFiller, otherFormsOf, twinOf } from './words/forms';
import { inLatin, latinKey, soundKey, withPlainVowels } from './words/respelling';
import { FORGIVEN_SLIPS, isSpellable } from './words/slips';

/** The ways in which a typed word can be like a word of a name, closest first. */
export const LIKENESSES = [
  'whole',
  'start',
  'inside',
  /** "bakrey" for Bakery. */
  'slip',
  /** "saint" for St, "four" for 4, "broed" for Brød, "pekarnya" for Пекарня. */
  'respelt',
  /** A slip in a word that is also unfinished or respelt: "pattiss" for Patisserie. */
  'guess',
  /** "quick" for Kwik. */
  'sound',
] as const;
export type Likeness = (typeof LIKENESSES)[number];

export const likenessesUpTo = (loosest: Likeness): Likeness[] =>
  LIKENESSES.slice(0, LIKENESSES.indexOf(loosest) + 1);

const RESPELT_START_FROM = 4;
const GUESS_FROM = 5;

/** Numbers the words of names, and finds those that a typed word is like. */
export class Vocabulary {
  private readonly words = [''];
  private readonly twins = new Map<number, number>();
  private readonly bySpelling = new Trie();
  /** So many words share a letter or two that gathering them from the trie would be slow. */
  private readonly byShortStart = new Map<string, number[]>();
  /** Only the Cyrillic and Greek words. */
  private readonly byLatinKey = new Trie();
  private readonly bySound = new Trie();
  private readonly byParts = new TextIndex({ bitsPerRow: 96, gramBytes: 3 });

  get size(): number {
    return this.words.length - 1;
  }

  wordOf(id: number): string {
    return this.words[id] ?? '';
  }

  /** The word's id. They count from 1. */
  add(word: string): number {
    const [known] = this.whole(word);
    if (known) return known;
    const id = this.words.push(word) - 1;
    this.bySpelling.add(word, id);
    for (const start of new Set([word.slice(0, 1), word.slice(0, 2)]))
      if (!this.byShortStart.get(start)?.push(id)) this.byShortStart.set(start, [id]);
    this.byParts.set(id, [word]);
    if (inLatin(word) !== word) this.byLatinKey.add(latinKey(word), id);
    const [sound, twin] = [soundKey(word), twinOf(word)];
    if (sound) this.bySound.add(sound, id);
    if (twin) this.twins.set(id, this.add(twin));
    return id;
  }

  /** The ids of the words that have this likeness to the typed one. Only `whole` gives the word itself. */
  alike(typed: string, likeness: Likeness): number[] {
    const ids = this[likeness](typed);
    for (const [id, twin] of this.twins) if (ids.includes(id) && !ids.includes(twin)) ids.push(twin);
    if (likeness === 'whole') return ids;
    const itself = this.alike(typed, 'whole');
    return itself.length > 0 ? ids.filter((id) => !itself.includes(id)) : ids;
  }

  private whole(typed: string): number[] {
    return this.bySpelling.exactly(typed);
  }

  private start(typed: string): number[] {
    return this.byShortStart.get(typed)?.slice() ?? this.bySpelling.startingWith(typed);
  }

  private inside(typed: string): number[] {
    const ids: number[] = [];
    if (isFragment(typed)) this.byParts.forEachRow(typed, 'inside', { visit: (id) => ids.push(id) });
    return ids.filter((id) => !this.wordOf(id).startsWith(typed));
  }

  private slip(typed: string): number[] {
    if (!isSpellable(typed)) return [];
    const near = FORGIVEN_SLIPS.flatMap(({ slips, fromLength }) =>
      this.bySpelling.near(typed, slips, lengthOf(typed) >= fromLength ? 0 : fromLength),
    );
    return [...new Set(near)].filter((id) => isSpellable(this.wordOf(id)));
  }

  private respelt(typed: string): number[] {
    const lookUp = (trie: Trie, key: string): number[] =>
      key.length >= RESPELT_START_FROM ? trie.startingWith(key) : trie.exactly(key);
    const spellings = [...withPlainVowels(typed), inLatin(typed)].filter((spelling) => spelling !== typed);
    return [
      ...otherFormsOf(typed).flatMap((form) => this.whole(form)),
      ...spellings.flatMap((spelling) => lookUp(this.bySpelling, spelling)),
      ...lookUp(this.byLatinKey, latinKey(typed)),
    ];
  }

  private guess(typed: string): number[] {
    if (!isSpellable(typed)) return [];
    const lookUp = (trie: Trie, key: string): number[] =>
      lengthOf(key) >= GUESS_FROM ? trie.startingWith(key, 1) : [];
    return [...lookUp(this.bySpelling, typed), ...lookUp(this.byLatinKey, latinKey(typed))];
  }

  private sound(typed: string): number[] {
    const key = !isFiller(typed) && soundKey(typed);
    return key ? this.bySound.exactly(key) : [];
  }
}
