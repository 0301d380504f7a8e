import { Image } from 'expo-image';
import mark from '../../assets/splash.png';

export function BrandMark({ size }: { size: number }) {
  return <Image source={mark} accessibilityLabel="" style={{ width: size, height: size }} />;
}
