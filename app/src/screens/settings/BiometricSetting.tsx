import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Labelled, RowGroup, showToast, SwitchRow } from '@/components';
import { hasBiometrics } from '@/services/biometrics';
import { setUsesBiometrics } from '@/services/lock';
import { useSettings } from '@/stores/settings';

export function BiometricSetting() {
  const { t } = useTranslation();
  const isOn = useSettings((settings) => settings.usesBiometrics);
  // As a read it is asked again on every return, after a finger may have been enrolled.
  const { data: isAvailable } = useQuery({ queryKey: ['biometrics'], queryFn: hasBiometrics });
  if (!isAvailable) return null;

  async function change(value: boolean): Promise<void> {
    if (!(await setUsesBiometrics(value))) showToast(t('lock.unchanged'), 'error');
  }

  return (
    <Labelled label={t('lock.security')}>
      <RowGroup>
        <SwitchRow label={t('lock.setting')} hint={t('lock.settingHint')} value={isOn} onChange={change} />
      </RowGroup>
    </Labelled>
  );
}
