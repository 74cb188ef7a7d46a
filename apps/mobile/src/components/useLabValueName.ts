import { findLabValue } from '@venula/catalogue';
import { useCallback } from 'react';
import { useCustomValues } from '../data';
import { useI18n } from '../i18n';

/** Returns a function that gives the short name of a catalogue or custom value by its id. */
export function useLabValueName(): (labValueId: string) => string {
  const { language } = useI18n();
  const customValues = useCustomValues();
  return useCallback(
    (labValueId) =>
      findLabValue(labValueId)?.shortNames[language] ??
      customValues.find((customValue) => customValue.id === labValueId)?.name ??
      labValueId,
    [language, customValues],
  );
}
