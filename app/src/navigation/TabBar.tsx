import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Touchable } from '@/components';
import { useWidth } from '@/hooks/useWidth';
import { haptics } from '@/lib/haptics';
import { useColors } from '@/theme';
import { DestinationMark } from './DestinationMark';
import { indexOfCurrent, MORE, useDirectory } from './directory';
import type { ScreenName } from './types';
import { switchTo } from './useLinks';

const PILL = { position: 'absolute', top: 8, left: -26, width: 52, height: 30, borderRadius: 15 } as const;
// In a tab narrower than this, the longest label fits only with its letters drawn together.
const ROOMY_TAB = 70;

function Indicator({ centre }: { centre: number }) {
  const backgroundColor = useColors()['info-wash'];
  const [translateX] = useState(() => new Animated.Value(centre));
  useEffect(() => {
    const slide = Animated.spring(translateX, {
      toValue: centre,
      bounciness: 4,
      useNativeDriver: Platform.OS !== 'web',
    });
    slide.start();
    return slide.stop;
  }, [centre, translateX]);
  return <Animated.View style={[PILL, { backgroundColor, transform: [{ translateX }] }]} />;
}

export function TabBar({ current }: { current: ScreenName }) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const [width, onLayout] = useWidth();
  const tabs = [...useDirectory().tabs, MORE];
  const activeIndex = indexOfCurrent(tabs, current);
  const tabWidth = width / tabs.length;

  return (
    <View className="border-t border-outline bg-card" style={{ paddingBottom: bottom }}>
      <View role="tablist" aria-label={t('navigation.sections')} className="flex-row" onLayout={onLayout}>
        {width > 0 && <Indicator centre={tabWidth * (activeIndex + 0.5)} />}
        {tabs.map((destination, index) => {
          const { name, label } = destination;
          const isActive = index === activeIndex;
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={t(label)}
              aria-selected={isActive}
              className="min-h-16 flex-1 items-center gap-0.5 py-2"
              onPress={() => {
                haptics.choice();
                switchTo(name);
              }}
            >
              <DestinationMark destination={destination} isActive={isActive} isTight={tabWidth < ROOMY_TAB} />
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
