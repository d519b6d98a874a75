import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import type { ResultRow, ResultRowUpdate } from '@/api/schema';
import { strings } from '@/i18n';

import { parseTypedNumber, parseTypedResult, type TypedNumber } from './typed-number';

const messages = strings.reports.results.editor.errors;

function describeNumberError(number: TypedNumber): string {
  return number.status === 'ambiguous'
    ? messages.ambiguousNumber(number.wholeReading, number.decimalReading)
    : messages.invalidNumber;
}

const boundSchema = z.string().transform((input, context) => {
  if (input.trim() === '') return null;
  const number = parseTypedNumber(input);
  if (number.status === 'number') return number.value;
  context.addIssue(describeNumberError(number));
  return z.NEVER;
});

const fieldsSchema = z.object({
  /** Null leaves a line not interpreted. A new row starts with an empty code. */
  biomarkerCode: z.string().min(1, messages.missingBiomarker).nullable(),
  result: z.string().trim().min(1, messages.missingValue),
  /** Null until the member chooses, because a wrong default would misstate the value. */
  unit: z.string().nullable().pipe(z.string(messages.missingUnit)),
  refLow: boundSchema,
  refHigh: boundSchema,
});

const resultSchema = fieldsSchema
  .refine(({ refLow, refHigh }) => refLow === null || refHigh === null || !(refLow > refHigh), {
    path: ['refHigh'],
    error: messages.invertedRange,
  })
  .transform(({ result: input, ...fields }, context): ResultRowUpdate => {
    const result = parseTypedResult(input, fields.unit);
    if (result.status === 'text') return { ...fields, valueText: result.text };
    if (result.status === 'number') {
      return { ...fields, value: result.value, valueDecimals: result.decimals };
    }
    context.addIssue({ code: 'custom', path: ['result'], message: describeNumberError(result) });
    return z.NEVER;
  });

type ResultInput = z.input<typeof resultSchema>;

export type ResultForm = UseFormReturn<ResultInput, unknown, ResultRowUpdate>;

function createDefaultValues(row: ResultRow | undefined): ResultInput {
  if (!row) return { biomarkerCode: '', result: '', unit: '', refLow: '', refHigh: '' };
  // A default range is left blank, or saving would turn it into the lab's.
  const printedRange = row.rangeSource === 'catalogue' ? undefined : row;
  return {
    biomarkerCode: row.biomarkerCode,
    // `displayValue` has the printed precision, and its digit grouping would parse as ambiguous.
    result: row.valueText ?? row.displayValue.replaceAll(',', ''),
    unit: row.unit,
    refLow: printedRange?.refLow?.toString() ?? '',
    refHigh: printedRange?.refHigh?.toString() ?? '',
  };
}

/** Returns the form that edits `row` or, without one, adds a row. It submits a request body. */
export function useResultForm(row: ResultRow | undefined): ResultForm {
  return useForm({ resolver: zodResolver(resultSchema), defaultValues: createDefaultValues(row) });
}
