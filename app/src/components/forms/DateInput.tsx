import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import noop from 'lodash/noop';
import moment from 'moment';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { DAY_FORMAT, formatDate } from '@/lib/dates';
import { useColors, useScheme } from '@/theme';
import { PickerBox } from './FieldFrame';

export interface DateInputProps {
  label: string;
  value: string | null;
  onChange(day: string | null): void;
  min?: string;
  max?: string;
  clearable?: boolean;
  isInvalid?: boolean;
}

const toDate = (day: string | undefined): Date | undefined => (day ? moment(day).toDate() : undefined);

/** Opens Android's dialog, or unfolds the iOS calendar beneath the box. */
export function DateInput({ label, value, onChange, min, max, clearable, isInvalid }: DateInputProps) {
  const colors = useColors();
  const scheme = useScheme();
  const [isOpen, setOpen] = useState(false);
  const today = moment().format(DAY_FORMAT);
  const notBeforeMin = min && min > today ? min : today;
  const shownDay = value ?? (max && max < notBeforeMin ? max : notBeforeMin);

  const calendar = {
    value: moment(shownDay).toDate(),
    minimumDate: toDate(min),
    maximumDate: toDate(max),
    onValueChange: (_event: unknown, date: Date) => onChange(moment(date).format(DAY_FORMAT)),
  };

  const toggle = (): void => {
    // As a component, the dialog would go back to `value` whenever the form was drawn again.
    if (Platform.OS === 'android') return DateTimePickerAndroid.open(calendar);
    // The iOS calendar reports only a change, so the day that it opens on could not be picked otherwise.
    if (!isOpen && !value) onChange(shownDay);
    setOpen(!isOpen);
  };

  useEffect(() => {
    // It fails where the Activity has gone, and the dialog with it.
    if (Platform.OS === 'android') return () => void DateTimePickerAndroid.dismiss('date').catch(noop);
  }, []);

  return (
    <>
      <PickerBox
        label={label}
        shown={value ? formatDate(value) : undefined}
        icon="calendar-outline"
        isInvalid={isInvalid}
        onPress={toggle}
        onClear={clearable ? () => onChange(null) : undefined}
      />
      {isOpen && (
        <DateTimePicker
          mode="date"
          display="inline"
          accentColor={colors.primary}
          themeVariant={scheme}
          {...calendar}
        />
      )}
    </>
  );
}
