import { useWindowDimensions } from 'react-native';

const SIDEBAR_FROM = 768;
const SPLIT_FROM = 1000;

/** `isTablet` brings the sidebar and centred dialogs; `isSplit` puts a list and its detail side by side. */
export function useLayout(): { isTablet: boolean; isSplit: boolean } {
  const { width } = useWindowDimensions();
  return { isTablet: width >= SIDEBAR_FROM, isSplit: width >= SPLIT_FROM };
}
