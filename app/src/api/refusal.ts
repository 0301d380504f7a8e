import { REFUSAL_STATUS, RefusalBody, type RefusalCode } from '@payments-admin/contract';
import type { AxiosError } from 'axios';
import { t } from 'i18next';
import { humanize } from '@/lib/text';

/** `unreachable` means that no answer came, so a write may or may not have happened. */
type Code = RefusalCode | 'unreachable';

/** Every way that a call to the server fails. The message is fit to show. */
export class Refusal extends Error {
  constructor(
    readonly code: Code,
    message: string,
    readonly fields: Record<string, string> = {},
  ) {
    super(message);
  }
}

export const isRefusal = (error: unknown, ...codes: Code[]): error is Refusal =>
  error instanceof Refusal && (codes.length === 0 || codes.includes(error.code));

export const messageOf = (error: unknown): string => (isRefusal(error) ? error.message : t('kit.unexpected'));

/** The server starts a message with the field as programs know it: `lastDay` becomes "Last day". */
const withFieldInWords = (message: string): string => message.replace(/^[a-z]\w*(?=: )/, humanize);

/** A fault of the server's comes with the ID under which its log has the cause. */
const wordsOf = ({ code, message, requestId }: RefusalBody): string =>
  REFUSAL_STATUS[code] >= 500 && requestId
    ? t('kit.withRequestId', { message, requestId })
    : withFieldInWords(message);

export function toRefusal({ response }: AxiosError): Refusal {
  const { data: body } = RefusalBody.safeParse(response?.data);
  if (body) return new Refusal(body.code, wordsOf(body), body.fields);
  if (response?.status === 401) return new Refusal('session_expired', t('signIn.expired'));
  if (response && response.status < 500) return new Refusal('bad_request', t('kit.unexpected'));
  // Silence, or a proxy's page about the server behind it.
  return new Refusal('unreachable', t('kit.unreachable'));
}
