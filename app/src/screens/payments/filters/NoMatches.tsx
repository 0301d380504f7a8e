import mapValues from 'lodash/mapValues';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '@/components';
import type { FilterProps } from './filters';

interface NoMatchesProps extends FilterProps {
  hint: string;
  /** For a list that is empty with no filter on. */
  unfiltered: ReactNode;
}

export function NoMatches({ filters, onChange, hint, unfiltered }: NoMatchesProps) {
  const { t } = useTranslation();
  const values = Object.values(filters).flat();
  if (values.every((value) => value === undefined)) return unfiltered;
  return (
    <EmptyState
      icon="search-outline"
      title={t('kit.noMatches')}
      hint={hint}
      action={
        <Button
          variant="tonal"
          label={t('payments.filters.clear')}
          onPress={() => onChange(mapValues(filters, () => undefined))}
        />
      }
    />
  );
}
