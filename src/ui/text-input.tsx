import { clsx } from 'clsx';
import type { ReactElement, Ref } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { useTheme } from './theme';
import { MAX_FONT_SCALE, typography } from './tokens';

export interface TextInputProps extends Omit<NativeTextInputProps, 'style'> {
  accessibilityLabel: string;
  ref?: Ref<NativeTextInput>;
}

// The size is set without a line height, which shifts single-line input off centre on iOS.
const inputStyle = { fontSize: typography.label.fontSize };

/** Borderless input in the app's font and colours. Its container draws the border. */
export function TextInput({
  accessibilityLabel,
  className,
  ...inputProps
}: TextInputProps): ReactElement {
  const { colors, scheme } = useTheme();
  return (
    <NativeTextInput
      aria-label={accessibilityLabel}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      cursorColor={colors.accent}
      keyboardAppearance={scheme}
      className={clsx(
        'min-w-0 flex-1 py-3 font-manrope text-primary outline-none placeholder:text-tertiary',
        className,
      )}
      style={inputStyle}
      {...inputProps}
    />
  );
}
