import { countryName, KycStatus } from '@payments-admin/contract';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ButtonRow, Chip, ChipRow, OptionSheet, SectionLabel, Sheet, useSheet } from '@/components';
import { useAllPlans } from '@/hooks/useAllPlans';
import { useCountryOptions } from '@/hooks/useCountryOptions';
import { FacetChip, type FilterProps, StatusChips } from './FacetChips';
import { countChosen, type Facet, NO_FILTERS, toggled, wordingOf } from './filters';

const COUNTRIES_OFFERED = 8;

function FacetGroup({ facet, children }: { facet: Facet; children: ReactNode }) {
  const { t } = useTranslation();
  const label = t(`search.filters.${facet}`);
  return (
    <View role="group" aria-label={label} className="gap-0.5">
      <SectionLabel>{label}</SectionLabel>
      <ChipRow wrap>{children}</ChipRow>
    </View>
  );
}

function CountryChips(props: FilterProps) {
  const { t } = useTranslation();
  const { filters, search, onChange } = props;
  const [isPicking, setPicking] = useState(false);
  const options = useCountryOptions();

  // Chips are only ever added, so that the sheet holds still while the counts change.
  const [offered, setOffered] = useState<string[]>([]);
  const commonest = sortBy(Object.entries(search.facets?.counts.country ?? {}), ([, count]) => -count)
    .slice(0, COUNTRIES_OFFERED)
    .map(([country]) => country);
  const countries = union(offered.length > 0 ? offered : commonest, filters.country);
  if (countries.length > offered.length) setOffered(countries);

  return (
    <>
      {countries.map((country) => (
        <FacetChip key={country} facet="country" value={country} label={countryName(country)} {...props} />
      ))}
      <Chip
        opens
        label={t(countries.length > 0 ? 'search.filters.otherCountry' : 'search.filters.anyCountry')}
        onPress={() => setPicking(true)}
      />
      {isPicking && (
        <OptionSheet
          title={t('search.filters.country')}
          options={options.filter(({ value }) => !filters.country.includes(value))}
          onChoose={(country) => onChange(toggled(filters, 'country', country))}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

/** Each choice applies at once, which is what keeps the counts live. */
export function FilterSheet({ q, onClose, ...props }: FilterProps & { q: string; onClose(): void }) {
  const { t } = useTranslation();
  const sheet = useSheet(onClose);
  const plans = useAllPlans().data ?? [];
  const { total } = props.search;

  const footer = (
    <ButtonRow>
      <Button
        variant="outlined"
        label={t('search.filters.clear')}
        disabled={countChosen(props.filters) === 0}
        onPress={() => props.onChange(NO_FILTERS)}
      />
      <Button
        label={total?.value ? t('search.filters.show', wordingOf(total)) : t('kit.done')}
        onPress={sheet.close}
        className="flex-1"
      />
    </ButtonRow>
  );

  return (
    <Sheet
      control={sheet}
      title={t('search.filters.title')}
      subtitle={q && props.search.facets && t('search.filters.counting', { q })}
      footer={footer}
    >
      <FacetGroup facet="status">
        <StatusChips {...props} />
      </FacetGroup>
      {plans.length > 0 && (
        <FacetGroup facet="plan">
          {plans.map(({ id, name }) => (
            <FacetChip key={id} facet="plan" value={id} label={name} {...props} />
          ))}
        </FacetGroup>
      )}
      <FacetGroup facet="kyc">
        {KycStatus.options.map((kyc) => (
          <FacetChip key={kyc} facet="kyc" value={kyc} label={t(`merchants.kyc.${kyc}`)} {...props} />
        ))}
      </FacetGroup>
      <FacetGroup facet="country">
        <CountryChips {...props} />
      </FacetGroup>
    </Sheet>
  );
}
