import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { classes } from '@/lib/classes';
import { formatPercent } from '@/lib/numbers';
import { TONE_CLASSES } from '@/theme';
import { Icon } from './Icon';
import { Text } from './Text';

const DIRECTIONS = {
  up: { icon: 'arrow-up', tone: 'success' },
  down: { icon: 'arrow-down', tone: 'danger' },
  flat: { icon: 'remove', tone: 'neutral' },
} as const;

interface ChangePillProps {
  /** Null, where there is nothing to compare with, draws nothing. */
  change: number | null;
  /** A rate moves by points, everything else by a percentage. */
  unit?: 'percent' | 'points';
}

export function ChangePill({ change, unit = 'percent' }: ChangePillProps) {
  const { t } = useTranslation();
  if (change === null) return null;

  const moved = change > 0 ? 'up' : 'down';
  const direction = change === 0 ? 'flat' : moved;
  const { icon, tone } = DIRECTIONS[direction];
  const size = Math.abs(change);
  const amount =
    unit === 'points' ? t('kit.change.points', { amount: size.toFixed(1) }) : formatPercent(size);

  return (
    <View
      accessible
      role="img"
      aria-label={t(`kit.change.${direction}`, { amount })}
      className={classes(
        'flex-row items-center gap-0.5 rounded-full py-0.5 pl-1.5 pr-2',
        TONE_CLASSES[tone].wash,
      )}
    >
      <Icon name={icon} size={12} color={tone} />
      <Text variant="caption" weight="bold" color={tone} tabular>
        {amount}
      </Text>
    </View>
  );
}
