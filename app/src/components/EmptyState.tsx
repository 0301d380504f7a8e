import type { ReactNode } from 'react';
import type { Tone } from '@/theme';
import { type IconName, IconTile } from './Icon';
import { Box } from './plain';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  hint?: string;
  /** A button for what to do next. */
  action?: ReactNode;
}

export const EmptyState = ({ icon, tone, title, hint, action }: EmptyStateProps) => (
  <Box className="grow items-center justify-center gap-5 px-6 py-10">
    <IconTile name={icon} tone={tone} size="large" />
    <Box className="max-w-80 gap-1.5">
      <Text role="heading" variant="heading" className="text-center">
        {title}
      </Text>
      {hint ? (
        <Text variant="label" weight="regular" color="muted" className="text-center">
          {hint}
        </Text>
      ) : null}
    </Box>
    {action}
  </Box>
);
