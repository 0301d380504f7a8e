import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, outlined, Text, Touchable } from '@/components';
import { useDirectory } from '@/navigation/directory';
import { useLinks } from '@/navigation/useLinks';

/** A shortcut to each screen of the Insights menu group. */
export function InsightLinks() {
  const { t } = useTranslation();
  const { open } = useLinks();
  const insights = useDirectory().groups.find(({ group }) => group === 'insights');
  if (!insights) return null;

  return (
    <View className="flex-row flex-wrap gap-2">
      {insights.destinations.map(({ name, label, icon }) => (
        <Touchable
          key={name}
          aria-label={t(label)}
          onPress={() => open(name)}
          className="min-w-20 flex-1 items-center gap-1 rounded-2xl bg-info-wash px-1 py-3"
        >
          <Icon name={outlined(icon)} color="info" />
          <Text variant="caption" weight="bold" color="info" className="text-center">
            {t(label)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
