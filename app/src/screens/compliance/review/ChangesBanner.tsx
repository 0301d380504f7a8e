import { useTranslation } from 'react-i18next';
import { Banner } from '@/components';
import type { CaseChanges } from './changes';

/** Draws nothing while the case is as it was reviewed. */
export function ChangesBanner({ changes: { lines } }: { changes: CaseChanges }) {
  const { t } = useTranslation();
  if (lines.length === 0) return null;
  return <Banner tone="warning" title={t('compliance.review.changed')} message={lines.join('\n')} />;
}
