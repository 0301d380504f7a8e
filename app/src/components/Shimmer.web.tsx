import type { ReactElement } from 'react';
import { View } from 'react-native';

// The skeleton library needs a native masked view.
export const Shimmer = ({ children }: { children: ReactElement }) => (
  <View className="web:animate-pulse">{children}</View>
);
