import { readDeclineCode } from '@payments-admin/contract';
import { t } from 'i18next';
import { humanize } from './text';

/** A code that the console does not know is spelt out if it is made of words, and otherwise quoted. */
export function declineWords(code: string): string {
  const reason = readDeclineCode(code);
  if (reason) return t(`payments.decline.reason.${reason}`);
  return /[a-z]{4}/i.test(code) ? humanize(code) : t('payments.decline.otherCode', { code });
}
