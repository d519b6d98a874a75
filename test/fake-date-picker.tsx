import { fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import type { DatePickerProps } from '@/device/date-picker';
import { parseDate } from '@/i18n/dates';

export function FakeDatePicker({ isOpen }: DatePickerProps) {
  return isOpen ? <View testID="date-picker" /> : null;
}

/** Chooses `isoDate` in the open date picker. */
export function selectDate(isoDate: string) {
  fireEvent(screen.getByTestId('date-picker'), 'select', parseDate(isoDate));
}
