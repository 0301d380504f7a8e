import { View } from 'react-native';
import { Text } from './Text';

/** The lesser figures at the foot of a `Hero`. */
export const HeroFigures = ({ figures }: { figures: { label: string; value: string }[] }) => (
  <View className="flex-row flex-wrap gap-3 border-t border-on-hero/20 pt-3">
    {figures.map(({ label, value }) => (
      <View accessible key={label} className="grow">
        <Text variant="caption" color="on-hero-muted">
          {label}
        </Text>
        <Text variant="strong" weight="bold" color="on-hero" tabular>
          {value}
        </Text>
      </View>
    ))}
  </View>
);
