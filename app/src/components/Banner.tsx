import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { classes } from '@/lib/classes';
import { type Tone, TONE_CLASSES } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle',
  info: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

interface BannerProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message: string;
  /** A compact button. */
  action?: ReactNode;
}

export function Banner({ tone = 'info', icon, title, message, action }: BannerProps) {
  const { wash, border } = TONE_CLASSES[tone];
  const isError = tone === 'danger';

  useEffect(() => {
    // iOS has no live regions.
    if (isError && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [isError, message]);

  return (
    <View
      role={isError ? 'alert' : 'status'}
      aria-live="polite"
      className={classes(
        'min-h-12 flex-row items-center gap-2.5 rounded-2xl border pl-3.5',
        action ? 'pr-1.5' : 'pr-3.5',
        wash,
        border,
      )}
    >
      <Icon name={icon ?? ICONS[tone]} size={18} color={tone} />
      <View className="flex-1 py-2.5">
        {title ? (
          <Text variant="label" weight="bold" color={tone}>
            {title}
          </Text>
        ) : null}
        <Text variant="meta" color={tone}>
          {message}
        </Text>
      </View>
      {action}
    </View>
  );
}
