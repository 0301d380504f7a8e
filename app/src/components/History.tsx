import type { AuditEntry } from '@payments-admin/contract';
import { t } from 'i18next';
import { useHistory } from '@/hooks/useHistory';
import { amountOf, authorOf, changesOf, headlineOf, wordsFor } from '@/lib/audit-words';
import { fieldLabel } from '@/lib/changes';
import { formatDateTime } from '@/lib/dates';
import { dotted } from '@/lib/text';
import { useSignedIn } from '@/stores/session';
import { Card } from './Card';
import { QueryView } from './QueryView';
import { ShowMore } from './ShowMore';
import { RowsSkeleton } from './Skeleton';
import { Text } from './Text';
import { Timeline, type TimelineStep } from './Timeline';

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
    const lines = changesOf(entry, wordsFor(entry, info.currency, formatValue)).map(
      ([field, change]) => `${fieldLabel(field)}: ${change}`,
    );
    if (entry.reason) lines.unshift(`“${entry.reason}”`);

    return {
      key: entry.id,
      ...headlineOf(entry.action, targetType),
      value: amountOf(entry, info.currency),
      meta: dotted(authorOf(entry), formatDateTime(entry.at)),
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
