import { View } from 'react-native';
import { useScheme } from '@/theme';
import { controlBox } from '../Input';
import type { DateInputProps } from './DateInput';

export function DateInput({ label, value, onChange, min, max, isInvalid }: DateInputProps) {
  return (
    <View className={controlBox({ isInvalid })}>
      <input
        type="date"
        aria-label={label}
        aria-invalid={isInvalid}
        value={value ?? ''}
        min={min}
        max={max ?? '2999-12-31'}
        onChange={({ target }) => onChange(target.value || null)}
        className="h-12 min-w-0 flex-1 rounded-2xl bg-transparent px-4 font-medium text-[15px] text-ink"
        style={{ colorScheme: useScheme() }}
      />
    </View>
  );
}
