import type { AuditEntry } from '@payments-admin/contract';
import { useTranslation } from 'react-i18next';
import { Fact, Hero, Labelled, QueryView, RowGroup, Screen, ScrollBody } from '@/components';
import { useAuditEntry } from '@/hooks/useAudit';
import { type NameValue, useValueNames } from '@/hooks/useValueNames';
import { amountOf, authorOf, changesOf, headlineOf, wordsFor } from '@/lib/audit-words';
import { fieldLabel } from '@/lib/changes';
import { formatDateTime } from '@/lib/dates';
import { pathOfRecord } from '@/lib/record-paths';
import { humanize } from '@/lib/text';
import { useLinks } from '@/navigation/useLinks';
import { useSignedIn } from '@/stores/session';
import { Passage } from '../records/parts';

export const targetOf = ({ targetType, targetId, targetName }: AuditEntry): string =>
  targetName ?? (targetType === 'export' ? humanize(targetId) : targetId);

const Fields = ({ label, fields }: { label: string; fields: [field: string, words: string][] }) =>
  fields.length > 0 && (
    <Labelled label={label}>
      <RowGroup>
        {fields.map(([field, words]) => (
          <Fact key={field} label={fieldLabel(field)} value={words} />
        ))}
      </RowGroup>
    </Labelled>
  );

function EntryFacts({ entry, nameValue }: { entry: AuditEntry; nameValue?: NameValue }) {
  const { t } = useTranslation();
  const { currency } = useSignedIn().info;
  const openTarget = useLinks().linkTo(pathOfRecord(entry.targetType, entry.targetId));
  const words = wordsFor(entry, currency, nameValue);
  const inWords = (values: unknown): [string, string][] =>
    Object.entries(values ?? {}).map(([field, value]) => [field, words(field, value)]);
  const { filters, ...details } = entry.details ?? {};

  return (
    <>
      <Hero
        label={formatDateTime(entry.at)}
        title={headlineOf(entry.action).title}
        caption={amountOf(entry, currency)}
      />
      <RowGroup>
        <Fact label={t('audit.by')} value={authorOf(entry)} />
        <Fact
          label={humanize(entry.targetType)}
          value={targetOf(entry)}
          onPress={entry.targetName ? openTarget : undefined}
        />
        <Fact copyable label={t('audit.id')} value={String(entry.id)} />
      </RowGroup>
      <Passage label={t('kit.reason')} text={entry.reason} />
      <Fields label={t('audit.changes')} fields={changesOf(entry, words)} />
      <Fields label={t('audit.filters')} fields={inWords(filters)} />
      <Fields label={t('audit.details')} fields={inWords(details)} />
    </>
  );
}

// Apart, since only those who may see merchants may read the names of plans.
const MerchantEntryFacts = ({ entry }: { entry: AuditEntry }) => (
  <EntryFacts entry={entry} nameValue={useValueNames()} />
);

export function AuditPane({ id }: { id: string }) {
  const { t } = useTranslation();
  const query = useAuditEntry(id);
  return (
    <Screen title={t('audit.entry')}>
      <ScrollBody>
        <QueryView query={query}>
          {(entry) =>
            entry.targetType === 'merchant' ? (
              <MerchantEntryFacts entry={entry} />
            ) : (
              <EntryFacts entry={entry} />
            )
          }
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}
