import { useTranslation } from 'react-i18next';
import { useOnline } from '@/hooks/useOnline';
import { classes } from '@/lib/classes';
import { Icon, type IconName } from './Icon';
import { Box } from './plain';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  filled: { box: 'border-transparent bg-primary', color: 'on-primary' },
  tonal: { box: 'border-transparent bg-info-wash', color: 'info' },
  outlined: { box: 'border-outline bg-card', color: 'ink' },
  text: { box: 'border-transparent bg-transparent', color: 'primary' },
  danger: { box: 'border-transparent bg-danger', color: 'card' },
  dangerTonal: { box: 'border-danger/20 bg-danger-wash', color: 'danger' },
} as const;

const DISABLED = { box: 'border-transparent bg-neutral-wash', color: 'muted' } as const;

export interface ButtonProps {
  label: string;
  /** A smaller second line. */
  note?: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** A 36-high pill inside a 48-high target, for app bars and cards. */
  compact?: boolean;
  disabled?: boolean;
  busy?: boolean;
  busyLabel?: string;
  /** It changes something on the server, so it is disabled while offline. */
  writes?: boolean;
  /** For a screen reader, where the label alone is ambiguous. */
  'aria-label'?: string;
  className?: string;
}

export function Button({
  label,
  note,
  onPress,
  variant = 'filled',
  icon,
  compact,
  disabled,
  busy,
  busyLabel,
  writes,
  className,
  'aria-label': spokenLabel,
}: ButtonProps) {
  const { t } = useTranslation();
  const isOffline = !useOnline() && Boolean(writes);
  const isDisabled = Boolean(disabled) || isOffline;
  const { box, color } = isDisabled && !busy ? DISABLED : VARIANTS[variant];
  const shownIcon = isOffline ? 'cloud-offline-outline' : icon;
  const shownLabel = (busy && busyLabel) || label;

  return (
    <Touchable
      aria-label={spokenLabel ?? (note ? `${shownLabel}: ${note}` : shownLabel)}
      aria-busy={busy}
      accessibilityHint={isOffline ? t('kit.offlineWrite') : undefined}
      disabled={isDisabled || busy}
      onPress={() => onPress()}
      className={classes('min-h-12 justify-center rounded-2xl', className)}
    >
      <Box
        className={classes(
          'flex-row items-center justify-center border',
          compact ? 'min-h-9 gap-1.5 rounded-full px-3.5' : 'min-h-[50px] grow gap-2 rounded-2xl py-2',
          !compact && (note ? 'px-2' : 'px-4'),
          box,
        )}
      >
        {busy ? (
          <Spinner silent color={color} />
        ) : (
          shownIcon && <Icon name={shownIcon} size={compact ? 16 : 18} color={color} />
        )}
        <Text
          variant={compact ? 'label' : 'strong'}
          weight="bold"
          color={color}
          className="shrink text-center"
        >
          {shownLabel}
          {note && <Text variant="caption" color={color}>{`\n${note}`}</Text>}
        </Text>
      </Box>
    </Touchable>
  );
}

/** Says why the write buttons beside it are disabled. */
export function OfflineNote() {
  const { t } = useTranslation();
  if (useOnline()) return null;
  return (
    <Text variant="caption" className="text-center">
      {t('kit.offlineWrite')}
    </Text>
  );
}
