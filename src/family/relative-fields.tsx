import { useQuery } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { strings } from '@/i18n';
import { Chip } from '@/ui/chip';
import { ChipField } from '@/ui/chip-field';
import { TextField } from '@/ui/text-field';

import { suggestConditions } from './condition-suggestions';
import { conditionListQuery } from './family-queries';
import { MAX_CONDITION_LENGTH, RELATIONS, type RelativeForm } from './relative-form';

const text = strings.family.form;

const RELATION_OPTIONS = RELATIONS.map((value) => ({
  value,
  label: strings.family.relations[value],
}));

interface ConditionSuggestionsProps {
  typedText: string;
  onSelect: (name: string) => void;
}

function ConditionSuggestions({ typedText, onSelect }: ConditionSuggestionsProps): ReactElement {
  const conditions = useQuery(conditionListQuery).data ?? [];
  return (
    <View className="flex-row flex-wrap gap-x-2">
      {suggestConditions(conditions, typedText).map((name) => (
        <Chip key={name} label={name} icon={Plus} onPress={() => onSelect(name)} />
      ))}
    </View>
  );
}

export function RelativeFields({ control }: Pick<RelativeForm, 'control'>): ReactElement {
  const relation = useController({ control, name: 'relation' });
  const condition = useController({ control, name: 'condition' });
  const onsetAge = useController({ control, name: 'onsetAge' });
  return (
    <>
      <ChipField
        label={text.relation}
        options={RELATION_OPTIONS}
        value={relation.field.value}
        onChange={relation.field.onChange}
        error={relation.fieldState.error?.message}
      />
      <View className="gap-1">
        <TextField
          label={text.condition}
          placeholder={text.conditionPlaceholder}
          maxLength={MAX_CONDITION_LENGTH}
          autoComplete="off"
          returnKeyType="done"
          value={condition.field.value}
          onChangeText={condition.field.onChange}
          error={condition.fieldState.error?.message}
        />
        <ConditionSuggestions
          typedText={condition.field.value}
          onSelect={condition.field.onChange}
        />
      </View>
      <TextField
        label={text.onsetAge}
        hint={text.onsetAgeHint}
        suffix={text.onsetAgeUnit}
        inputMode="numeric"
        value={onsetAge.field.value}
        onChangeText={onsetAge.field.onChange}
        error={onsetAge.fieldState.error?.message}
      />
    </>
  );
}
