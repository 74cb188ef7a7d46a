import { findLabValue } from '@venula/catalogue';
import { defineCustomLabValue, getPatient, type RangeInputs } from '@venula/domain';
import { useCallback } from 'react';
import { useWatch } from 'react-hook-form';
import { useSnapshot } from '../../data';
import type { DrawFormControl } from './drawForm';
import { getEntryLabValueId, type ValueEntry } from './valueEntry';

/** Gives null for a lab value that this release or the account does not know. */
export type FindRangeInputs = (entry: ValueEntry) => RangeInputs | null;

/** Returns the lookup of what judges an entry on the date that the form holds. */
export function useRangeInputs(control: DrawFormControl): FindRangeInputs {
  const { profile, customValues, overrides } = useSnapshot();
  const date = useWatch({ control, name: 'date' });

  return useCallback(
    (entry) => {
      const id = getEntryLabValueId(entry);
      const customValue = customValues.find((candidate) => candidate.id === id);
      const definition = customValue ? defineCustomLabValue(customValue) : findLabValue(id);
      const override = overrides.find(({ labValueId }) => labValueId === id) ?? null;
      return definition && { definition, override, patient: getPatient(profile, date) };
    },
    [profile, customValues, overrides, date],
  );
}
