import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import { classes } from '@/lib/classes';
import { type ColorName, type Tone, TONE_CLASSES, useColors } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

export function outlined(name: IconName): IconName {
  const twin = `${name}-outline`;
  return twin in Ionicons.glyphMap ? (twin as IconName) : name;
}

/** Decoration: whatever holds it carries the label. */
export function Icon({
  name,
  size = 20,
  color = 'muted',
}: {
  name: IconName;
  size?: number;
  color?: ColorName;
}) {
  return <Ionicons name={name} size={size} color={useColors()[color]} aria-hidden />;
}

const TILES = {
  tiny: { box: 'h-6 w-6 rounded-full', icon: 14 },
  small: { box: 'h-8 w-8 rounded-full', icon: 16 },
  medium: { box: 'h-10 w-10 rounded-xl', icon: 20 },
  large: { box: 'h-20 w-20 rounded-3xl', icon: 34 },
};

export function IconTile({
  name,
  tone = 'info',
  size = 'medium',
}: {
  name: IconName;
  tone?: Tone;
  size?: keyof typeof TILES;
}) {
  return (
    <View className={classes('items-center justify-center', TILES[size].box, TONE_CLASSES[tone].wash)}>
      <Icon name={name} size={TILES[size].icon} color={tone} />
    </View>
  );
}
