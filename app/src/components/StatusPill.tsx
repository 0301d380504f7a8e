import { memo } from 'react';
import { classes } from '@/lib/classes';
import { type Tone, TONE_CLASSES } from '@/theme';
import { Box } from './plain';
import { Text } from './Text';

export const StatusPill = memo(function StatusPill({
  label,
  tone = 'neutral',
}: {
  label: string;
  tone?: Tone;
}) {
  const { wash, border, solid } = TONE_CLASSES[tone];
  return (
    <Box className="flex-row">
      <Box
        className={classes(
          'shrink flex-row items-center gap-1.5 rounded-full border px-2 py-0.5',
          wash,
          border,
        )}
      >
        <Box className={classes('h-1.5 w-1.5 rounded-full', solid)} />
        <Text variant="caption" weight="semibold" color={tone} numberOfLines={1} className="shrink">
          {label}
        </Text>
      </Box>
    </Box>
  );
});
