import { classes } from '@/lib/classes';
import type { ColorName } from '@/theme';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Box } from './plain';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: ColorName;
  size?: number;
  /** Draws the icon on a grey disc. */
  filled?: boolean;
  badge?: number;
  disabled?: boolean;
}

export const IconButton = ({
  icon,
  label,
  onPress,
  color = 'ink',
  size = 22,
  filled,
  badge,
  disabled,
}: IconButtonProps) => (
  <Touchable
    aria-label={label}
    disabled={disabled}
    onPress={() => onPress()}
    className="h-12 w-12 items-center justify-center rounded-2xl"
  >
    <Box
      className={classes(
        'h-9 w-9 items-center justify-center rounded-full',
        filled && 'bg-neutral-wash',
        disabled && 'opacity-40',
      )}
    >
      <Icon name={icon} size={size} color={color} />
    </Box>
    <Box className="absolute right-1 top-1">
      <CountBadge count={badge} />
    </Box>
  </Touchable>
);
