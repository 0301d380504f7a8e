import { type ReactNode, useEffect } from 'react';
import { BackHandler, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BottomInsetContext } from '@/components';
import { useLayout } from '@/hooks/useLayout';
import { type Target, useDirectory } from './directory';
import { NavigationRail } from './NavigationRail';
import { Sidebar } from './Sidebar';
import { TabBar } from './TabBar';
import { navigationRef, switchTo } from './useLinks';

/** Puts the sidebar, the rail or the tab bar around the stack. */
export function Frame({ route, children }: { route: Target | undefined; children: ReactNode }) {
  const { landing, destinationOf, canOpen } = useDirectory();
  const { isTablet, isWide } = useLayout();
  const insets = useSafeAreaInsets();
  const name = route?.name ?? landing;
  const current = destinationOf(name);
  // A record's own screen gives the bottom edge to its actions.
  const showsRecord = canOpen(name) && Boolean((route?.params as { id?: string } | undefined)?.id);
  const hasTabBar = !isTablet && !showsRecord;

  useEffect(() => {
    if (Platform.OS !== 'android' || current === landing) return;
    const backPresses = BackHandler.addEventListener('hardwareBackPress', () => {
      if (showsRecord || navigationRef.canGoBack()) return false;
      switchTo(landing);
      return true;
    });
    return () => backPresses.remove();
  }, [current, landing, showsRecord]);

  return (
    <View
      className="flex-1 flex-row bg-page"
      style={{ paddingLeft: insets.left, paddingRight: insets.right }}
    >
      {isTablet && (isWide ? <Sidebar current={current} /> : <NavigationRail current={current} />)}
      <View className="flex-1">
        <BottomInsetContext value={hasTabBar ? 0 : insets.bottom}>{children}</BottomInsetContext>
        {hasTabBar && <TabBar current={current} />}
      </View>
    </View>
  );
}
