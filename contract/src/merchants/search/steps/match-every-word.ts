// Each rule's demand of a word is one bit. A word's evidence sets the bits of the demands that it meets, and a
// merchant keeps the bits that every word has set. So one pass over the evidence tries all the rules.
import { RANKS, type Shape, type Stage, type WordRule } from '../ranks';
import { NAMES } from '../searchable';
import { RowMap } from '../structures/row-map';
import { LIKENESSES, likenessesUpTo } from '../vocabulary';
import { isFiller } from '../words/forms';
import { estimateOf, type Evidence, type Inquiry } from './inquiry';

const demandOf = ({ field, words, orPlace }: WordRule): string => `${field} ${words} ${orPlace}`;
const WORD_RULES = RANKS.filter((rule) => 'words' in rule);
const DEMANDS = [...new Set(WORD_RULES.map(demandOf))];
if (DEMANDS.length > 30) throw new Error('The ranks make more demands than an integer has bits');
const BITS = new Map(WORD_RULES.map((rule) => [rule, 2 << DEMANDS.indexOf(demandOf(rule))]));
const bitOf = (rule: WordRule): number => BITS.get(rule) ?? 0;

/** Set by a place or a filler. Where every word sets it, no name was typed. */
const NAMES_NOBODY = 1;

function meets({ field, likeness }: Evidence, rule: WordRule): boolean {
  const isInReach =
    field === 'place' ? rule.orPlace === true : NAMES.indexOf(field) <= NAMES.indexOf(rule.field);
  return isInReach && rule.words.includes(likeness);
}

const bitsOf = (word: string, evidence: Evidence): number =>
  WORD_RULES.reduce(
    (bits, rule) => (meets(evidence, rule) ? bits | bitOf(rule) : bits),
    evidence.field === 'place' || isFiller(word) ? NAMES_NOBODY : 0,
  );

const workingMaps = [new RowMap(), new RowMap()] as const;

/** The merchants that have every word, each with the demands that all the words meet. */
function demandsMet(inquiry: Inquiry, words: string[], rules: WordRule[]): RowMap | undefined {
  // One letter is the start of a name, even where it is also a word, as in "Plan B".
  const isInitial = /^\p{L}$/u.test(words.join(' '));
  const likenesses = LIKENESSES.filter((likeness) => rules.some((rule) => rule.words.includes(likeness)));
  const evidenceFor = (word: string): Evidence[] =>
    isInitial
      ? inquiry
          .evidenceFor(word, likenessesUpTo('inside'))
          .map((found) => (found.likeness === 'whole' ? { ...found, likeness: 'start' } : found))
      : inquiry.evidenceFor(word, likenesses);
  const rarestFirst = [...new Set(words)]
    .map((word) => ({ word, evidence: evidenceFor(word).filter((found) => rules.some((rule) => meets(found, rule))) }))
    .sort((a, b) => estimateOf(a.evidence) - estimateOf(b.evidence));

  let soFar: RowMap | undefined;
  for (const { word, evidence } of rarestFirst) {
    const before = soFar;
    const met = workingMaps[before === workingMaps[0] ? 1 : 0].clear();
    for (const found of evidence) {
      const bits = bitsOf(word, found);
      found.forEachRow(before, (row) =>
        met.set(row, met.get(row) | (before ? before.get(row) & bits : bits)),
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
    oneWordDiffers: (row) => countUntyped(row) <= 1,
    beginsWithFirstWord: (row) => joinedNames.readsOn('tradingName', row, 0, first),
    beginsWithAllWords: (row) => joinedNames.readsOn('tradingName', row, 0, joined),
  };
}

/** Awards the ranks that take what was typed as words, all of which a merchant must have. */
export function matchEveryWord(inquiry: Inquiry, words: string[], stage: Stage): void {
  const checks = shapeChecks(inquiry, words);
  const rules = stage.flatMap(({ rule, rank }) => {
    if (!('words' in rule)) return [];
    const shapes = (rule.shapes ?? []).map((shape) => checks[shape]);
    return { rank, rule, shapes, needed: bitOf(rule), barred: rule.orPlace ? NAMES_NOBODY : 0 };
  });

  const met = demandsMet(inquiry, words, rules.map(({ rule }) => rule));
  met?.forEach((row) => {
    const bits = met.get(row);
    for (const { rank, shapes, needed, barred } of rules) {
      if ((bits & (needed | barred)) === needed && shapes.every((fits) => fits(row)))
        return inquiry.award(row, rank);
    }
  });
}
