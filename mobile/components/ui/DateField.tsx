import { monthOf } from '@flower/domain/dates';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { useScheme } from '@/hooks/ui/usePalette';
import { formatDate } from '@/utils/format/format';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

/** Dates are `YYYY-MM-DD`. */
export interface DateFieldProps extends FieldProps {
  value: string;
  onChange: (date: string) => void;
  /** In a browser, what is typed when it is not a date of this century. Unless it becomes `value`, it is put back. */
  onUnfinished?: (typed: string) => void;
  min?: string;
  max?: string;
}

export function DateField({ value, onChange, onUnfinished, min, max, ...field }: DateFieldProps): ReactElement {
  const [open, setOpen] = useState(false);
  const language = useLanguage();
  const scheme = useScheme();
  // The picker works in the device's zone, so the date goes in and comes out as a local one.
  const picker = {
    value: parseISO(`${value}T12:00`),
    minimumDate: min ? parseISO(min) : undefined,
    maximumDate: max ? parseISO(`${max}T23:59`) : undefined,
    onValueChange(_event: unknown, date: Date) {
      const chosen = format(date, 'yyyy-MM-dd');
      // Turning iOS's month wheel also changes the date, and she has yet to tap the day.
      if (monthOf(chosen) === monthOf(value)) setOpen(false);
      onChange(chosen);
    },
  };
  const show = (): void => (Platform.OS === 'android' ? DateTimePickerAndroid.open(picker) : setOpen(!open));
  return (
    <>
      <PickerField {...field} text={formatDate(value)} icon="calendar-outline" onPress={show} />
      {open && <DateTimePicker {...picker} display="inline" locale={language} themeVariant={scheme} />}
    </>
  );
}
