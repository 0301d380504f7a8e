import type { ReactNode } from 'react';
import { View } from 'react-native';
import { classes } from '@/lib/classes';
import type { Tone } from '@/theme';
import { type IconName, IconTile } from './Icon';
import { Box } from './plain';
import { Text } from './Text';

export interface TimelineStep {
  key: string | number;
  icon: IconName;
  tone?: Tone;
  title: string;
  /** Opposite the title: usually an amount. */
  value?: string;
  /** When, and by whom. */
  meta: string;
  /** Text, or a node for several lines. */
  detail?: ReactNode;
}

export const Timeline = ({ steps }: { steps: TimelineStep[] }) => (
  <View role="list">
    {steps.map(({ key, icon, tone, title, value, meta, detail }, index) => {
      const isLast = index === steps.length - 1;
      return (
        <View key={key} role="listitem" className="flex-row gap-3">
          <Box className="items-center">
            <IconTile name={icon} tone={tone} size="small" />
            {!isLast && <Box className="my-1 w-0.5 flex-1 rounded-full bg-outline" />}
          </Box>
          <Box className={classes('flex-1 gap-0.5', !isLast && 'pb-5')}>
            <Box className="flex-row flex-wrap gap-x-2">
              <Text variant="label" className="min-w-20 flex-1">
                {title}
              </Text>
              {value ? (
                <Text variant="label" tabular>
                  {value}
                </Text>
              ) : null}
            </Box>
            <Text variant="caption">{meta}</Text>
            {detail ? (
              <Box className="gap-1 pt-1">
                {typeof detail === 'string' ? (
                  <Text variant="meta" color="neutral">
                    {detail}
                  </Text>
                ) : (
                  detail
                )}
              </Box>
            ) : null}
          </Box>
        </View>
      );
    })}
  </View>
);
