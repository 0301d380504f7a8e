import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, outlined, Text } from '@/components';
import type { Destination } from './directory';

interface DestinationMarkProps {
  destination: Destination;
  isActive: boolean;
  /** Draws the label's letters together. */
  isTight?: boolean;
}

/** An icon with its badge over a label, as the tab bar and the rail draw a destination. */
export function DestinationMark({ destination, isActive, isTight }: DestinationMarkProps) {
  const { t } = useTranslation();
  const { label, icon, Badge } = destination;
  return (
    <>
      <View className="h-[30px] w-[52px] items-center justify-center">
        <Icon name={isActive ? icon : outlined(icon)} size={21} color={isActive ? 'info' : 'muted'} />
        <View className="absolute -top-1 left-7">{Badge && <Badge />}</View>
      </View>
      <Text
        variant="micro"
        weight={isActive ? 'bold' : 'medium'}
        color={isActive ? 'ink' : 'muted'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={{ letterSpacing: isTight ? -0.5 : 0 }}
      >
        {t(label)}
      </Text>
    </>
  );
}
