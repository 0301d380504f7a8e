import sumBy from 'lodash/sumBy';
import { memo } from 'react';
import { classes } from '@/lib/classes';
import { type Tone, TONE_CLASSES } from '@/theme';
import { Box } from './plain';
import { Text } from './Text';

// Red is left out: it would read as a warning.
const TINTS: Tone[] = ['info', 'success', 'warning'];

const monogram = (name: string): string =>
  name
    .split(/\s+/)
    .flatMap((word) => /[\p{L}\p{N}]/u.exec(word)?.[0] ?? [])
    .slice(0, 2)
    .join('')
    .toUpperCase();

export const Avatar = memo(function Avatar({ name, size = 44 }: { name: string; size?: number }) {
  const tone = TINTS[sumBy([...name], (letter) => letter.charCodeAt(0)) % TINTS.length] ?? 'info';
  return (
    <Box
      aria-hidden
      className={classes('items-center justify-center rounded-full', TONE_CLASSES[tone].wash)}
      style={{ width: size, height: size }}
    >
      <Text variant={size < 40 ? 'caption' : 'label'} weight="bold" color={tone} allowFontScaling={false}>
        {monogram(name)}
      </Text>
    </Box>
  );
});
