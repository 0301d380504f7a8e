import { Children, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { classes } from '@/lib/classes';
import { SHADOWS } from '@/theme';
import { Box } from './plain';
import { SectionLabel, Text } from './Text';

interface CardProps extends Omit<ViewProps, 'style'> {
  /** Drops the padding, for rows that reach the edges. */
  flush?: boolean;
  /** Its record is open beside the list. */
  selected?: boolean;
}

export const Card = ({ flush, selected, className, ...props }: CardProps) => (
  <View
    style={SHADOWS.card}
    className={classes(
      'rounded-2xl border bg-card',
      selected ? 'border-primary' : 'border-line',
      flush ? 'overflow-hidden' : 'p-4',
      className,
    )}
    {...props}
  />
);

/** Says that a section of a screen holds nothing. */
export const EmptyCard = ({ children }: { children: string }) => (
  <Card>
    <Text variant="meta">{children}</Text>
  </Card>
);

/** A card of `Fact`s, `MenuRow`s or `SwitchRow`s with a hairline between them. */
export const RowGroup = ({ children }: { children: ReactNode }) => (
  <Card flush>
    {Children.map(children, (row) => row && <Box className="-mt-px border-t border-line">{row}</Box>)}
  </Card>
);

/** A section label over its content, with room for a compact button opposite. */
export const Labelled = ({
  label,
  action,
  children,
}: {
  label: string;
  action?: ReactNode;
  children: ReactNode;
}) => (
  <Box className="gap-2">
    <Box className={classes('flex-row items-center justify-between pl-1', action !== undefined && 'min-h-8')}>
      <SectionLabel className="shrink">{label}</SectionLabel>
      {action && <Box className="-my-3">{action}</Box>}
    </Box>
    {children}
  </Box>
);
