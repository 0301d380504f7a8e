import DateTimePicker from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useState } from 'react';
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

  const toggle = (): void => {
    // The iOS calendar reports only a change, so the day that it opens on could not be picked otherwise.
    if (Platform.OS === 'ios' && !isOpen && !value) onChange(shownDay);
    setOpen(!isOpen);
  };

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
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          value={moment(shownDay).toDate()}
          minimumDate={toDate(min)}
          maximumDate={toDate(max)}
          accentColor={colors.primary}
          themeVariant={scheme}
          onDismiss={() => setOpen(false)}
          onValueChange={(_event, date) => {
            setOpen(Platform.OS === 'ios');
            onChange(moment(date).format(DAY_FORMAT));
          }}
        />
      )}
    </>
  );
}
