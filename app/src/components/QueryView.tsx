import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isRefusal, messageOf } from '@/api/refusal';
import { useOnline } from '@/hooks/useOnline';
import type { ReadState } from '@/hooks/usePagedList';
import { formatAsOf } from '@/lib/dates';
import { Banner } from './Banner';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { BlocksSkeleton } from './Skeleton';

/** What can be shown of a read: nothing cached outlives the server's word that it is gone or forbidden. */
export const shownData = <Data,>({ data, error }: ReadState<Data>): Data | undefined =>
  isRefusal(error, 'no_access', 'not_found') ? undefined : data;

export function useIsStale({ data, error, isPlaceholderData }: ReadState<unknown>): boolean {
  const isOnline = useOnline();
  return data !== undefined && !isPlaceholderData && (!isOnline || error !== null);
}

/** The "as of" banner. It draws nothing while the data is fresh. */
export function StaleBanner({ query, queuesWrites }: { query: ReadState<unknown>; queuesWrites?: boolean }) {
  const { t } = useTranslation();
  const isOnline = useOnline();
  if (!useIsStale(query)) return null;

  const time = formatAsOf(query.dataUpdatedAt);
  if (!isOnline)
    return (
      <Banner
        tone="warning"
        icon="cloud-offline"
        message={t(queuesWrites ? 'kit.offlineQueuingAsOf' : 'kit.offlineAsOf', { time })}
      />
    );
  return (
    <Banner
      tone="warning"
      message={t('kit.staleAsOf', { time })}
      action={
        <Button
          compact
          variant="outlined"
          label={t('kit.retry')}
          busy={query.isFetching}
          onPress={query.refetch}
        />
      }
    />
  );
}

function LoadFailure({ query }: { query: ReadState<unknown> }) {
  const { t } = useTranslation();
  const { error } = query;
  if (isRefusal(error, 'no_access'))
    return <EmptyState icon="lock-closed-outline" title={t('kit.noAccess')} hint={t('kit.noAccessHint')} />;
  if (isRefusal(error, 'not_found'))
    return <EmptyState icon="help-outline" tone="neutral" title={t('kit.notFound')} hint={error.message} />;
  return (
    <EmptyState
      icon={isRefusal(error, 'unreachable') ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone="warning"
      title={t('kit.loadFailed')}
      hint={messageOf(error)}
      action={
        <Button
          variant="tonal"
          icon="refresh"
          label={t('kit.retry')}
          busy={query.isFetching}
          onPress={query.refetch}
        />
      }
    />
  );
}

interface QueryViewProps<Data> {
  query: ReadState<Data>;
  skeleton?: ReactNode;
  /** Shown in place of the children when the data is an empty array. */
  empty?: ReactNode;
  /** Leaves the "as of" banner to another read on the same screen. */
  quiet?: boolean;
  children(data: Data): ReactNode;
}

/** Draws a read as loading, failed, empty, stale or fresh, so that no screen passes one off as another. */
export function QueryView<Data>({
  query,
  skeleton = <BlocksSkeleton />,
  empty,
  quiet,
  children,
}: QueryViewProps<Data>) {
  const data = shownData(query);
  if (data === undefined) return query.error ? <LoadFailure query={query} /> : skeleton;

  const isEmpty = empty !== undefined && Array.isArray(data) && data.length === 0;
  if (isEmpty && query.isPlaceholderData) return skeleton;
  return (
    <>
      {!quiet && <StaleBanner query={query} />}
      {isEmpty ? empty : children(data)}
    </>
  );
}
