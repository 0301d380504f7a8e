import { useTranslation } from 'react-i18next';
import { IconButton, shownData, showToast } from '@/components';
import { useGeography } from '@/hooks/useGeography';
import { geographyCsv } from '@/lib/geo/csv';
import { breakDown, searchCountries, sortCountries } from '@/lib/geo/places';
import { sourcesText } from '@/lib/geo/wording';
import { shareCsv } from '@/services/share-file';
import { useGeographyView } from '../view';

export function ShareButton() {
  const { t } = useTranslation();
  const { scope, search, sort } = useGeographyView();
  const { period, currency, source } = scope;
  const query = useGeography(scope);
  // Rows that stand in for another period or source must not leave under this one's name.
  const report = query.isPlaceholderData ? undefined : shownData(query);
  const countries = searchCountries(breakDown(report?.rows ?? [], currency).countries, search);

  function share(): void {
    if (!report) return;
    const name = ['geography', period, ...source, currency, report.localTo.slice(0, 10)].join('-');
    const text = geographyCsv(sortCountries(countries, sort), {
      currency,
      sourceName: sourcesText(source),
      dates: report,
    });
    shareCsv(`${name}.csv`, text).catch(() => showToast(t('geography.shareFailed'), 'error'));
  }

  return (
    <IconButton
      icon="share-outline"
      label={t('geography.share')}
      disabled={countries.length === 0}
      onPress={share}
    />
  );
}
