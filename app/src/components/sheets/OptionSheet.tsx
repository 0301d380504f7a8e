import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { haptics } from '@/lib/haptics';
import { containsLoosely } from '@/lib/text';
import { EmptyState } from '../EmptyState';
import { Icon } from '../Icon';
import { RecyclingList } from '../RecyclingList';
import { SearchField } from '../SearchField';
import { SectionLabel, Text } from '../Text';
import { Touchable } from '../Touchable';
import { Sheet, useSheet } from './Sheet';

const SEARCHABLE_FROM = 12;

export interface Option<Value> {
  value: Value;
  label: string;
  /** A second line, which a search also reads. */
  hint?: string;
  /** Before the label: a flag. */
  symbol?: string;
  /** Other words that a search should find it by. */
  keywords?: string;
  /** In a long list, the heading that it and its neighbours stand under. */
  group?: string;
}

function OptionRow({
  option,
  isChosen,
  onPress,
}: {
  option: Option<unknown>;
  isChosen: boolean;
  onPress(): void;
}) {
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      aria-label={option.hint ? undefined : option.label}
      onPress={onPress}
      className="min-h-[52px] flex-row items-center gap-3 px-5 py-2"
    >
      {option.symbol ? <Text variant="heading">{option.symbol}</Text> : null}
      <View className="flex-1">
        <Text weight={isChosen ? 'bold' : 'medium'} color={isChosen ? 'primary' : 'ink'}>
          {option.label}
        </Text>
        {option.hint ? <Text variant="meta">{option.hint}</Text> : null}
      </View>
      {isChosen && <Icon name="checkmark-circle" size={22} color="primary" />}
    </Touchable>
  );
}

interface OptionSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value?: Value;
  onChoose(value: Value): void;
  onClose(): void;
}

/** Picks one option. A long list gains a search field. */
export function OptionSheet<Value>({ title, options, value, onChoose, onClose }: OptionSheetProps<Value>) {
  const { t } = useTranslation();
  const sheet = useSheet(onClose);
  const [search, setSearch] = useState('');

  const renderOption = (option: Option<Value>, key?: string) => (
    <OptionRow
      key={key}
      option={option}
      isChosen={option.value === value}
      onPress={() => {
        haptics.choice();
        onChoose(option.value);
        sheet.close();
      }}
    />
  );

  if (options.length < SEARCHABLE_FROM) {
    return (
      <Sheet control={sheet} title={title}>
        <View role="radiogroup" aria-label={title} className="-mx-5">
          {options.map((option) => renderOption(option, String(option.value)))}
        </View>
      </Sheet>
    );
  }

  const shown = options.filter(({ label, hint = '', keywords = '' }) =>
    containsLoosely(`${label} ${hint} ${keywords}`, search),
  );
  return (
    <Sheet tall control={sheet} title={title}>
      <View className="px-5 pb-2">
        <SearchField label={t('kit.search')} value={search} onSearch={setSearch} delayMs={0} />
      </View>
      <RecyclingList
        data={shown}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item, index }) => (
          <>
            {item.group !== shown[index - 1]?.group && (
              <SectionLabel className="px-5 pb-1 pt-3">{item.group}</SectionLabel>
            )}
            {renderOption(item)}
          </>
        )}
        ListEmptyComponent={
          <EmptyState icon="search-outline" title={t('kit.noMatches')} hint={t('kit.noMatchesHint')} />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
      />
    </Sheet>
  );
}
