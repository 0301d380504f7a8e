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
type Reason = Pick<SearchMatch, 'field' | 'text'>;

function wordsMatched(inquiry: Inquiry, row: number, field: Name, likenesses: readonly Likeness[]): string[] {
  const { index, typed } = inquiry;
  return index.names[field].keys
    .get(row)
    .filter((id) =>
      typed.words.some((word) => likenesses.some((likeness) => inquiry.alike(word, likeness).includes(id))),
    )
    .map((id) => index.vocabulary.wordOf(id));
}

function byTeamMember(matched: string[], { team }: Searchable): Reason {
  const members = (team ?? []).map(({ name }) => ({
    name,
    count: wordsOf(name).filter((word) => matched.includes(word)).length,
  }));
  return { field: 'teamMemberName', text: members.sort((a, b) => b.count - a.count)[0]?.name };
}

function byContact(sought: string[], part: TextRule['part'], merchant: Searchable): Reason {
  const fits = (contact: string): boolean =>
    sought.some((text) => {
      if (part === 'whole') return contact === text;
      return part === 'start' ? contact.startsWith(text) : contact.includes(text);
    });
  const fitsOrDomainFits = (contact: string): boolean =>
    fits(contact) || fits(contact.slice(contact.indexOf('@') + 1));
  const contact = contactsOf(merchant).find(({ text }) => fitsOrDomainFits(foldHandle(text)));
  return contact ?? { field: 'email', text: merchant.email };
}

/** A partial match has no rule, and is put down to the first name that has one of its telling words. */
function standInRule(inquiry: Inquiry, row: number): { field: Name; words: readonly Likeness[] } {
  const isTelling = (field: Name): boolean =>
    inquiry.mayRead(field) && !wordsMatched(inquiry, row, field, LIKENESSES).every(isFiller);
  return { field: NAMES.find(isTelling) ?? 'tradingName', words: LIKENESSES };
}

function reasonFor(inquiry: Inquiry, { rank, row }: Position, merchant: Searchable): Reason {
  const rule = RANKS[rank] ?? standInRule(inquiry, row);
  switch (rule.field) {
    case 'team':
      return byTeamMember(wordsMatched(inquiry, row, 'team', rule.words), merchant);
    case 'contact':
      return byContact(rule.texts(inquiry.typed), rule.part, merchant);
    case 'id':
    case 'phone':
      return { field: rule.field, text: merchant[rule.field] ?? '' };
    default:
      return { field: rule.field };
  }
}

/** A folded word as it stands in the search box. */
const asTyped = (q: string, word: string): string =>
  q.split(/[\s,;]+/).find((piece) => wordsOf(piece).join(' ') === word) ?? word;

export const explain =
  (inquiry: Inquiry, position: Position, missingWords: string[] = []): Explanation =>
  (merchant) => {
    const reason = reasonFor(inquiry, position, merchant);
    if (missingWords.length === 0) return { ...reason, kind: RANKS[position.rank]?.kind ?? 'typo' };
    return {
      ...reason,
      kind: 'partial',
      missing: missingWords.map((word) => asTyped(inquiry.typed.q, word)),
    };
  };
