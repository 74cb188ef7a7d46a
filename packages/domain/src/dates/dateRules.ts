import type { IsoDate } from '../schemas/common.ts';

export function findDrawDateError(
  drawDate: IsoDate,
  limits: { today: IsoDate; birthDate: IsoDate | null },
): 'date_in_future' | 'date_before_birth' | null {
  if (drawDate > limits.today) return 'date_in_future';
  if (limits.birthDate !== null && drawDate < limits.birthDate) return 'date_before_birth';
  return null;
}

export function findBirthDateError(
  birthDate: IsoDate,
  limits: { today: IsoDate; firstDrawDate: IsoDate | null },
): 'date_in_future' | 'birth_date_after_draw' | null {
  if (birthDate > limits.today) return 'date_in_future';
  if (limits.firstDrawDate !== null && birthDate > limits.firstDrawDate) {
    return 'birth_date_after_draw';
  }
  return null;
}
