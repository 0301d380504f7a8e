import icons from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf';
import bold from '../../assets/fonts/PlusJakartaSans-Bold.ttf';
import extrabold from '../../assets/fonts/PlusJakartaSans-ExtraBold.ttf';
import medium from '../../assets/fonts/PlusJakartaSans-Medium.ttf';
import regular from '../../assets/fonts/PlusJakartaSans-Regular.ttf';
import semibold from '../../assets/fonts/PlusJakartaSans-SemiBold.ttf';
import { FONTS } from './tokens';

export const FONT_FILES = {
  [FONTS.icons]: icons,
  [FONTS.regular]: regular,
  [FONTS.medium]: medium,
  [FONTS.semibold]: semibold,
  [FONTS.bold]: bold,
  [FONTS.extrabold]: extrabold,
};
