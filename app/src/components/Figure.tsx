import { View } from 'react-native';
import { useWidth } from '@/hooks/useWidth';
import { Text, type TextProps } from './Text';

const FULL_SIZE = 32;
// The mean width of a character in a formatted amount, as a part of the font size.
const CHARACTER_WIDTH = 0.57;

/** A headline amount, drawn smaller rather than cut short. A browser ignores `adjustsFontSizeToFit`. */
export function Figure({ children, ...props }: TextProps & { children: string }) {
  const [width, onLayout] = useWidth();
  const fontSize = Math.min(FULL_SIZE, (width || Infinity) / (children.length * CHARACTER_WIDTH));
  return (
    <View className="w-full" onLayout={onLayout}>
      <Text variant="figure" tabular numberOfLines={1} adjustsFontSizeToFit style={{ fontSize }} {...props}>
        {children}
      </Text>
    </View>
  );
}
