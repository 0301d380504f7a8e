import { createContext, type ReactNode, useContext, useState } from 'react';
import { Platform, RefreshControl, ScrollView } from 'react-native';
import { classes } from '@/lib/classes';
import { useColors } from '@/theme';
import { AppBar, type AppBarProps } from './AppBar';
import { Box } from './plain';

export const BottomInsetContext = createContext(0);

/** The room to leave for the home bar: none where the tab bar already has. */
export const useBottomInset = (): number => useContext(BottomInsetContext);

/** A screen or pane: the app bar over a body that fills the rest. */
export const Screen = ({ children, ...appBar }: AppBarProps & { children: ReactNode }) => (
  <Box className="flex-1 bg-page">
    <AppBar {...appBar} />
    {children}
  </Box>
);

/** Spins only for a pull, not for a refresh in the background. */
export function usePullToRefresh(refresh: (() => Promise<unknown>) | undefined) {
  const colors = useColors();
  const [isPulled, setPulled] = useState(false);
  if (!refresh) return undefined;

  const onRefresh = (): void => {
    setPulled(true);
    void refresh().finally(() => setPulled(false));
  };
  return (
    <RefreshControl
      refreshing={isPulled}
      onRefresh={onRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.card}
    />
  );
}

interface ScrollBodyProps {
  children: ReactNode;
  onRefresh?(): Promise<unknown>;
  /** Lets a dashboard or table use a tablet's whole width. */
  wide?: boolean;
}

/** A scrolling column with the gutters and gaps of a screen. */
export function ScrollBody({ children, onRefresh, wide }: ScrollBodyProps) {
  return (
    <ScrollView
      className="flex-1"
      // So that a keyboard can scroll a body with no control in it.
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      keyboardShouldPersistTaps="handled"
      refreshControl={usePullToRefresh(onRefresh)}
      contentContainerStyle={{ flexGrow: 1, paddingBottom: useBottomInset() + 8 }}
    >
      <Box
        className={classes('w-full grow gap-5 self-center p-4', wide ? 'max-w-[1200px]' : 'max-w-[760px]')}
      >
        {children}
      </Box>
    </ScrollView>
  );
}
