import { type AuditEntry, formatMoney } from '@payments-admin/contract';
import { t } from 'i18next';
import { useHistory } from '@/hooks/useHistory';
import { fieldLabel, formatChanged } from '@/lib/changes';
import { formatDateTime } from '@/lib/dates';
import { dotted, humanize } from '@/lib/text';
import { useSignedIn } from '@/stores/session';
import { Card } from './Card';
import { QueryView } from './QueryView';
import { ShowMore } from './ShowMore';
import { RowsSkeleton } from './Skeleton';
import { Text } from './Text';
import { Timeline, type TimelineStep } from './Timeline';

type Look = Pick<TimelineStep, 'icon' | 'tone'>;

const GOOD: Look = { icon: 'checkmark', tone: 'success' };
const BAD: Look = { icon: 'close', tone: 'danger' };
const EDIT: Look = { icon: 'pencil', tone: 'neutral' };

const VERBS = {
  create: { icon: 'add', tone: 'info' },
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
} satisfies Record<string, Look>;

const isKnownVerb = (verb: string): verb is keyof typeof VERBS => verb in VERBS;

/** `merchant.publish` reads "Published" on the merchant, and `refund.create` "Refund created" on a payment. */
function headline({ action, targetType }: AuditEntry): Look & { title: string } {
  const [thing = '', verb = ''] = action.split('.');
  if (!isKnownVerb(verb)) return { ...EDIT, title: humanize(thing === targetType ? verb : action) };
  const done = t(`kit.history.verbs.${verb}`);
  return { ...VERBS[verb], title: thing === targetType ? done : `${humanize(thing)} ${done.toLowerCase()}` };
}

interface HistoryProps {
  targetType: string;
  targetId: string;
  /** Keeps it on the device for offline use. Never for compliance records. */
  persist?: boolean;
  /** Overrides parts of an entry, for actions with wording of their own. */
  describe?(entry: AuditEntry): Partial<TimelineStep> | undefined;
  /** Overrides how a changed value reads, as for an id that has a name. */
  formatValue?(field: string, value: unknown): string | undefined;
}

/** A record's audit entries, newest first. It goes inside a `ScrollBody`. */
export function History({ targetType, targetId, persist, describe, formatValue }: HistoryProps) {
  const history = useHistory(targetType, targetId, persist);
  const { info } = useSignedIn();

  const toStep = (entry: AuditEntry): TimelineStep => {
    const { amountMinor, currency: ownCurrency } = entry.details ?? {};
    const currency = typeof ownCurrency === 'string' ? ownCurrency : info.currency;
    const show = (field: string, value: unknown): string =>
      formatValue?.(field, value) ?? formatChanged(field, value, currency);
    const lines = Object.entries(entry.changes ?? {}).map(([field, { before, after }]) =>
      t('kit.history.changed', {
        field: fieldLabel(field),
        before: show(field, before),
        after: show(field, after),
      }),
    );
    if (entry.reason) lines.unshift(`“${entry.reason}”`);

    return {
      key: entry.id,
      ...headline(entry),
      value: typeof amountMinor === 'number' ? formatMoney(amountMinor, currency) : undefined,
      meta: dotted(entry.adminName ?? t('kit.history.operator'), formatDateTime(entry.at)),
      detail:
        lines.length > 0 &&
        lines.map((line) => (
          <Text key={line} variant="meta" color="neutral">
            {line}
          </Text>
        )),
      ...describe?.(entry),
    };
  };

  return (
    <QueryView
      quiet
      query={history}
      skeleton={<RowsSkeleton count={2} />}
      empty={
        <Card className="gap-1">
          <Text variant="label">{t('kit.history.empty')}</Text>
          <Text variant="meta">{t('kit.history.emptyHint')}</Text>
        </Card>
      }
    >
      {(entries) => (
        <Card className="gap-3">
          <Timeline steps={entries.map(toStep)} />
          <ShowMore list={history} />
        </Card>
      )}
    </QueryView>
  );
}
