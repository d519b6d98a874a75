import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import type { User } from '@/api/schema';
import { strings } from '@/i18n';

// The limits of UserUpdate.heightCm in server/openapi.yaml.
const MIN_HEIGHT_CM = 50;
const MAX_HEIGHT_CM = 272;

const heightError = strings.onboarding.details.invalidHeight(MIN_HEIGHT_CM, MAX_HEIGHT_CM);

export const personalDetailsSchema = z.object({
  dob: z.iso.date().nullable(),
  sexAtBirth: z.enum(['female', 'male', 'unspecified']),
  heightCm: z
    .string()
    .trim()
    // The decimal keypad offers only a comma in some regions.
    .transform((text) => (text === '' ? null : Number(text.replace(',', '.'))))
    .pipe(
      z
        .number(heightError)
        .min(MIN_HEIGHT_CM, heightError)
        .max(MAX_HEIGHT_CM, heightError)
        .nullable(),
    ),
});

export type PersonalDetails = z.output<typeof personalDetailsSchema>;

export type PersonalDetailsForm = UseFormReturn<
  z.input<typeof personalDetailsSchema>,
  unknown,
  PersonalDetails
>;

/** Returns a form whose submitted values are a valid `PATCH /account` body. */
export function usePersonalDetailsForm({ dob, sexAtBirth, heightCm }: User): PersonalDetailsForm {
  return useForm({
    resolver: zodResolver(personalDetailsSchema),
    defaultValues: { dob, sexAtBirth, heightCm: heightCm?.toString() ?? '' },
  });
}
