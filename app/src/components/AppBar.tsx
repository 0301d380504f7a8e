import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { createContext, type ReactNode, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { classes } from '@/lib/classes';
import { useDirectory } from '@/navigation/directory';
import type { ScreenName } from '@/navigation/types';
import { switchTo } from '@/navigation/useLinks';
import { IconButton } from './IconButton';
import { NotificationBell } from './NotificationBell';
import { Box } from './plain';
import { Text } from './Text';

/** Lets a pane say what Back does in it; null means that it has no Back. */
export const BackContext = createContext<(() => void) | null | undefined>(undefined);

function useBack(): (() => void) | null {
  const paneBack = useContext(BackContext);
  const navigation = useNavigation();
  const { key, name } = useRoute();
  const isFirst = useNavigationState((state) => state.routes[0]?.key === key);
  const parent = useDirectory().destinationOf(name as ScreenName);

  if (paneBack !== undefined) return paneBack;
  if (!isFirst) return () => navigation.goBack();
  // Opened by a link, with nothing beneath it.
  return parent === name ? null : () => switchTo(parent);
}

export interface AppBarProps {
  title: string;
  subtitle?: string;
  /** Icon buttons, or one compact button. */
  actions?: ReactNode;
  /** Replaces what Back does, for a screen with levels of its own. */
  onBack?(): void;
  /** Pinned beneath the title: a search field, chips or tabs. */
  toolbar?: ReactNode;
}

export function AppBar({ title, subtitle, actions, onBack, toolbar }: AppBarProps) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const usualBack = useBack();
  const back = onBack ?? usualBack;
  const isDetailPane = useContext(BackContext) !== undefined;
  const isLanding = useRoute().name === useDirectory().landing;

  return (
    <Box className="border-b border-outline bg-card" style={{ paddingTop: top }}>
      <Box className={classes('min-h-[60px] flex-row items-center gap-1 pr-2', back ? 'pl-1' : 'pl-4')}>
        {back && <IconButton icon="arrow-back" label={t('kit.back')} onPress={back} />}
        <Box className="flex-1 py-1">
          <Text role="heading" variant={back ? 'heading' : 'title'} numberOfLines={1}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </Box>
        {actions}
        {isLanding && !isDetailPane && <NotificationBell />}
      </Box>
      {toolbar}
    </Box>
  );
}
