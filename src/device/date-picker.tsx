import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { strings } from '@/i18n';
import { Button } from '@/ui/button';
import { Sheet } from '@/ui/sheet';
import { useTheme } from '@/ui/theme';

export interface DatePickerProps {
  title: string;
  isOpen: boolean;
  initialDate: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onSelect: (date: Date) => void;
  onCancel: () => void;
}

// Both platforms use the spinner, which reaches a birth year faster than a calendar does.
function IosDatePicker({
  title,
  isOpen,
  initialDate,
  onSelect,
  onCancel,
  ...limits
}: DatePickerProps): ReactElement {
  const { scheme } = useTheme();
  const [pendingDate, setPendingDate] = useState<Date | null>(null);
  const date = pendingDate ?? initialDate;
  return (
    <Sheet
      title={title}
      isOpen={isOpen}
      onClose={onCancel}
      onClosed={() => setPendingDate(null)}
      footer={<Button label={strings.common.done} onPress={() => onSelect(date)} />}
    >
      <View className="items-center">
        <DateTimePicker
          {...limits}
          display="spinner"
          locale="en-GB"
          themeVariant={scheme}
          value={date}
          onValueChange={(_event, changedDate) => setPendingDate(changedDate)}
        />
      </View>
    </Sheet>
  );
}

// Android's dialog resets to `value` when its props change, so they are fixed while it is open.
function AndroidDateDialog(props: DatePickerProps): ReactElement {
  const [dialog] = useState(
    <DateTimePicker
      display="spinner"
      value={props.initialDate}
      minimumDate={props.minimumDate}
      maximumDate={props.maximumDate}
      onValueChange={(_event, date) => props.onSelect(date)}
      onDismiss={props.onCancel}
    />,
  );
  return dialog;
}

export function NativeDatePicker(props: DatePickerProps): ReactElement | null {
  if (Platform.OS === 'ios') return <IosDatePicker {...props} />;
  return props.isOpen ? <AndroidDateDialog {...props} /> : null;
}
