import { clsx } from 'clsx';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { Keyboard, Pressable } from 'react-native';

import { Field, getFieldBorderClass, type FieldProps } from './field';
import { Icon, type IconComponent } from './icon';
import { Text } from './text';

interface SelectFieldProps extends FieldProps {
  /** The display text of the current choice. */
  value: string | null | undefined;
  placeholder: string;
  onPress: () => void;
  icon?: IconComponent;
  isDisabled?: boolean;
}

/** A field that opens a picker or an option sheet. */
export function SelectField({
  value,
  placeholder,
  onPress,
  icon = ChevronDown,
  isDisabled = false,
  ...field
}: SelectFieldProps): ReactElement {
  return (
    <Field {...field}>
      <Pressable
        role="button"
        aria-label={`${field.label}, ${value ?? placeholder}`}
        disabled={isDisabled}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        className={clsx(
          'min-h-field flex-row items-center gap-2 rounded-field border bg-card px-4 py-2 active:opacity-70',
          getFieldBorderClass(field.error),
          isDisabled && 'opacity-40',
        )}
      >
        <Text color={value ? 'primary' : 'tertiary'} className="flex-1">
          {value ?? placeholder}
        </Text>
        <Icon icon={icon} color="tertiary" size={18} />
      </Pressable>
    </Field>
  );
}
