import type { Stage } from '../ranks';
import type { Inquiry } from './inquiry';

/** Awards the ranks that take what was typed as one text: an ID, a contact, a phone number or a whole name. */
export function matchTexts(inquiry: Inquiry, stage: Stage): void {
  const { index, typed } = inquiry;
  for (const { rule, rank } of stage) {
    if (!('texts' in rule) || !inquiry.mayRead(rule.field)) continue;
    const [texts, seeker] = [rule.texts(typed), inquiry.awarding(rank)];
    switch (rule.field) {
      case 'tradingName':
      case 'legalName':
        index.joinedNames.forEachNamed(rule.field, rule.part, texts, seeker);
        break;
      default:
        for (const text of texts) index.handles[rule.field].forEachRow(text, rule.part, seeker);
    }
  }
}
