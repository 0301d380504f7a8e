import { TransactionSource } from '@payments-admin/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, CurrencyControl, OptionSheet, PeriodControl } from '@/components';
import { sourcesText } from '@/lib/geo/wording';
import { useGeographyView } from '../view';

export function ScopeControls({ currencies }: { currencies: readonly string[] }) {
  const { t } = useTranslation();
  const { scope, change } = useGeographyView();
  const [isChoosing, setChoosing] = useState(false);
  const sources = TransactionSource.options.map((value) => ({ value, label: sourcesText([value]) }));

  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
      <View className="shrink grow basis-72">
        <PeriodControl value={scope.period} onChange={(period) => change({ period })} />
      </View>
      <Chip
        opens
        label={sourcesText(scope.source)}
        selected={scope.source.length > 0}
        onPress={() => setChoosing(true)}
      />
      <CurrencyControl
        currencies={currencies}
        value={scope.currency}
        onChange={(currency) => change({ currency })}
      />
      {isChoosing && (
        <OptionSheet
          title={t('geography.source')}
          options={[{ value: '', label: sourcesText([]) }, ...sources]}
          value={scope.source.join()}
          onChoose={(source) => change({ source: source || undefined })}
          onClose={() => setChoosing(false)}
        />
      )}
    </View>
  );
}
