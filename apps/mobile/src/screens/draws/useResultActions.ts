import { formatRange, type Measurement, type Range } from '@venula/domain';
import { appendUnit } from '../../components/measurementText';
import { useLabValueName } from '../../components/useLabValueName';
import { useSaveAction } from '../../components/useSaveAction';
import { useUnitConversion } from '../../components/useUnitConversion';
import { useOverrideActions, useSnapshot } from '../../data';
import { useConfirm } from '../../design-system';
import { useI18n } from '../../i18n';

export interface ResultActions {
  convertUnits: (measurements: Measurement[]) => void;
  /** Asks, then makes `range` the user's own for the lab value of `measurement`. */
  applyOverride: (measurement: Measurement, range: Range) => Promise<void>;
}

export function useResultActions(): ResultActions {
  const { t, language } = useI18n();
  const { overrides } = useSnapshot();
  const { saveOverride } = useOverrideActions();
  const getName = useLabValueName();
  const requestConfirmation = useConfirm();
  const runSave = useSaveAction();
  const convertUnits = useUnitConversion();

  async function applyOverride({ definition }: Measurement, range: Range): Promise<void> {
    const labValueId = definition.id;
    const isConfirmed = await requestConfirmation({
      title: t('draws.override.title'),
      message: t('draws.override.message', {
        name: getName(labValueId),
        range: appendUnit(formatRange(range, language), definition.unit),
      }),
      confirmLabel: t('draws.override.confirm'),
    });
    if (!isConfirmed) return;
    const original = overrides.find((override) => override.labValueId === labValueId) ?? null;
    await runSave(
      () => saveOverride({ labValueId, ...range }, original),
      t('catalogue.override.saved'),
    );
  }

  return { convertUnits, applyOverride };
}
