import { convertMeasurements, isConvertible, type Measurement } from '@venula/domain';
import { useDrawActions } from '../data';
import { useI18n } from '../i18n';
import { useSaveAction } from './useSaveAction';

/** Returns a function that stores the convertible `measurements` in the unit of their lab value. */
export function useUnitConversion(): (measurements: Measurement[]) => void {
  const { t } = useI18n();
  const { saveDraw } = useDrawActions();
  const runSave = useSaveAction();

  async function saveConversions(measurements: Measurement[]): Promise<void> {
    for (const { original, results } of convertMeasurements(measurements)) {
      await saveDraw({ ...original, results }, original);
    }
  }

  return (measurements) => {
    const count = measurements.filter(isConvertible).length;
    void runSave(() => saveConversions(measurements), t('result.convert.done', { count }));
  };
}
