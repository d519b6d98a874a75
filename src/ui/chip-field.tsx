import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from './chip';
import { Field, type FieldProps } from './field';
import type { Option } from './option';

interface ChipFieldProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** A labelled single choice whose options wrap onto further lines. */
export function ChipField<Value>({
  options,
  value,
  onChange,
  ...field
}: ChipFieldProps<Value>): ReactElement {
  return (
    <Field {...field}>
      <View role="radiogroup" aria-label={field.label} className="-my-1 flex-row flex-wrap gap-x-2">
        {options.map((option) => (
          <Chip
            key={option.label}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </Field>
  );
}
