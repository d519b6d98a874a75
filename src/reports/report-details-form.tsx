import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm, type Control, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import type { Report } from '@/api/schema';
import { DateField } from '@/device/date-field';
import { strings } from '@/i18n';
import { ChipField } from '@/ui/chip-field';
import { TextButton } from '@/ui/text-button';
import { TextField } from '@/ui/text-field';

import { REPORT_TYPES, TYPE_OPTIONS } from './report-types';

const text = strings.reports.fields;

// The limit of ReportUpdate.title in server/openapi.yaml.
const MAX_TITLE_LENGTH = 120;

const newReportSchema = z.object({
  type: z.enum(REPORT_TYPES),
  reportDate: z.iso.date().nullable(),
  title: z.string().trim(),
});

const storedReportSchema = newReportSchema.extend({
  title: z.string().trim().min(1, text.missingTitle),
});

export type ReportDetails = z.infer<typeof newReportSchema>;

/** Returns the form of a stored `report` or, without one, of a new report. */
export function useReportDetailsForm(report?: Report): UseFormReturn<ReportDetails> {
  const { type = 'blood', reportDate = null, title = '' } = report ?? {};
  return useForm({
    resolver: zodResolver(report ? storedReportSchema : newReportSchema),
    values: { type, reportDate, title },
    // Processing can set the date while the member is typing a title.
    resetOptions: { keepDirtyValues: true },
  });
}

interface ReportDetailsFieldsProps {
  control: Control<ReportDetails>;
  /** A new report may leave its title and date to the server. */
  isNewReport?: boolean;
}

export function ReportDetailsFields({
  control,
  isNewReport = false,
}: ReportDetailsFieldsProps): ReactElement {
  const type = useController({ control, name: 'type' });
  const date = useController({ control, name: 'reportDate' });
  const title = useController({ control, name: 'title' });
  return (
    <View className="gap-5">
      <ChipField
        label={text.type}
        options={TYPE_OPTIONS}
        value={type.field.value}
        onChange={type.field.onChange}
      />
      <View>
        <DateField
          label={text.date}
          placeholder={isNewReport ? text.printedDate : text.noDate}
          value={date.field.value}
          onChange={date.field.onChange}
        />
        {isNewReport && date.field.value !== null && (
          <TextButton
            label={text.printedDate}
            className="-mb-3 self-start"
            onPress={() => date.field.onChange(null)}
          />
        )}
      </View>
      <TextField
        label={isNewReport ? text.optionalTitle : text.title}
        placeholder={text.titlePlaceholder}
        maxLength={MAX_TITLE_LENGTH}
        enterKeyHint="done"
        value={title.field.value}
        onChangeText={title.field.onChange}
        error={title.fieldState.error?.message}
      />
    </View>
  );
}
