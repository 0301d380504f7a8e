import { type AuditEntry, formatMoney } from '@payments-admin/contract';
import { t } from 'i18next';
import type { TimelineStep } from '@/components/Timeline';
import { formatChanged } from './changes';
import { humanize } from './text';

type Look = Pick<TimelineStep, 'icon' | 'tone'>;

const GOOD: Look = { icon: 'checkmark', tone: 'success' };
const BAD: Look = { icon: 'close', tone: 'danger' };
const EDIT: Look = { icon: 'pencil', tone: 'neutral' };
const NEW: Look = { icon: 'add', tone: 'info' };
const SEEN: Look = { icon: 'eye-outline', tone: 'neutral' };
const KEY: Look = { icon: 'key-outline', tone: 'warning' };
const MAIL: Look = { icon: 'mail-outline', tone: 'info' };

const VERBS = {
  create: NEW,
  add: NEW,
  update: EDIT,
  edit: EDIT,
  delete: { icon: 'trash-outline', tone: 'danger' },
  publish: { icon: 'eye-outline', tone: 'success' },
  unpublish: { icon: 'eye-off-outline', tone: 'warning' },
  suspend: { icon: 'pause', tone: 'warning' },
  reinstate: { icon: 'play', tone: 'success' },
  close: BAD,
  approve: GOOD,
  reject: BAD,
  verify: GOOD,
  resolve: GOOD,
  pay: GOOD,
  complete: GOOD,
  adjust: { icon: 'swap-vertical', tone: 'info' },
  cancel: BAD,
  retry: { icon: 'refresh', tone: 'info' },
  dismiss: { icon: 'archive-outline', tone: 'neutral' },
  assign: { icon: 'person-outline', tone: 'neutral' },
  view: SEEN,
  enable: GOOD,
  disable: BAD,
  reset: KEY,
  platform_update: { icon: 'cloud-outline', tone: 'neutral' },
  platform_overruled: { icon: 'cloud-offline-outline', tone: 'warning' },
} satisfies Record<string, Look>;

/** Those that "<thing> <verb>" would word badly. */
const ACTIONS = {
  'auth.sign_in': { icon: 'log-in-outline', tone: 'neutral' },
  'auth.locked': { icon: 'lock-closed-outline', tone: 'danger' },
  'admin.unlock': { icon: 'lock-open-outline', tone: 'success' },
  'admin.end_sessions': { icon: 'log-out-outline', tone: 'warning' },
  'admin.permissions': KEY,
  'admin.password': KEY,
  'bank.view': SEEN,
  'case.acknowledge': SEEN,
  'command.give_up': { icon: 'cloud-offline-outline', tone: 'danger' },
  'export.create': { icon: 'share-outline', tone: 'info' },
  'mail.resend': MAIL,
  'payment_link.create': NEW,
  'subscription_email.create': MAIL,
} satisfies Record<string, Look>;

const isIn = <Table extends object>(table: Table, key: PropertyKey): key is keyof Table => key in table;

/** `merchant.publish` reads "Merchant published", or "Published" in the History of a merchant. */
export function headlineOf(action: string, inHistoryOf?: string): Look & { title: string } {
  if (isIn(ACTIONS, action)) return { ...ACTIONS[action], title: t(`audit.actions.${action}`) };
  const [thing = '', verb = ''] = action.split('.');
  if (!isIn(VERBS, verb)) return { ...EDIT, title: humanize(thing === inHistoryOf ? verb : action) };
  const done = t(`audit.verbs.${verb}`);
  return { ...VERBS[verb], title: thing === inHistoryOf ? done : `${humanize(thing)} ${done.toLowerCase()}` };
}

export const authorOf = ({ adminName }: AuditEntry): string => adminName ?? t('kit.history.operator');

const currencyOf = ({ details }: AuditEntry, usual: string): string =>
  typeof details?.currency === 'string' ? details.currency : usual;

export function amountOf(entry: AuditEntry, currency: string): string | undefined {
  const amountMinor = entry.details?.amountMinor;
  return typeof amountMinor === 'number' ? formatMoney(amountMinor, currencyOf(entry, currency)) : undefined;
}

/** Words one of an entry's values. `nameValue` knows better where an id has a name. */
export const wordsFor =
  (entry: AuditEntry, currency: string, nameValue?: (field: string, value: unknown) => string | undefined) =>
  (field: string, value: unknown): string =>
    nameValue?.(field, value) ?? formatChanged(field, value, currencyOf(entry, currency));

/** Each field with its before and after. */
export const changesOf = (
  { action, changes }: AuditEntry,
  words: ReturnType<typeof wordsFor>,
): [string, string][] =>
  Object.entries(changes ?? {}).map(([field, { before, after }]) => [
    field,
    t(action.endsWith('.platform_overruled') ? 'audit.overruled' : 'audit.changed', {
      before: words(field, before),
      after: words(field, after),
    }),
  ]);
