import { useTranslation } from 'react-i18next';
import { Labelled, MenuRow, outlined, RowGroup, Screen, ScrollBody } from '@/components';
import { useDirectory } from '@/navigation/directory';
import type { MenuEntry } from '@/navigation/types';
import { useLinks } from '@/navigation/useLinks';
import { useSignedIn } from '@/stores/session';
import type { Tone } from '@/theme';

// Neighbouring groups differ, so that a long menu has landmarks.
const TONES: Record<MenuEntry['group'], Tone> = {
  main: 'info',
  queues: 'warning',
  insights: 'info',
  growth: 'success',
  billing: 'info',
  referrals: 'success',
  operations: 'info',
  oversight: 'warning',
  account: 'neutral',
};

export function MoreScreen() {
  const { t } = useTranslation();
  const { user } = useSignedIn();
  const { groups, tabs } = useDirectory();
  const { open } = useLinks();

  return (
    <Screen title={t('navigation.more')} subtitle={user.email}>
      <ScrollBody>
        {groups.map(({ group, destinations }) => {
          const rest = destinations.filter((destination) => !tabs.includes(destination));
          if (rest.length === 0) return null;
          return (
            <Labelled key={group} label={t(`navigation.groups.${group}`)}>
              <RowGroup>
                {rest.map(({ name, label, icon, Badge }) => (
                  <MenuRow
                    key={name}
                    icon={outlined(icon)}
                    tone={TONES[group]}
                    title={t(label)}
                    trailing={Badge && <Badge />}
                    onPress={() => open(name)}
                  />
                ))}
              </RowGroup>
            </Labelled>
          );
        })}
      </ScrollBody>
    </Screen>
  );
}
