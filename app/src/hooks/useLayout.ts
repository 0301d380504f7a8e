import { createContext, useContext } from 'react';
import { Dimensions, useWindowDimensions } from 'react-native';

const TABLET_FROM = 600;
const SPLIT_FROM = 700;
const WIDE_FROM = 960;

interface Layout {
  /** Navigation is at the side, and a sheet is a centred dialog. */
  isTablet: boolean;
  /** A list and its detail sit side by side. */
  isSplit: boolean;
  /** A tablet on its side: the rail becomes the sidebar, and a dashboard has room for two columns. */
  isWide: boolean;
}

/** True for a screen drawn as the pane of another, which has no room to split again. */
export const InPaneContext = createContext(false);

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  const isInPane = useContext(InPaneContext);
  // The screen tells a tablet from a phone on its side. The window's height would not: a keyboard can halve it.
  const screen = Dimensions.get('screen');
  const isTablet = Math.min(width, screen.width, screen.height) >= TABLET_FROM;
  const isSplit = isTablet && !isInPane && width >= SPLIT_FROM;
  return { isTablet, isSplit, isWide: isSplit && width >= Math.max(WIDE_FROM, height) };
}
