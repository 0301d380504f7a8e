import Svg, { Path, Rect } from 'react-native-svg';
import { useColors } from '@/theme';

/** A payment card with a pulse running through it, as on the app's icon. */
export function BrandMark({ size }: { size: number }) {
  const colors = useColors();
  const line = { stroke: colors['on-hero'], strokeWidth: 3.5, fill: 'none' };
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={18} fill={colors['hero-start']} />
      <Rect x={12} y={17} width={40} height={30} rx={7} {...line} />
      <Path d="M12 33h11l4.5-8 7 15 4.5-7h13" strokeLinejoin="round" {...line} />
    </Svg>
  );
}
