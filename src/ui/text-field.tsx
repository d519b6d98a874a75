import { clsx } from 'clsx';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Field, getFieldBorderClass, type FieldProps } from './field';
import { Text } from './text';
import { TextInput, type TextInputProps } from './text-input';

interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'accessibilityLabel' | 'onFocus' | 'onBlur'> {
  /** A unit shown after the value. */
  suffix?: string;
}

export function TextField({
  label,
  hint,
  error,
  suffix,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error}>
      <View
        className={clsx(
          'min-h-field flex-row gap-2 rounded-field border bg-card px-4',
          getFieldBorderClass(error, isFocused),
        )}
      >
        <TextInput
          accessibilityLabel={label}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...inputProps}
        />
        {suffix ? (
          <Text color="tertiary" className="self-center">
            {suffix}
          </Text>
        ) : null}
      </View>
    </Field>
  );
}
