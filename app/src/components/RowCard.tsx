import type { ReactNode } from 'react';
import { classes } from '@/lib/classes';
import { SHADOWS } from '@/theme';
import { Box } from './plain';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowCardProps {
  /** An `Avatar` or `IconTile`. */
  leading?: ReactNode;
  /** Text, or text with nested `Text` for highlights. */
  title: ReactNode;
  /** Opposite the title: an amount or a time. */
  value?: string;
  meta?: ReactNode;
  /** Opposite the metadata: usually a `StatusPill`. */
  badge?: ReactNode;
  /** Further lines. */
  children?: ReactNode;
  /** The line that is never cut short, since a search matched it. */
  inFull?: 'title' | 'meta';
  selected?: boolean;
  /** The arrow keys have reached it. */
  pointed?: boolean;
  unread?: boolean;
  onPress?(): void;
  'aria-label'?: string;
}

// What stands opposite the text drops to a line of its own before it would squeeze the text out.
const LINE = 'flex-row flex-wrap items-center gap-x-2 gap-y-1';
const LINE_TEXT = 'min-w-[84px] flex-1';

export function RowCard({
  leading,
  title,
  value,
  meta,
  badge,
  children,
  inFull,
  selected,
  pointed,
  unread,
  onPress,
  'aria-label': spokenLabel,
}: RowCardProps) {
  const box = classes(
    'min-h-[60px] flex-row items-center gap-3 rounded-2xl border bg-card p-3.5',
    selected ? 'border-primary' : 'border-line',
    unread && 'overflow-hidden',
  );
  // With no value, the badge takes the first line and leaves the second to the metadata.
  const isBadgeOnTop = value === undefined;
  const content = (
    <>
      {selected && <Box className="absolute inset-0 rounded-[15px] bg-primary/5" />}
      {pointed && <Box className="absolute inset-0 rounded-[15px] border-2 border-primary" />}
      {unread && <Box className="absolute bottom-0 left-0 top-0 w-1 bg-primary" />}
      {leading}
      <Box className="flex-1 gap-1">
        <Box className={LINE}>
          <Text
            variant="strong"
            weight={unread ? 'extrabold' : 'semibold'}
            numberOfLines={inFull === 'title' ? undefined : 2}
            className={LINE_TEXT}
          >
            {title}
          </Text>
          {isBadgeOnTop ? (
            badge
          ) : (
            <Text variant="strong" weight="bold" tabular>
              {value}
            </Text>
          )}
        </Box>
        {Boolean(meta || (badge && !isBadgeOnTop)) && (
          <Box className={LINE}>
            <Text variant="meta" numberOfLines={inFull === 'meta' ? undefined : 1} className={LINE_TEXT}>
              {meta}
            </Text>
            {!isBadgeOnTop && badge}
          </Box>
        )}
        {children}
      </Box>
    </>
  );

  if (!onPress)
    return (
      <Box className={box} style={SHADOWS.card}>
        {content}
      </Box>
    );
  return (
    <Touchable
      aria-label={spokenLabel}
      aria-current={selected || undefined}
      accessibilityState={{ selected }}
      onPress={() => onPress()}
      className={box}
      style={SHADOWS.card}
    >
      {content}
    </Touchable>
  );
}
