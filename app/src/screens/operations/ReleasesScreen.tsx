import { AppPlatform, type AppRelease, ReleaseFields } from '@payments-admin/contract';
import { t } from 'i18next';
import { releasesApi } from '@/api/operations/operations.api';
import { DateField, Hero, IconTile, SelectField, TextField, useSchemaForm } from '@/components';
import { dayOf, formatDate } from '@/lib/dates';
import { dotted } from '@/lib/text';
import {
  chosenDay,
  labelled,
  Passage,
  RecordForm,
  type RecordFormProps,
  type RecordProps,
  RecordsScreen,
} from '../records';

const ICONS = {
  ios: 'logo-apple',
  android: 'logo-android',
  web: 'globe-outline',
  pos: 'calculator-outline',
} as const;

const platformName = (platform: AppRelease['platform']): string =>
  t(`operations.releases.platforms.${platform}`);

const ReleaseFacts = ({ record: release }: RecordProps<AppRelease>) => (
  <>
    <Hero
      label={platformName(release.platform)}
      figure={release.version}
      caption={formatDate(release.releasedAt)}
    />
    <Passage label={t('records.notes')} text={release.notes} />
  </>
);

function ReleaseForm(props: RecordFormProps<AppRelease>) {
  const { platform = 'ios', version = '', notes = '', releasedAt } = props.record ?? {};
  const form = useSchemaForm(ReleaseFields.extend({ releasedAt: chosenDay(releasedAt) }), {
    platform,
    version,
    notes,
    releasedAt: dayOf(releasedAt),
  });
  const { control } = form;
  return (
    <RecordForm thing="release" source={releasesApi} form={form} {...props}>
      <SelectField
        control={control}
        name="platform"
        label={t('operations.releases.platform')}
        options={labelled(AppPlatform.options, platformName)}
      />
      <TextField
        control={control}
        name="version"
        label={t('records.version')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <DateField control={control} name="releasedAt" label={t('operations.releases.date')} />
      <TextField control={control} name="notes" optional multiline label={t('records.notes')} />
    </RecordForm>
  );
}

export const ReleasesScreen = () => (
  <RecordsScreen
    thing="release"
    icon="rocket-outline"
    source={releasesApi}
    chips={{ param: 'platform', options: labelled(AppPlatform.options, platformName) }}
    row={(release) => ({
      leading: <IconTile name={ICONS[release.platform]} />,
      title: `${platformName(release.platform)} ${release.version}`,
      meta: dotted(formatDate(release.releasedAt), release.notes),
    })}
    Facts={ReleaseFacts}
    Form={ReleaseForm}
    remove={releasesApi.remove}
  />
);
