import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Button, EmptyState, SectionLabel } from '@/components';
import type { FilterProps } from './FacetChips';
import { countChosen, NO_FILTERS, wordingOf } from './filters';

/** Above the rows: how many match, and how many more would without the filters. */
export function Tally({ q, search: { list, total, hidden }, onChange }: FilterProps & { q: string }) {
  const { t } = useTranslation();
  if (!total || !list.data?.length) return null;
  const isPartial = list.data[0]?.match?.kind === 'partial';
  const clear = (
    <Button compact variant="text" label={t('search.filters.clear')} onPress={() => onChange(NO_FILTERS)} />
  );

  return (
    <View className="-mb-2 gap-3">
      {hidden && hidden.value > 0 && (
        <Banner
          tone={q ? 'info' : 'neutral'}
          icon="funnel-outline"
          message={t('search.hidden', wordingOf(hidden))}
          action={clear}
        />
      )}
      <SectionLabel role="status" aria-live="polite" className="pl-1">
        {list.isPlaceholderData
          ? t('search.searching')
          : t(isPartial ? 'search.partialTotal' : 'search.total', wordingOf(total))}
      </SectionLabel>
    </View>
  );
}

/** In place of the rows: whether the filters, the connection or the words are why there are none. */
export function NoMatches({ filters, search: { hidden, searchedOffline }, onChange }: FilterProps) {
  const { t } = useTranslation();
  const clear = countChosen(filters) > 0 && (
    <Button variant="tonal" label={t('search.filters.clear')} onPress={() => onChange(NO_FILTERS)} />
  );

  if (hidden?.value) {
    const hint = t('search.hidden', wordingOf(hidden));
    return <EmptyState icon="funnel-outline" title={t('search.noneFiltered')} hint={hint} action={clear} />;
  }
  const hint = t(searchedOffline ? 'search.noSavedMatchesHint' : 'search.noMatchesHint');
  return <EmptyState icon="search-outline" title={t('kit.noMatches')} hint={hint} action={clear} />;
}
