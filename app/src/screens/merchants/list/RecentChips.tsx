import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Chip, ChipRow, Labelled } from '@/components';
import type { Recents } from '@/hooks/useRecents';

const Shelf = ({ label, action, children }: { label: string; action: ReactNode; children: ReactNode }) => (
  <Labelled label={label} action={action}>
    <View role="group" aria-label={label} className="-mx-4 -mb-2 -mt-1.5">
      <ChipRow>{children}</ChipRow>
    </View>
  </Labelled>
);

interface RecentChipsProps {
  recents: Recents;
  onOpen(id: string): void;
  onSearch(q: string): void;
}

export function RecentChips({ recents: { merchants, searches, clear }, onOpen, onSearch }: RecentChipsProps) {
  const { t } = useTranslation();
  const clearButton = <Button compact variant="text" label={t('search.recent.clear')} onPress={clear} />;
  return (
    <>
      {merchants.length > 0 && (
        <Shelf label={t('search.recent.merchants')} action={clearButton}>
          {merchants.map(({ id, name }) => (
            <Chip key={id} icon="storefront-outline" label={name} onPress={() => onOpen(id)} />
          ))}
        </Shelf>
      )}
      {searches.length > 0 && (
        <Shelf label={t('search.recent.searches')} action={merchants.length === 0 && clearButton}>
          {searches.map((q) => (
            <Chip key={q} icon="time-outline" label={q} onPress={() => onSearch(q)} />
          ))}
        </Shelf>
      )}
    </>
  );
}
