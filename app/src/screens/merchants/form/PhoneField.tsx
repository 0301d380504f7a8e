import {
  asNationalIn,
  formatPhone,
  type Merchant,
  nationalForms,
  type NewMerchant,
  readPhone,
} from '@payments-admin/contract';
import { useEffect, useEffectEvent } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, type Form, TextField } from '@/components';

/** Reads the number in the form's country, and again whenever that changes. */
export function PhoneField({ form, stored }: { form: Form<NewMerchant>; stored?: Merchant }) {
  const { t } = useTranslation();
  const [phone, country] = useWatch({ control: form.control, name: ['phone', 'country'] });
  const storedNumber = stored?.phone ?? '';
  const asStored = formatPhone(storedNumber);
  // Nothing says whether a stored number was typed without its country's code, so the admin may keep it.
  const asNational = stored && asNationalIn(storedNumber, stored.country, country);
  const show = (text: string): void =>
    form.setValue('phone', text, { shouldDirty: true, shouldValidate: true });

  const readAgain = useEffectEvent(() => {
    const isUntouched = stored && [asStored, nationalForms(storedNumber)[0]].includes(phone);
    if (isUntouched) show(asNational ?? asStored);
    else if (phone) void form.trigger('phone');
  });
  useEffect(() => readAgain(), [country]);

  const number = phone.trim().startsWith('+') ? undefined : readPhone(phone, country);
  return (
    <View>
      <TextField
        control={form.control}
        name="phone"
        kind="phone"
        label={t('merchants.fields.phone')}
        hint={number && t('search.phone.readAs', { number: formatPhone(number) })}
      />
      {phone === asNational && (
        <Button
          compact
          variant="text"
          label={t('search.phone.keep', { number: asStored })}
          onPress={() => show(asStored)}
          className="self-start"
        />
      )}
    </View>
  );
}
