import { spellingKey, wordsOf } from './spelling';

/** Words for a kind of region, which forms add and drop at will. Not "city": Kansas City is not in Kansas. */
const KINDS = [
  ...['province', 'provincia', 'region', 'regione', 'state', 'estado', 'prefecture', 'governorate'],
  ...['department', 'canton', 'kanton', 'emirate', 'oblast', 'krai', 'kray', 'voivodeship', 'republic'],
  ...['autonomous', 'community', 'comunidad', 'autonoma', 'regiao', 'sheng', 'ken', 'lan'],
  ...['departamento', 'okrug', 'fu', 'to'],
];
/** These name a lesser place in some countries (Washington County is not Washington), and regions in others. */
const LESSER_KINDS = [['county', 'co'], ['district'], ['municipality'], ['parish']];
const LINKS = new Set(['of', 'the', 'de', 'del', 'di', 'do', 'dos', 'da']);

/** Finds a country's places by name. A name that could mean two of them finds neither. */
export class NameIndex<Place> {
  private readonly exact = new Map<string, Place[]>();
  private readonly bare = new Map<string, { place: Place; kind?: string }[]>();
  private readonly kinds: Set<string>;

  /** `choose` gives the place that several namesakes amount to, if they do. */
  constructor(
    allNames: string[],
    private readonly choose: (namesakes: Place[]) => Place | undefined,
  ) {
    // Neither CO nor the District of Columbia makes a country of counties or districts.
    const words = new Set(
      allNames.filter((name) => name.includes(' ') && !name.includes(' of ')).flatMap(wordsOf),
    );
    const isUsual = (kind: string[]): boolean => kind.some((word) => words.has(word));
    this.kinds = new Set([...KINDS, ...LESSER_KINDS.filter(isUsual).flat()]);
  }

  /** A name from an earlier call keeps its meaning. */
  add(names: (readonly [name: string | undefined, place: Place])[]): void {
    const taken = new Set(this.exact.keys());
    for (const [name, place] of names) {
      const key = spellingKey(name ?? '');
      if (!name || !key || taken.has(key)) continue;
      const { stem, kind } = this.withoutKind(name);
      this.exact.set(key, [...(this.exact.get(key) ?? []), place]);
      if (stem) this.bare.set(stem, [...(this.bare.get(stem) ?? []), { place, kind }]);
    }
  }

  find(name: string): Place | undefined {
    const exact = this.exact.get(spellingKey(name));
    if (exact) return this.choose(exact);

    const { stem, kind } = this.withoutKind(name);
    let namesakes = this.bare.get(stem);
    if (!namesakes) return undefined;
    if (kind && namesakes.some((namesake) => namesake.kind)) {
      const alike = namesakes.filter((namesake) => namesake.kind === kind);
      namesakes = alike.length > 0 ? alike : namesakes.filter((namesake) => namesake.kind);
    } else if (kind) {
      // "Kyiv Oblast" is not the city of Kyiv, where there is a "Kyivska oblast".
      const around = [...this.bare].flatMap(([other, places]) => (other.startsWith(stem) ? places : []));
      namesakes = [...namesakes, ...around.filter((namesake) => namesake.kind)];
    }
    return this.choose(namesakes.map(({ place }) => place));
  }

  private withoutKind(name: string): { stem: string; kind?: string } {
    const words = wordsOf(name);
    return {
      stem: words.filter((word) => !this.kinds.has(word) && !LINKS.has(word)).join(''),
      // Its start, which languages share: province, provincia.
      kind: words.findLast((word) => this.kinds.has(word))?.slice(0, 'pro'.length),
    };
  }
}
