import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Labelled, RowGroup, Sheet, showToast, StepUp, SwitchRow, useSheet } from '@/components';
import { hasBiometrics } from '@/services/biometrics';
import { setUsesBiometrics } from '@/services/lock';
import { useSettings } from '@/stores/settings';

/** With no biometric left to ask for, an authenticator code turns the lock off. */
function TurnOffSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const sheet = useSheet(onClose);
  const turnOff = (): void => {
    useSettings.setState({ usesBiometrics: false });
    sheet.close();
  };
  return (
    <Sheet control={sheet} title={t('lock.promptOff')}>
      <StepUp onConfirmed={turnOff} />
    </Sheet>
  );
}

export function BiometricSetting() {
  const { t } = useTranslation();
  const isOn = useSettings((settings) => settings.usesBiometrics);
  // As a read it is asked again on every return, after a finger may have been enrolled.
  const { data: isAvailable } = useQuery({ queryKey: ['biometrics'], queryFn: hasBiometrics });
  const [asksForCode, setAsksForCode] = useState(false);
  if (!isAvailable && !isOn && !asksForCode) return null;

  async function change(value: boolean): Promise<void> {
    const outcome = isAvailable === false ? 'impossible' : await setUsesBiometrics(value);
    if (outcome === 'impossible' && isOn) setAsksForCode(true);
    else if (outcome !== 'passed') showToast(t('lock.unchanged'), 'error');
  }

  return (
    <Labelled label={t('lock.security')}>
      <RowGroup>
        <SwitchRow
          label={t('lock.setting')}
          hint={t(isAvailable === false ? 'lock.unavailableHint' : 'lock.settingHint')}
          value={isOn}
          onChange={change}
        />
      </RowGroup>
      {asksForCode && <TurnOffSheet onClose={() => setAsksForCode(false)} />}
    </Labelled>
  );
}
