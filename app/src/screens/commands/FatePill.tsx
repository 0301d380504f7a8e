import type { PlatformCommand } from '@payments-admin/contract';
import { useTranslation } from 'react-i18next';
import { StatusPill } from '@/components';
import { fateOf, FATES } from './wording';

export function FatePill({ command }: { command: PlatformCommand }) {
  const { t } = useTranslation();
  const fate = fateOf(command);
  return <StatusPill tone={FATES[fate].tone} label={t(`commands.fate.${fate}.label`)} />;
}
