import { Platform, Switch, View } from 'react-native';
import { useOnline } from '@/hooks/useOnline';
import { classes } from '@/lib/classes';
import { haptics } from '@/lib/haptics';
import { useColors } from '@/theme';
import { Text } from './Text';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
  /** It changes something on the server, so it is disabled while offline. */
  writes?: boolean;
  /** Drops the side padding, for use outside a `RowGroup`. */
  flush?: boolean;
}

export function SwitchRow({ label, hint, value, onChange, disabled, writes, flush }: SwitchRowProps) {
  const colors = useColors();
  const isOnline = useOnline();
  return (
    <View className={classes('min-h-14 flex-row items-center gap-4 py-2', !flush && 'px-4')}>
      <View className="flex-1">
        <Text variant="strong">{label}</Text>
        {hint ? <Text variant="meta">{hint}</Text> : null}
      </View>
      <Switch
        accessibilityLabel={label}
        value={value}
        disabled={disabled || (writes && !isOnline)}
        hitSlop={12}
        trackColor={{ false: colors.muted, true: colors['hero-start'] }}
        thumbColor={colors['on-hero']}
        {...(Platform.OS === 'web' && { activeThumbColor: colors['on-hero'] })}
        onValueChange={(next) => {
          haptics.choice();
          onChange(next);
        }}
      />
    </View>
  );
}
