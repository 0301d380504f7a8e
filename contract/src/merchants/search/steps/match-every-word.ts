// Each rule of a stage is one bit. A word's evidence sets the bits of the rules that it meets, and a merchant keeps the
// bits that every word has set. So one pass over the evidence tries all the rules.
import { RANKS, type Shape, type Stage, type WordRule } from '../ranks';
import { NAMES } from '../searchable';
import type { RowMap } from '../structures/row-map';
import { LIKENESSES, likenessesUpTo } from '../vocabulary';
import { isFiller } from '../words/forms';
import { type Evidence, type Inquiry, workingMaps } from './inquiry';

const MOST_RULES = 30;
/** Set by a place or a filler. Where every word sets it, no name was typed. */
const NAMES_NOBODY = 1 << MOST_RULES;

const bitsWhere = (rules: WordRule[], holds: (rule: WordRule) => unknown): number =>
  rules.reduce((bits, rule, at) => (holds(rule) ? bits | (1 << at) : bits), 0);

const lowestBitOf = (bits: number): number => 31 - Math.clz32(bits & -bits);

function meets({ field, likeness }: Evidence, rule: WordRule): boolean {
  const isInReach =
    field === 'place' ? rule.orPlace === true : NAMES.indexOf(field) <= NAMES.indexOf(rule.field);
  return isInReach && rule.words.includes(likeness);
}

function evidenceFor(inquiry: Inquiry, word: string, rules: WordRule[]): Evidence[] {
  // One letter alone is the start of a name, even where it is also a word, as in "Plan B".
  const isLetter = inquiry.typed.words.length === 1 && /^\p{L}$/u.test(word);
  const likenesses = isLetter
    ? likenessesUpTo('inside')
    : LIKENESSES.filter((likeness) => rules.some((rule) => rule.words.includes(likeness)));
  return inquiry
    .evidenceFor(word, likenesses)
    .map((found): Evidence =>
      isLetter && found.likeness === 'whole' ? { ...found, likeness: 'start' } : found,
    )
    .filter((found) => rules.some((rule) => meets(found, rule)));
}

/** The merchants that have every word, each with the rules that all the words meet. */
function rulesMet(inquiry: Inquiry, words: string[], rules: WordRule[]): RowMap | undefined {
  const rarestFirst = [...new Set(words)]
    .map((word) => {
      const evidence = evidenceFor(inquiry, word, rules);
      const holders = words.length > 1 ? evidence.reduce((sum, found) => sum + found.estimate(), 0) : 0;
      return { word, evidence, holders };
    })
    .sort((a, b) => a.holders - b.holders);

  let soFar: RowMap | undefined;
  for (const { word, evidence } of rarestFirst) {
    const before = soFar;
    const met = workingMaps[before === workingMaps[0] ? 1 : 0].clear();
    for (const found of evidence) {
      const namesNobody = found.field === 'place' || isFiller(word);
      const bits = bitsWhere(rules, (rule) => meets(found, rule)) | (namesNobody ? NAMES_NOBODY : 0);
      found.forEachRow(before ?? inquiry.lowestRow, (row) =>
        met.addBits(row, before ? before.get(row) & bits : bits),
      );
    }
    if (met.size === 0) return undefined;
    soFar = met;
  }
  return soFar;
}

function shapeChecks(inquiry: Inquiry, words: string[]): Record<Shape, (row: number) => boolean> {
  const { joinedNames, names } = inquiry.index;
  const name = names.tradingName.keys;
  const [first = '', joined] = [words[0], words.join('')];
  const wholeIds = words.flatMap((word) => inquiry.alike(word, 'whole'));
  const countUntyped = (row: number): number => name.get(row).filter((id) => !wholeIds.includes(id)).length;
  return {
    noOtherWords: (row) => name.lengthOf(row) === words.length,
    allWordsTyped: (row) => name.lengthOf(row) <= words.length && countUntyped(row) === 0,
    wholePlaceTyped: (row) =>
      inquiry.index.placeNamesAt(row).some((place) => place.every((word) => words.includes(word))),
    oneWordDiffers: (row) => countUntyped(row) <= 1,
    beginsWithFirstWord: (row) => joinedNames.readsOn(name, row, 0, first),
    beginsWithAllWords: (row) => joinedNames.readsOn(name, row, 0, joined),
  };
}

/** Awards the ranks that take what was typed as words, all of which a merchant must have. */
export function matchEveryWord(inquiry: Inquiry, words: string[], stage: Stage): void {
  const rules = stage.map(({ rule }) => rule).filter((rule) => 'words' in rule);
  if (rules.length > MOST_RULES) throw new Error('A stage has more word rules than an integer has bits');
  const met = rulesMet(inquiry, words, rules);
  if (!met) return;

  const checks = shapeChecks(inquiry, words);
  const placeRules = bitsWhere(rules, ({ orPlace }) => orPlace);
  const ranks = rules.map((rule) => RANKS.indexOf(rule));
  const shapesByRule = rules.map(({ shapes = [] }) =>
    shapes.map((shape) => ({
      fits: checks[shape],
      askedBy: bitsWhere(rules, (rule) => rule.shapes?.includes(shape)),
    })),
  );
  /** The rules that ask for the first shape of this rule's that the merchant lacks. */
  const ruledOut = (row: number, rule: number): number => {
    for (const { fits, askedBy } of shapesByRule[rule] ?? []) if (!fits(row)) return askedBy;
    return 0;
  };

  met.forEachEntry((row, bits) => {
    let open = bits & NAMES_NOBODY ? bits & ~(NAMES_NOBODY | placeRules) : bits;
    while (open !== 0) {
      const best = lowestBitOf(open);
      const rank = ranks[best] ?? 0;
      if (!inquiry.isWanted(row, rank)) return;
      const lost = ruledOut(row, best);
      if (lost === 0) return inquiry.award(row, rank);
      open &= ~lost;
    }
  });
}
