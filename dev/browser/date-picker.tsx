import { useRef, type ReactElement } from 'react';

import type { DatePickerProps } from '@/device/date-picker';
import { strings } from '@/i18n';
import { formatIsoDate, parseDate } from '@/i18n/dates';
import { Button } from '@/ui/button';
import { Sheet } from '@/ui/sheet';
import { useTheme } from '@/ui/theme';

export function BrowserDatePicker(props: DatePickerProps): ReactElement {
  const { scheme } = useTheme();
  const input = useRef<HTMLInputElement>(null);

  function submitDate(): void {
    if (input.current?.reportValidity()) props.onSelect(parseDate(input.current.value));
  }

  return (
    <Sheet
      title={props.title}
      isOpen={props.isOpen}
      onClose={props.onCancel}
      footer={<Button label={strings.common.done} onPress={submitDate} />}
    >
      <input
        ref={input}
        required
        type="date"
        aria-label={props.title}
        defaultValue={formatIsoDate(props.initialDate)}
        min={props.minimumDate && formatIsoDate(props.minimumDate)}
        max={props.maximumDate && formatIsoDate(props.maximumDate)}
        className="h-field rounded-field border border-border-strong bg-card px-4 font-manrope text-body text-primary"
        style={{ colorScheme: scheme }}
      />
    </Sheet>
  );
}
