import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Platform, View, type KeyboardTypeOptions } from 'react-native';

import type { Biomarker, ResultRow } from '@/api/schema';
import { strings } from '@/i18n';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';

import { biomarkerListQuery } from '../report-queries';
import { BiomarkerField } from './biomarker-field';
import type { ResultForm } from './result-form';
import { UnitField } from './unit-field';

const text = strings.reports.results.editor;

// The limit of ResultRowUpdate.valueText in server/openapi.yaml.
const MAX_INPUT_LENGTH = 80;

// A result can be a word or have a comparator. Android falls back to its full keyboard for this type.
const RESULT_KEYBOARD = 'numbers-and-punctuation';
// The iOS decimal pad has no minus sign.
const BOUND_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface NumberFieldProps {
  form: ResultForm;
  name: 'result' | 'refLow' | 'refHigh';
  placeholder: string;
  keyboardType: KeyboardTypeOptions;
}

function NumberField({ form, name, ...inputProps }: NumberFieldProps): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref: inputRef, value, onChange } = field;
  return (
    <TextField
      ref={inputRef}
      label={text[name]}
      value={value}
      onChangeText={onChange}
      error={fieldState.error?.message}
      maxLength={MAX_INPUT_LENGTH}
      autoCorrect={false}
      enterKeyHint="done"
      selectTextOnFocus
      {...inputProps}
    />
  );
}

function RangeFields({ form }: { form: ResultForm }): ReactElement {
  return (
    <View className="gap-2">
      <View className="flex-row gap-3">
        {(['refLow', 'refHigh'] as const).map((name) => (
          <View key={name} className="flex-1">
            <NumberField
              form={form}
              name={name}
              placeholder={text.noBound}
              keyboardType={BOUND_KEYBOARD}
            />
          </View>
        ))}
      </View>
      <Text variant="caption" color="tertiary">
        {text.rangeHint}
      </Text>
    </View>
  );
}

/** Returns the printed unit or, for a new row, the only possible one. Null requires a choice. */
function chooseDefaultUnit(row: ResultRow | undefined, units: string[] = []): string | null {
  if (row) return row.unit;
  return units.length > 1 ? null : (units[0] ?? '');
}

interface ResultFieldsProps {
  form: ResultForm;
  row: ResultRow | undefined;
}

export function ResultFields({ form, row }: ResultFieldsProps): ReactElement {
  const code = useController({ control: form.control, name: 'biomarkerCode' });
  const unit = useController({ control: form.control, name: 'unit' });
  const biomarkers = useQuery(biomarkerListQuery).data;
  const biomarker = biomarkers?.find((candidate) => candidate.code === code.field.value);

  function selectBiomarker(selected: Biomarker | undefined): void {
    code.field.onChange(selected?.code ?? null);
    if (selected !== biomarker) unit.field.onChange(chooseDefaultUnit(row, selected?.units));
  }

  return (
    <>
      <BiomarkerField
        code={code.field.value}
        name={code.field.value ? (biomarker?.name ?? row?.name) : undefined}
        error={code.fieldState.error?.message}
        isOptional={row !== undefined}
        onChange={selectBiomarker}
      />
      <NumberField
        form={form}
        name="result"
        placeholder={text.resultPlaceholder}
        keyboardType={RESULT_KEYBOARD}
      />
      {code.field.value !== '' && (
        <UnitField
          biomarker={biomarker}
          row={row}
          value={unit.field.value}
          error={unit.fieldState.error?.message}
          onChange={unit.field.onChange}
        />
      )}
      <RangeFields form={form} />
    </>
  );
}
