import type { ReactNode } from 'react';
import { View } from 'react-native';
import { OfflineNote } from './Button';
import { useBottomInset } from './Screen';

/** A record's main actions, pinned under its body. Give each button `className="flex-1"`. */
export function ActionBar({ children }: { children: ReactNode }) {
  return (
    <View
      className="gap-2 border-t border-outline bg-card px-4 pt-3"
      style={{ paddingBottom: Math.max(useBottomInset(), 12) }}
    >
      <OfflineNote />
      <View className="w-full max-w-[728px] flex-row gap-3 self-center">{children}</View>
    </View>
  );
}
