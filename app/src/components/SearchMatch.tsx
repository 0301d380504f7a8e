import { formatPhone, highlightRanges, type SearchMatch, type TypedSearch } from '@payments-admin/contract';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as NativeText } from 'react-native';
import type { SearchResults } from '@/hooks/useMerchantSearch';
import { formatCount } from '@/lib/numbers';
import { Banner } from './Banner';
import { StatusPill } from './StatusPill';
import { Text } from './Text';

/** Marks what a search matched. It goes inside a `Text`, and takes its size and weight from there. */
export function Highlighted({ text, typed }: { text: string; typed: TypedSearch | undefined }) {
  const ranges = typed ? highlightRanges(text, typed) : [];
  return (
    <>
      {ranges.map(({ start, end }, index) => (
        <Fragment key={start}>
          {text.slice(ranges[index - 1]?.end ?? 0, start)}
          <NativeText testID="highlight" className="rounded-sm bg-info-wash text-info">
            {text.slice(start, end)}
          </NativeText>
        </Fragment>
      ))}
      {text.slice(ranges.at(-1)?.end)}
    </>
  );
}

interface MatchReasonProps {
  match: SearchMatch | undefined;
  typed: TypedSearch | undefined;
}

/** Says why a merchant was found, where its names alone do not show it. */
export function MatchReason({ match, typed }: MatchReasonProps) {
  const { t } = useTranslation();
  if (!match) return null;
  const { field, kind, text = '', missing } = match;
  return (
    <>
      {field !== 'tradingName' && field !== 'legalName' && (
        <Text variant="meta" color="ink">
          {t(`search.matchedBy.${field}`)}
          {': '}
          <Highlighted text={field === 'phone' ? formatPhone(text) : text} typed={typed} />
        </Text>
      )}
      {kind === 'typo' && <StatusPill label={t('search.closeMatch')} />}
      {missing && (
        <Text variant="meta" color="warning">
          {t('search.without', { words: missing.map((word) => t('search.quoted', { word })).join(', ') })}
        </Text>
      )}
    </>
  );
}

/** Says what a search could not look at, if anything. */
export function SearchLimitNote({ searchedOffline: count, indexing }: SearchResults<unknown>) {
  const { t } = useTranslation();
  if (count !== undefined) {
    const message = t('search.savedOnly', { count, amount: formatCount(count) });
    return <Banner tone="neutral" icon="phone-portrait-outline" message={message} />;
  }
  if (!indexing) return null;
  const title = t('search.indexing', {
    done: formatCount(indexing.done),
    total: formatCount(indexing.total),
  });
  return <Banner icon="hourglass-outline" title={title} message={t('search.indexingHint')} />;
}
