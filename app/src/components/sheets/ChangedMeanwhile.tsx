import isEqual from 'lodash/isEqual';
import uniq from 'lodash/uniq';
import { useTranslation } from 'react-i18next';
import { useHistory } from '@/hooks/useHistory';
import type { HistoryTarget } from '@/hooks/useSeen';
import { authorOf } from '@/lib/audit-words';
import { fieldLabel, formatChanged } from '@/lib/changes';
import { useSignedIn } from '@/stores/session';
import { Banner } from '../Banner';

// An id changes with the name beside it, and a counter says nothing.
const isTold = (field: string, value: unknown): boolean =>
  !/Ids?$/.test(field) && !(/^(version|revision)$/.test(field) && typeof value === 'number');

function fieldsOf(record: object | null): Record<string, unknown> {
  const { params, ...fields }: { params?: object } = record ?? {};
  return { ...fields, ...params };
}

interface ChangedMeanwhileProps extends HistoryTarget {
  before: object | null;
  after: object | null;
}

/** Says what changed in a record while its sheet was open, and who changed it. */
export function ChangedMeanwhile({ targetType, targetId, ...records }: ChangedMeanwhileProps) {
  const { t } = useTranslation();
  const { info } = useSignedIn();
  const history = useHistory(targetType, targetId);
  const [before, after] = [fieldsOf(records.before), fieldsOf(records.after)];
  const changed = Object.keys(after).filter((field) => !isEqual(before[field], after[field]));

  // Every change by staff is in History, so one that is not there is the platform's.
  const authors = changed.flatMap((field) => {
    const entry = history.data?.find(({ changes }) => changes?.[field]);
    if (!entry || !isEqual(entry.changes?.[field]?.after, after[field])) return [];
    return entry.adminId ? authorOf(entry) : authorOf(entry).toLowerCase();
  });
  const who =
    uniq(authors).join(', ') ||
    (history.data && !history.error && !history.isFetching && t('kit.overtaken.platform'));

  const lines = changed
    .filter((field) => isTold(field, after[field]))
    .map((field) =>
      t('kit.history.changed', {
        field: fieldLabel(field),
        before: formatChanged(field, before[field], info.currency),
        after: formatChanged(field, after[field], info.currency),
      }),
    );
  return (
    <Banner
      tone="warning"
      title={who ? t('kit.overtaken.by', { who }) : t('kit.overtaken.unknown')}
      message={lines.join('\n')}
    />
  );
}
