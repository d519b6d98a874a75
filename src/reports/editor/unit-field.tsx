import type { ReactElement } from 'react';

import type { Biomarker, ResultRow } from '@/api/schema';
import { strings } from '@/i18n';
import { ChipField } from '@/ui/chip-field';
import type { Option } from '@/ui/option';
import { TextField } from '@/ui/text-field';

const text = strings.reports.results.editor;

// The limit of ResultRowUpdate.unit in server/openapi.yaml.
const MAX_UNIT_LENGTH = 40;

/** The row's own unit keeps its printed spelling as its value, so that choosing it changes nothing. */
function listUnitOptions(units: string[], row: ResultRow | undefined): Option<string>[] {
  const valuesByLabel = new Map(units.map((unit) => [unit, unit]));
  if (row) valuesByLabel.set(row.displayUnit, row.unit);
  return Array.from(valuesByLabel, ([label, value]) => ({ label: label || text.noUnit, value }));
}

interface UnitFieldProps {
  biomarker: Biomarker | undefined;
  row: ResultRow | undefined;
  value: string | null;
  error?: string;
  onChange: (unit: string) => void;
}

/** A choice of the biomarker's units, or free text where the catalogue lists none. */
export function UnitField({
  biomarker,
  row,
  value,
  error,
  onChange,
}: UnitFieldProps): ReactElement {
  const units = biomarker?.units ?? [];
  if (units.length === 0) {
    return (
      <TextField
        label={text.unit}
        placeholder={text.noUnit}
        value={value ?? ''}
        error={error}
        onChangeText={onChange}
        maxLength={MAX_UNIT_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
      />
    );
  }
  const isUnknownUnit = value === row?.unit && !units.includes(row.displayUnit);
  return (
    <ChipField
      label={text.unit}
      hint={isUnknownUnit && row.canonicalValue === null ? text.unknownUnit : undefined}
      error={error}
      options={listUnitOptions(units, row)}
      value={value}
      onChange={onChange}
    />
  );
}
