import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import SkeletonPlaceholder from 'react-native-skeleton-placeholder';
import { useColors } from '@/theme';

/** Takes plain views styled by `style`; those without children become the shapes. */
export function Shimmer({ children }: { children: ReactElement }) {
  const colors = useColors();
  return (
    <SkeletonPlaceholder
      backgroundColor={colors.outline}
      highlightColor={colors.line}
      speed={useReducedMotion() ? 0 : 1200}
    >
      {children}
    </SkeletonPlaceholder>
  );
}
