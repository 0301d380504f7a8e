import { RANKS } from '../ranks';
import { trimFillers } from '../words/forms';
import type { Inquiry, WordsMissing } from './inquiry';

/** Offers Era for "the era", after Physiotherapy and whatever else has those words by chance. */
export function matchBareName(inquiry: Inquiry): WordsMissing {
  const { index, typed, ranks } = inquiry;
  const bare = trimFillers(typed.words);
  const fillers = [...new Set(typed.words)].filter((word) => !bare.includes(word));
  if (fillers.length > 0)
    index.joinedNames.forEachNamed('tradingName', 'whole', [bare.join('')], inquiry.awarding(RANKS.length));
  return (row) => (ranks.get(row) === RANKS.length ? fillers : []);
}
