import { View } from 'react-native';
import { SHADOWS } from '@/theme';
import { Button } from './Button';
import { useBottomInset } from './Screen';

/** Floats over the end of a list, which leaves room for it. */
export function AddButton({ label, onPress }: { label: string; onPress(): void }) {
  return (
    <View
      className="absolute right-4 rounded-2xl"
      style={[SHADOWS.raised, { bottom: useBottomInset() + 16 }]}
    >
      <Button writes icon="add" label={label} onPress={onPress} className="h-14" />
    </View>
  );
}
