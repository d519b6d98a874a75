import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { DateField } from '@/device/date-field';
import { strings } from '@/i18n';
import { Field } from '@/ui/field';
import { SegmentedControl } from '@/ui/segmented-control';
import { TextButton } from '@/ui/text-button';
import { TextField } from '@/ui/text-field';

import { personalDetailsSchema, type PersonalDetailsForm } from './personal-details';

const text = strings.onboarding.details;

/** The picker opens on an adult's birth year, to shorten scrolling. */
const INITIAL_PICKER_DATE = '1985-01-01';

const sexOptions = personalDetailsSchema.shape.sexAtBirth.options.map((value) => ({
  value,
  label: text.sexes[value],
}));

export function PersonalDetailsFields({ form }: { form: PersonalDetailsForm }): ReactElement {
  const { control } = form;
  const { field: dob } = useController({ control, name: 'dob' });
  const { field: sexAtBirth } = useController({ control, name: 'sexAtBirth' });
  const { field: height, fieldState: heightState } = useController({ control, name: 'heightCm' });

  return (
    <View className="gap-4">
      <View>
        <DateField
          label={text.dateOfBirth}
          placeholder={text.dateOfBirthPlaceholder}
          initialDate={INITIAL_PICKER_DATE}
          value={dob.value}
          onChange={dob.onChange}
        />
        {dob.value !== null && (
          <TextButton
            label={text.clear}
            accessibilityLabel={text.clearDateOfBirth}
            onPress={() => dob.onChange(null)}
            className="absolute -top-3 right-0 justify-end"
          />
        )}
      </View>
      <Field label={text.sexAtBirth}>
        <SegmentedControl
          accessibilityLabel={text.sexAtBirth}
          options={sexOptions}
          value={sexAtBirth.value}
          onChange={sexAtBirth.onChange}
        />
      </Field>
      <TextField
        label={text.height}
        placeholder={text.heightPlaceholder}
        suffix={text.heightUnit}
        error={heightState.error?.message}
        value={height.value}
        onChangeText={height.onChange}
        inputMode="decimal"
      />
    </View>
  );
}
