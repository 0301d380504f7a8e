import { type FacetFilters, facetValuesOf, passesFilters, type Tally } from './facets';
import { JoinedNames } from './joined-names';
import { HANDLES, NAMES, namesOfPlace, type Searchable, textsOfHandles, wordsOfNames } from './searchable';
import { withRoom } from './structures/growing';
import { Postings } from './structures/postings';
import { TextIndex } from './structures/text-index';
import { Vocabulary } from './vocabulary';

/** Merchants by row number, held so that they can be searched. A higher row is a newer merchant. */
export class MerchantIndex {
  readonly vocabulary = new Vocabulary();
  /** Keyed by the vocabulary's ids. */
  readonly names = { tradingName: new Postings(), legalName: new Postings(), team: new Postings() };
  readonly joinedNames = new JoinedNames(this.vocabulary, this.names);
  readonly handles = {
    id: new TextIndex({ bitsPerRow: 64, gramBytes: 4 }),
    contact: new TextIndex({ bitsPerRow: 320, gramBytes: 4 }),
    phone: new TextIndex({ bitsPerRow: 56, gramBytes: 4 }),
  };

  /** Keyed by place number. Those are in turn the rows of `placeWords`. */
  readonly places = new Postings();
  readonly placeWords = new Postings();
  private readonly placeNumbers = new Map<string, number>();
  private readonly placeNames: string[][][] = [];

  /** One for each combination of filter values. The first stands for no merchant. */
  readonly tallies: Tally[] = [{ values: { status: '', plan: '', kyc: '', country: '' }, count: 0 }];
  private readonly tallyNumbers = new Map<string, number>();
  private tallyByRow: Int32Array = new Int32Array(0);
  size = 0;
  /** One more than the highest row. */
  rowCount = 0;

  /** Adds or replaces a row, or without a merchant empties it. */
  set(row: number, merchant: Searchable | null): void {
    const words = merchant ? wordsOfNames(merchant) : { tradingName: [], legalName: [], team: [] };
    const texts = merchant && textsOfHandles(merchant);
    for (const name of NAMES) this.names[name].set(row, this.idsOf(words[name]));
    this.joinedNames.set(row, words);
    for (const handle of HANDLES) this.handles[handle].set(row, texts?.[handle] ?? []);
    this.places.set(row, merchant ? [this.placeNumberOf(merchant)] : []);

    this.count(row, -1);
    this.rowCount = Math.max(this.rowCount, row + 1);
    this.tallyByRow = withRoom(this.tallyByRow, this.rowCount);
    this.tallyByRow[row] = merchant ? this.tallyNumberOf(merchant) : 0;
    this.count(row, 1);
  }

  /** Does now the sorting that many changes would leave to the next search. */
  settle(): void {
    for (const part of [...Object.values(this.names), this.joinedNames, this.places]) part.settle();
  }

  placeNamesAt(row: number): string[][] {
    const [place = 0] = this.places.keys.get(row);
    return this.placeNames[place] ?? [];
  }

  tallyNumberAt(row: number): number {
    return this.tallyByRow[row] ?? 0;
  }

  rowsPassing(filters: FacetFilters): number[] {
    const passes = this.tallies.map(({ values, count }) => count > 0 && passesFilters(values, filters));
    const rows = [];
    for (let row = 0; row < this.rowCount; row++) if (passes[this.tallyNumberAt(row)]) rows.push(row);
    return rows;
  }

  /** The words of former names, which stay in the vocabulary. */
  countUnusedWords(): number {
    const users = [...Object.values(this.names), this.placeWords];
    const isUsed = new Uint8Array(this.vocabulary.size + 1);
    for (const postings of users) postings.forEachKey((id) => (isUsed[id] = 1));
    return isUsed.reduce((unused, used) => unused - used, this.vocabulary.size);
  }

  private idsOf(words: string[]): number[] {
    return words.map((word) => this.vocabulary.add(word));
  }

  private count(row: number, change: number): void {
    const tally = this.tallyNumberAt(row) > 0 && this.tallies[this.tallyNumberAt(row)];
    if (!tally) return;
    tally.count += change;
    this.size += change;
  }

  private tallyNumberOf(merchant: Searchable): number {
    const values = facetValuesOf(merchant);
    return numberIn(this.tallyNumbers, Object.values(values).join(), () =>
      this.tallies.push({ values, count: 0 }),
    );
  }

  private placeNumberOf(merchant: Searchable): number {
    return numberIn(this.placeNumbers, `${merchant.country} ${merchant.region ?? ''}`, (place) => {
      const names = namesOfPlace(merchant);
      this.placeNames[place] = names;
      this.placeWords.set(place, this.idsOf(names.flat()));
    });
  }
}

/** Numbers keys from 1 as they are first seen. */
function numberIn(numbers: Map<string, number>, key: string, onNew: (number: number) => void): number {
  const known = numbers.get(key);
  if (known) return known;
  numbers.set(key, numbers.size + 1);
  onNew(numbers.size);
  return numbers.size;
}
