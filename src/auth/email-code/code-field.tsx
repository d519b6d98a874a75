import { clsx } from 'clsx';
import { useState, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import { strings } from '@/i18n';
import { Field, getFieldBorderClass, type FieldProps } from '@/ui/field';
import { Text } from '@/ui/text';

export const CODE_LENGTH = 6;

interface CodeFieldProps extends Omit<FieldProps, 'label'> {
  code: string;
  onChange: (code: string) => void;
}

/** Digit boxes under one transparent input, so that paste and one-time-code autofill work. */
export function CodeField({ code, onChange, error, hint }: CodeFieldProps): ReactElement {
  const label = strings.auth.emailCode.codeLabel;
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} error={error} hint={hint}>
      <View>
        <View aria-hidden className="flex-row gap-2">
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              className={clsx(
                'min-h-14 flex-1 items-center justify-center rounded-field border bg-card',
                getFieldBorderClass(error, isFocused && index === code.length),
              )}
            >
              <Text variant="title" isNumeric>
                {code[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={label}
          value={code}
          onChangeText={(typedText) => onChange(typedText.replace(/\D/g, '').slice(0, CODE_LENGTH))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          caretHidden
          autoComplete="one-time-code"
          inputMode="numeric"
          // iOS ignores touches on a view whose opacity is 0.01 or less.
          className="absolute inset-0 text-transparent opacity-[0.02] outline-none"
        />
      </View>
    </Field>
  );
}
