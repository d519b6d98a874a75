import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import type { FamilyMember, Relation } from '@/api/schema';
import { strings } from '@/i18n';

const text = strings.family.form;

export const RELATIONS = [
  'parent',
  'sibling',
  'grandparent',
  'child',
  'other',
] as const satisfies Relation[];

// The limits of FamilyMemberCreation in server/openapi.yaml.
export const MAX_CONDITION_LENGTH = 120;
const MAX_ONSET_AGE = 120;

const onsetAgeError = text.invalidOnsetAge(MAX_ONSET_AGE);

export const relativeSchema = z.object({
  relation: z.enum(RELATIONS, text.missingRelation),
  condition: z.string().trim().min(1, text.missingCondition),
  onsetAge: z
    .string()
    .trim()
    .regex(/^\d*$/, onsetAgeError)
    .transform((digits) => (digits === '' ? null : Number(digits)))
    .pipe(z.number().max(MAX_ONSET_AGE, onsetAgeError).nullable()),
});

export type RelativeDetails = z.output<typeof relativeSchema>;
type RelativeInput = z.input<typeof relativeSchema>;
export type RelativeForm = UseFormReturn<RelativeInput, unknown, RelativeDetails>;

export function useRelativeForm(relative?: FamilyMember): RelativeForm {
  return useForm<RelativeInput, unknown, RelativeDetails>({
    resolver: zodResolver(relativeSchema),
    defaultValues: {
      relation: relative?.relation,
      condition: relative?.condition ?? '',
      onsetAge: relative?.onsetAge?.toString() ?? '',
    },
  });
}
