import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactElement } from 'react';

import { formatDate, formatIsoDate, parseDate } from '@/i18n/dates';
import type { FieldProps } from '@/ui/field';
import { SelectField } from '@/ui/select-field';

import { useDevice } from './device';

// Without a minimum, Android's picker stops at 1970 once a maximum is set.
const EARLIEST_DATE = '1900-01-01';

/** Every date is a calendar date in the API's form, such as `2026-03-12`. */
interface DateFieldProps extends FieldProps {
  value: string | null;
  onChange: (value: string) => void;
  placeholder: string;
  /** Where the picker starts while `value` is null. Defaults to `maximumDate`. */
  initialDate?: string;
  minimumDate?: string;
  /** Defaults to today. */
  maximumDate?: string;
  isDisabled?: boolean;
}

export function DateField({
  value,
  onChange,
  minimumDate = EARLIEST_DATE,
  maximumDate = formatIsoDate(new Date()),
  initialDate = maximumDate,
  ...field
}: DateFieldProps): ReactElement {
  const { DatePicker } = useDevice();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        {...field}
        icon={CalendarDays}
        value={value ? formatDate(value) : null}
        onPress={() => setIsOpen(true)}
      />
      <DatePicker
        title={field.label}
        isOpen={isOpen}
        initialDate={parseDate(value ?? initialDate)}
        minimumDate={parseDate(minimumDate)}
        maximumDate={parseDate(maximumDate)}
        onCancel={() => setIsOpen(false)}
        onSelect={(date) => {
          setIsOpen(false);
          onChange(formatIsoDate(date));
        }}
      />
    </>
  );
}
