import Svg, { Path, Rect } from 'react-native-svg';
import { useColors } from '@/theme';
import { MARK_PATH, MARK_STROKE } from '@/theme/mark';

export function BrandMark({ size }: { size: number }) {
  const colors = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={18} fill={colors['hero-start']} />
      <Path
        d={MARK_PATH}
        fill="none"
        stroke={colors['on-hero']}
        strokeWidth={MARK_STROKE}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
