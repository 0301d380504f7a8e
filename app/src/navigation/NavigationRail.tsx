import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BrandMark, Touchable } from '@/components';
import { DestinationMark } from './DestinationMark';
import { indexOfCurrent, useDirectory } from './directory';
import type { ScreenName } from './types';
import { switchTo } from './useLinks';

/** What the sidebar narrows to on an upright tablet: the main destinations, and More for the rest. */
export function NavigationRail({ current }: { current: ScreenName }) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const { rail } = useDirectory();
  const activeIndex = indexOfCurrent(rail, current);

  return (
    <View
      role="navigation"
      aria-label={t('navigation.sections')}
      className="w-20 border-r border-outline bg-card"
      style={{ paddingTop: top }}
    >
      <View className="min-h-16 items-center justify-center">
        <BrandMark size={32} />
      </View>
      <ScrollView contentContainerStyle={{ gap: 4, paddingBottom: bottom + 16 }}>
        {rail.map((destination, index) => {
          const isActive = index === activeIndex;
          return (
            <Touchable
              key={destination.name}
              role="link"
              aria-label={t(destination.label)}
              aria-current={isActive ? 'page' : undefined}
              accessibilityState={{ selected: isActive }}
              onPress={() => switchTo(destination.name)}
              className="min-h-16 items-center gap-0.5 py-2"
            >
              {isActive && <View className="absolute top-2 h-[30px] w-[52px] rounded-full bg-info-wash" />}
              <DestinationMark destination={destination} isActive={isActive} />
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}
