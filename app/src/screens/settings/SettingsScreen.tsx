import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  ConfirmSheet,
  Fact,
  Labelled,
  MenuRow,
  RowGroup,
  Screen,
  ScrollBody,
  SegmentedControl,
} from '@/components';
import { localPush } from '@/services/push';
import { endSession } from '@/services/session';
import { useSignedIn } from '@/stores/session';
import { THEME_CHOICES, useSettings } from '@/stores/settings';
import { version } from '../../../package.json';
import { UnsettledRefundsWarning } from '../payments/refund/UnsettledRefunds';
import { AccountCard } from './AccountCard';
import { BiometricSetting } from './BiometricSetting';
import { PasswordSetting } from './PasswordSetting';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { server, info } = useSignedIn();
  const theme = useSettings((settings) => settings.theme);
  const [isLeaving, setLeaving] = useState(false);

  return (
    <Screen title={t('settings.title')}>
      <ScrollBody>
        <AccountCard />
        <PasswordSetting />
        <Labelled label={t('settings.appearance')}>
          <Card>
            <SegmentedControl
              label={t('settings.theme.label')}
              options={THEME_CHOICES.map((value) => ({ value, label: t(`settings.theme.${value}`) }))}
              value={theme}
              onChange={(choice) => useSettings.setState({ theme: choice })}
            />
          </Card>
        </Labelled>
        <BiometricSetting />
        <Labelled label={t('notifications.title')}>
          <RowGroup>
            <MenuRow
              icon="notifications-outline"
              title={t('notifications.sendTest')}
              hint={t('notifications.sendTestHint')}
              onPress={localPush.emitTest}
            />
          </RowGroup>
        </Labelled>
        <Labelled label={t('settings.about')}>
          <RowGroup>
            <Fact label={t('settings.server')} value={server} />
            <Fact label={t('settings.timeZone')} value={info.timeZone} />
            <Fact label={t('settings.version')} value={version} />
          </RowGroup>
        </Labelled>
        <Button
          variant="dangerTonal"
          icon="log-out-outline"
          label={t('settings.signOut')}
          onPress={() => setLeaving(true)}
        />
      </ScrollBody>
      {isLeaving && (
        <ConfirmSheet
          local
          destructive
          title={t('settings.signOutQuestion')}
          message={t('settings.signOutHint')}
          confirmLabel={t('settings.signOut')}
          onConfirm={() => endSession('signed_out')}
          onClose={() => setLeaving(false)}
        >
          <UnsettledRefundsWarning />
        </ConfirmSheet>
      )}
    </Screen>
  );
}
