import type { Stage } from '../ranks';
import type { Inquiry } from './inquiry';

/** Awards the ranks that take what was typed as one text: an ID, a contact, a phone number or a whole name. */
export function matchTexts(inquiry: Inquiry, stage: Stage): void {
  const { index, typed, lowestRow } = inquiry;
  for (const { rule, rank } of stage) {
    if (!('texts' in rule) || !inquiry.mayRead(rule.field)) continue;
    const isWanted = (row: number): boolean => inquiry.isWanted(row, rank);
    const award = (row: number): void => inquiry.award(row, rank);
    switch (rule.field) {
      case 'tradingName':
      case 'legalName':
        index.joinedNames.forEachNamed(rule.field, rule.part, rule.texts(typed), lowestRow, isWanted, award);
        break;
      default:
        for (const text of rule.texts(typed))
          index.handles[rule.field].forEachRow(text, rule.part, lowestRow, isWanted, award);
    }
  }
}
