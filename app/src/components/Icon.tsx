import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import { memo } from 'react';
import { classes } from '@/lib/classes';
import { type ColorName, type Tone, TONE_CLASSES, useColors } from '@/theme';
import { Box, PlainText } from './plain';

export type IconName = keyof typeof glyphs;

export function outlined(name: IconName): IconName {
  const twin = `${name}-outline`;
  return twin in glyphs ? (twin as IconName) : name;
}

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/**
 * Decoration: whatever holds it carries the label. The library's own component would ask, for every icon, whether
 * the font has loaded.
 */
export const Icon = ({ name, size = 20, color = 'muted' }: IconProps) => (
  <PlainText
    aria-hidden
    allowFontScaling={false}
    className="font-icons web:select-none"
    style={{ fontSize: size, color: useColors()[color] }}
  >
    {String.fromCodePoint(glyphs[name])}
  </PlainText>
);

const TILES = {
  tiny: { box: 'h-6 w-6 rounded-full', icon: 14 },
  small: { box: 'h-8 w-8 rounded-full', icon: 16 },
  medium: { box: 'h-10 w-10 rounded-xl', icon: 20 },
  large: { box: 'h-20 w-20 rounded-3xl', icon: 34 },
};

export const IconTile = memo(function IconTile({
  name,
  tone = 'info',
  size = 'medium',
}: {
  name: IconName;
  tone?: Tone;
  size?: keyof typeof TILES;
}) {
  return (
    <Box className={classes('items-center justify-center', TILES[size].box, TONE_CLASSES[tone].wash)}>
      <Icon name={name} size={TILES[size].icon} color={tone} />
    </Box>
  );
});
