import {
  findBirthDateError,
  isoDateSchema,
  sexSchema,
  type IsoDate,
  type Sex,
} from '@venula/domain';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { useEvaluatedRecord, useProfile, useToday } from '../data';
import { useZodForm } from '../design-system';

export type ProfileValues = { birthDate: IsoDate; sex: Sex };

/** The form behind `ProfileFields`, filled with what the profile holds so far. */
export function useProfileForm(): UseFormReturn<ProfileValues, unknown, ProfileValues> {
  const { birthDate, sex } = useProfile();
  const today = useToday();
  const firstDrawDate = useEvaluatedRecord().draws.at(-1)?.draw.date ?? null;

  const birthDateSchema = isoDateSchema.superRefine((date, context) => {
    const errorCode = findBirthDateError(date, { today, firstDrawDate });
    if (errorCode !== null) context.addIssue(errorCode);
  });

  return useZodForm(z.object({ birthDate: birthDateSchema, sex: sexSchema }), {
    birthDate: birthDate ?? undefined,
    sex: sex ?? undefined,
  });
}
