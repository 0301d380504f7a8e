import { foldHandle } from '../query';
import { RANKS, type TextRule } from '../ranks';
import type { SearchMatch } from '../results';
import { contactsOf, type Name, NAMES, type Searchable } from '../searchable';
import { type Likeness, LIKENESSES } from '../vocabulary';
import { wordsOf } from '../words/folding';
import { isFiller } from '../words/forms';
import type { Inquiry } from './inquiry';
import type { Position } from './take-page';

/** The index holds no text as it was written, so a match is worded once its merchant has been read. */
export type Explanation = (merchant: Searchable) => SearchMatch;
type Reason = (merchant: Searchable) => Pick<SearchMatch, 'field' | 'text'>;

function wordsMatched(inquiry: Inquiry, row: number, field: Name, likenesses: readonly Likeness[]): string[] {
  const { index, typed } = inquiry;
  return index.names[field].keys
    .get(row)
    .filter((id) =>
      typed.words.some((word) => likenesses.some((likeness) => inquiry.alike(word, likeness).includes(id))),
    )
    .map((id) => index.vocabulary.wordOf(id));
}

function byName(inquiry: Inquiry, row: number, field: Name, likenesses: readonly Likeness[]): Reason {
  if (field !== 'team') return () => ({ field });
  const matched = wordsMatched(inquiry, row, field, likenesses);
  return ({ team }) => {
    const members = (team ?? []).map(({ name }) => ({
      name,
      count: wordsOf(name).filter((word) => matched.includes(word)).length,
    }));
    return { field: 'teamMemberName', text: members.sort((a, b) => b.count - a.count)[0]?.name };
  };
}

function byContact({ typed }: Inquiry, { part, texts }: TextRule): Reason {
  const sought = texts(typed);
  const fits = (contact: string): boolean =>
    sought.some((text) => {
      if (part === 'whole') return contact === text;
      return part === 'start' ? contact.startsWith(text) : contact.includes(text);
    });
  const fitsOrDomainFits = (contact: string): boolean =>
    fits(contact) || fits(contact.slice(contact.indexOf('@') + 1));
  return (merchant) =>
    contactsOf(merchant).find(({ text }) => fitsOrDomainFits(foldHandle(text))) ?? {
      field: 'email',
      text: merchant.email,
    };
}

function reasonFor(inquiry: Inquiry, { rank, row }: Position): Reason {
  const rule = RANKS[rank];
  if (!rule) {
    const isTelling = (field: Name): boolean =>
      inquiry.mayRead(field) && !wordsMatched(inquiry, row, field, LIKENESSES).every(isFiller);
    return byName(inquiry, row, NAMES.find(isTelling) ?? 'tradingName', LIKENESSES);
  }
  if ('words' in rule) return byName(inquiry, row, rule.field, rule.words);
  const { field } = rule;
  if (field === 'contact') return byContact(inquiry, rule);
  return (merchant) =>
    field === 'id' || field === 'phone' ? { field, text: merchant[field] ?? '' } : { field };
}

/** A folded word as it stands in the search box. */
const asTyped = (q: string, word: string): string =>
  q.split(/[\s,;]+/).find((piece) => wordsOf(piece).join(' ') === word) ?? word;

export function explain(inquiry: Inquiry, position: Position, missingWords: string[] = []): Explanation {
  const reason = reasonFor(inquiry, position);
  const missing = missingWords.map((word) => asTyped(inquiry.typed.q, word));
  const kind = RANKS[position.rank]?.kind ?? 'typo';
  return (merchant) => ({
    ...reason(merchant),
    ...(missing.length > 0 ? { kind: 'partial', missing } : { kind }),
  });
}
