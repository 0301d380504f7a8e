import type { PlatformCommand } from '@payments-admin/contract';
import truncate from 'lodash/truncate';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Fact,
  Hero,
  Labelled,
  QueryView,
  RowGroup,
  Screen,
  ScrollBody,
  shownData,
} from '@/components';
import { useCommand } from '@/hooks/useCommands';
import { type NameValue, useValueNames } from '@/hooks/useValueNames';
import { fieldLabel, formatChanged } from '@/lib/changes';
import { formatDateTime } from '@/lib/dates';
import { formatCount } from '@/lib/numbers';
import { pathOfRecord } from '@/lib/record-paths';
import { useLinks } from '@/navigation/useLinks';
import { useSignedIn } from '@/stores/session';
import { Passage } from '../records/parts';
import { CommandActions } from './CommandActions';
import { FatePill } from './FatePill';
import { answerTo, changesOf, fateOf, FATES, headlineOf } from './wording';

interface CommandProps {
  command: PlatformCommand;
}

function Changes({ command, nameValue }: CommandProps & { nameValue?: NameValue }) {
  const { t } = useTranslation();
  const { currency } = useSignedIn().info;
  const changes = changesOf(command);
  if (changes.length === 0) return null;

  const show = (field: string, value: unknown): string =>
    truncate(nameValue?.(field, value) ?? formatChanged(field, value, currency), { length: 200 });
  return (
    <Labelled label={t('commands.change')}>
      <RowGroup>
        {changes.map(({ field, before, after }) => (
          <Fact
            key={field}
            label={fieldLabel(field)}
            value={before === null ? show(field, after) : `${show(field, before)} → ${show(field, after)}`}
          />
        ))}
      </RowGroup>
    </Labelled>
  );
}

// Apart, since only those who may see merchants may read the names.
const MerchantChanges = ({ command }: CommandProps) => (
  <Changes command={command} nameValue={useValueNames()} />
);

function CommandFacts({ command }: CommandProps) {
  const { t } = useTranslation();
  const { linkTo } = useLinks();
  const { id, type, targetType, targetId, targetName, lastStatus } = command;
  const fate = fateOf(command);
  return (
    <>
      <Hero
        label={formatDateTime(command.createdAt)}
        badge={<FatePill command={command} />}
        title={targetName}
        caption={headlineOf(command)}
      />
      <Banner
        {...FATES[fate]}
        title={answerTo(command) ?? t(`commands.fate.${fate}.title`)}
        message={t(`commands.fate.${fate}.effect`)}
      />
      {targetType === 'merchant' ? <MerchantChanges command={command} /> : <Changes command={command} />}
      <Passage label={headlineOf(command)} text={command.text} />
      <Labelled label={t('commands.delivery')}>
        <RowGroup>
          <Fact
            label={t('commands.record')}
            value={targetName}
            onPress={type.endsWith('.deleted') ? undefined : linkTo(pathOfRecord(targetType, targetId))}
          />
          <Fact label={t('commands.attempts')} value={formatCount(command.attempts)} />
          {lastStatus !== null && <Fact label={t('commands.lastAnswer')} value={`HTTP ${lastStatus}`} />}
          <Fact label={t('commands.type')} value={type} />
          <Fact copyable label={t('commands.id')} value={id} />
        </RowGroup>
      </Labelled>
    </>
  );
}

export function CommandPane({ id }: { id: string }) {
  const { t } = useTranslation();
  const query = useCommand(id);
  const command = shownData(query);
  return (
    <Screen title={t('commands.command')}>
      <ScrollBody onRefresh={query.refetch}>
        <QueryView query={query}>{(loaded) => <CommandFacts command={loaded} />}</QueryView>
      </ScrollBody>
      {command && <CommandActions command={command} />}
    </Screen>
  );
}
