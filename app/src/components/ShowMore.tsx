import { useTranslation } from 'react-i18next';
import type { PagedRead } from '@/hooks/usePagedList';
import { Button } from './Button';

/** Ends a paged list that scrolls with the rest of its screen. */
export function ShowMore({ list }: { list: PagedRead<unknown> }) {
  const { t } = useTranslation();
  if (!list.hasMore) return null;
  return (
    <Button variant="text" label={t('kit.showMore')} busy={list.isLoadingMore} onPress={list.loadMore} />
  );
}
