import type { SimilarMerchant } from '@payments-admin/contract';
import { t } from 'i18next';
import { View } from 'react-native';
import { Chip, ChipRow, useLeaveSheet } from '@/components';

export const warningAbout = (similar: SimilarMerchant[]): string | undefined =>
  similar
    .map(({ tradingName: name, shares }) => {
      const others = shares.map((detail) => t(`search.similar.${detail}`));
      const last = others.pop();
      const details = others.length > 0 ? t('search.similar.and', { others: others.join(', '), last }) : last;
      return t('search.similar.has', { name, details });
    })
    .join('\n') || undefined;

export function SimilarChips({ similar, onOpen }: { similar: SimilarMerchant[]; onOpen(id: string): void }) {
  const leaveSheet = useLeaveSheet();
  return (
    <View className="-mx-4 -my-1.5">
      <ChipRow>
        {similar.map(({ id, tradingName: name }) => (
          <Chip
            key={id}
            icon="storefront-outline"
            label={t('search.similar.open', { name })}
            onPress={() => leaveSheet(() => onOpen(id))}
          />
        ))}
      </ChipRow>
    </View>
  );
}
