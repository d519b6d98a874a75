import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { Chip } from './chip';
import type { Option } from './option';

interface FilterChipsProps<Value> {
  accessibilityLabel: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A single-choice row that extends through the screen gutter and scrolls horizontally. */
export function FilterChips<Value>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: FilterChipsProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} className="-mx-gutter">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-gutter"
      >
        {options.map((option) => (
          <Chip
            key={option.label}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ScrollView>
    </View>
  );
}
