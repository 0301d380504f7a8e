import { type AddOn, AddOnFields, typedAmount } from '@payments-admin/contract';
import { t } from 'i18next';
import { AmountField, Hero, SwitchField, TextField, useSchemaForm } from '@/components';
import { useSubscriptionService } from '@/services/subscriptions';
import { RecordForm, type RecordFormProps, type RecordProps, RecordsScreen, useMoney } from '../records';
import { activeChips, activePill } from './offer';
import { priceWarning } from './price-warning';

function AddOnFacts({ record: addOn }: RecordProps<AddOn>) {
  const { money } = useMoney();
  return (
    <Hero
      label={t('billing.eachRenewal')}
      figure={money(addOn.priceMinor)}
      title={addOn.name}
      badge={activePill(addOn)}
    />
  );
}

function AddOnForm(props: RecordFormProps<AddOn>) {
  const { name = '', priceMinor, active = true } = props.record ?? {};
  const { currency, asTyped } = useMoney();
  const form = useSchemaForm(AddOnFields.extend({ priceMinor: typedAmount(currency) }), {
    name,
    priceMinor: asTyped(priceMinor),
    active,
  });
  const { control } = form;
  return (
    <RecordForm
      thing="add_on"
      source={useSubscriptionService().addOns}
      form={form}
      warn={priceWarning('addOnId', props.record)}
      {...props}
    >
      <TextField control={control} name="name" label={t('records.name')} />
      <AmountField
        control={control}
        name="priceMinor"
        label={t('records.price')}
        hint={t('billing.eachRenewal')}
        currency={currency}
      />
      <SwitchField
        control={control}
        name="active"
        label={t('billing.active')}
        hint={t('billing.activeHint')}
      />
    </RecordForm>
  );
}

export function AddOnsScreen() {
  const { addOns } = useSubscriptionService();
  const { money } = useMoney();
  return (
    <RecordsScreen
      thing="add_on"
      icon="extension-puzzle-outline"
      source={addOns}
      chips={activeChips()}
      row={(addOn) => ({
        title: addOn.name,
        value: money(addOn.priceMinor),
        meta: t('billing.eachRenewal'),
        badge: activePill(addOn),
      })}
      Facts={AddOnFacts}
      Form={AddOnForm}
      remove={addOns.remove}
    />
  );
}
