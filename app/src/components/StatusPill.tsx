import { View } from 'react-native';
import { classes } from '@/lib/classes';
import { type Tone, TONE_CLASSES } from '@/theme';
import { Text } from './Text';

export function StatusPill({ label, tone = 'neutral' }: { label: string; tone?: Tone }) {
  const { wash, border, solid } = TONE_CLASSES[tone];
  return (
    <View className="flex-row">
      <View
        className={classes(
          'shrink flex-row items-center gap-1.5 rounded-full border px-2 py-0.5',
          wash,
          border,
        )}
      >
        <View className={classes('h-1.5 w-1.5 rounded-full', solid)} />
        <Text variant="caption" weight="semibold" color={tone} numberOfLines={1} className="shrink">
          {label}
        </Text>
      </View>
    </View>
  );
}
