import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { Option } from './option';
import { Text } from './text';

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      className="flex-row flex-wrap rounded-field border border-border-strong bg-card p-0.5"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={clsx(
              'min-h-touch min-w-[60px] grow items-center justify-center rounded-tile px-2.5 active:opacity-70',
              isSelected ? 'bg-accent' : 'bg-card',
            )}
          >
            <Text variant="overline" color={isSelected ? 'inverse' : 'secondary'}>
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
