import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { classes } from '@/lib/classes';
import { haptics } from '@/lib/haptics';
import { formatCount } from '@/lib/numbers';
import { Icon, type IconName } from './Icon';
import { Box } from './plain';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  /** Given at all, it makes the chip a checkbox. */
  selected?: boolean;
  /** A number, or text such as "1,000+". */
  count?: number | string;
  icon?: IconName;
  /** A filter in force, which a press removes. */
  removable?: boolean;
  /** A press opens a sheet of choices. */
  opens?: boolean;
}

export function Chip({ label, onPress, selected, count, icon, removable, opens }: ChipProps) {
  const { t } = useTranslation();
  const isDark = selected || removable;
  const color = isDark ? 'card' : 'ink';
  const isCheckbox = selected !== undefined && !removable && !opens;

  return (
    <Touchable
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={isCheckbox ? selected : undefined}
      aria-label={removable ? t('kit.remove', { label }) : undefined}
      className="min-h-12 max-w-full justify-center rounded-full"
      onPress={() => {
        haptics.choice();
        onPress();
      }}
    >
      <Box
        className={classes(
          'min-h-9 flex-row items-center rounded-full border',
          // Tighter, so that four of them fit across a phone.
          opens ? 'gap-0.5 pl-2.5 pr-1.5' : 'gap-1.5 px-3.5',
          isDark ? 'border-ink bg-ink' : 'border-outline bg-card',
        )}
      >
        {icon && <Icon name={icon} size={15} color={color} />}
        <Text variant="meta" weight="semibold" color={color} numberOfLines={1} className="shrink">
          {label}
        </Text>
        {count !== undefined && (
          <Box
            className={classes(
              'min-w-5 items-center rounded-full px-1.5 py-0.5',
              isDark ? 'bg-card/20' : 'bg-neutral-wash',
            )}
          >
            <Text variant="micro" color={isDark ? 'card' : 'neutral'} tabular>
              {typeof count === 'number' ? formatCount(count) : count}
            </Text>
          </Box>
        )}
        {removable && <Icon name="close" size={15} color={color} />}
        {opens && <Icon name="chevron-down" size={14} color={color} />}
      </Box>
    </Touchable>
  );
}

/** One scrolling line with a screen's gutters or, with `wrap`, as many lines as it takes. */
export function ChipRow({ wrap, children }: { wrap?: boolean; children: ReactNode }) {
  if (wrap) return <Box className="flex-row flex-wrap gap-x-2">{children}</Box>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
      contentContainerClassName="gap-1.5 px-4 pb-1"
    >
      {children}
    </ScrollView>
  );
}
