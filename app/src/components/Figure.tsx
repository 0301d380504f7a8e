import { useWindowDimensions, View } from 'react-native';
import { useWidth } from '@/hooks/useWidth';
import { Text, type TextProps } from './Text';

const FULL_SIZE = 32;
// The mean width of a character in a formatted amount, as a part of the font size.
const CHARACTER_WIDTH = 0.57;

/**
 * A headline amount, drawn smaller rather than cut short. A browser ignores `adjustsFontSizeToFit`, and iOS can
 * take it down to 4 points, since it shrinks the letters to fit a line whose height it leaves alone.
 */
export function Figure({ children, ...props }: TextProps & { children: string }) {
  const [width, onLayout] = useWidth();
  const fullSize = FULL_SIZE * Math.min(useWindowDimensions().fontScale, 2);
  const fontSize = Math.min(fullSize, (width || Infinity) / (children.length * CHARACTER_WIDTH));
  return (
    <View className="w-full" onLayout={onLayout}>
      <Text
        variant="figure"
        tabular
        // Once measured, an unusually wide amount wraps, and loses no digit.
        numberOfLines={width ? undefined : 1}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fullSize * 1.25 }}
        {...props}
      >
        {children}
      </Text>
    </View>
  );
}
