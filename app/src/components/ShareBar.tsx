import { View } from 'react-native';

/** Decoration beside a figure: the row that holds it says the percentage. */
export const ShareBar = ({ percent }: { percent: number | null }) => (
  <View aria-hidden className="h-1.5 overflow-hidden rounded-full bg-outline">
    <View className="h-full rounded-full bg-primary" style={{ width: `${percent ?? 0}%` }} />
  </View>
);
