import { Fragment, memo } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutRectangle, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BrandMark, Icon, outlined, SectionLabel, Text, Touchable } from '@/components';
import { classes } from '@/lib/classes';
import { type Destination, useDirectory } from './directory';
import type { ScreenName } from './types';
import { useKeepInView } from './useKeepInView';
import { switchTo } from './useLinks';

interface SidebarLinkProps {
  destination: Destination;
  isActive: boolean;
  onLayout(name: ScreenName, layout: LayoutRectangle): void;
}

const SidebarLink = memo(function SidebarLink({ destination, isActive, onLayout }: SidebarLinkProps) {
  const { t } = useTranslation();
  const { name, label, icon, Badge } = destination;
  return (
    <Touchable
      role="link"
      aria-label={t(label)}
      aria-current={isActive ? 'page' : undefined}
      accessibilityState={{ selected: isActive }}
      onPress={() => switchTo(name)}
      onLayout={({ nativeEvent }) => onLayout(name, nativeEvent.layout)}
      className={classes(
        'min-h-12 flex-row items-center gap-3 rounded-full px-4',
        isActive ? 'bg-info-wash' : 'bg-card',
      )}
    >
      <Icon name={isActive ? icon : outlined(icon)} color={isActive ? 'info' : 'muted'} />
      <Text
        variant="label"
        weight={isActive ? 'bold' : 'medium'}
        color={isActive ? 'info' : 'ink'}
        className="flex-1"
      >
        {t(label)}
      </Text>
      {Badge && <Badge />}
    </Touchable>
  );
});

export function Sidebar({ current }: { current: ScreenName }) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const { groups } = useDirectory();
  const { scrollProps, onEntryLayout } = useKeepInView(current);

  return (
    <View
      role="navigation"
      aria-label={t('navigation.sections')}
      className="w-60 border-r border-outline bg-card"
      style={{ paddingTop: top }}
    >
      <View className="min-h-16 flex-row items-center gap-3 px-5">
        <BrandMark size={32} />
        <Text variant="strong" weight="bold" className="flex-1">
          {t('kit.appName')}
        </Text>
      </View>
      <ScrollView
        {...scrollProps}
        contentContainerStyle={{ paddingHorizontal: 12, paddingBottom: bottom + 16 }}
      >
        {groups.map(({ group, destinations }) => (
          <Fragment key={group}>
            {group !== 'main' && (
              <SectionLabel className="px-4 pb-1 pt-5">{t(`navigation.groups.${group}`)}</SectionLabel>
            )}
            {destinations.map((destination) => (
              <SidebarLink
                key={destination.name}
                destination={destination}
                isActive={destination.name === current}
                onLayout={onEntryLayout}
              />
            ))}
          </Fragment>
        ))}
      </ScrollView>
    </View>
  );
}
