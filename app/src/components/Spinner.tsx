import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { type ColorName, useColors } from '@/theme';

interface SpinnerProps {
  size?: 'small' | 'large';
  color?: ColorName;
  /** The words beside it already say what is happening. */
  silent?: boolean;
  className?: string;
}

/** On a phone, `aria-*` props reach only views, text and text inputs, so a view holds the indicator. */
export function Spinner({ size, color = 'primary', silent, className }: SpinnerProps) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View aria-hidden={silent} className={className}>
      <ActivityIndicator accessible accessibilityLabel={t('kit.loading')} size={size} color={colors[color]} />
    </View>
  );
}
