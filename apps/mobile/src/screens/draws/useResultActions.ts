import {
  convertResult,
  formatRange,
  type Draw,
  type Measurement,
  type Range,
  type Result,
} from '@venula/domain';
import { useRef } from 'react';
import { useErrorMessage } from '../../components/useErrorMessage';
import { useLabValueName } from '../../components/useLabValueName';
import { useDrawActions, useOverrideActions, useSnapshot } from '../../data';
import { useConfirm, useToast } from '../../design-system';
import { useI18n } from '../../i18n';
import { useServices } from '../../ports/ServicesProvider';
import { appendUnit } from './describeResult';

export interface ResultActions {
  /** Stores `convertedResults` in place of the results that have their ids. */
  saveConversions: (convertedResults: Result[]) => Promise<void>;
  /** Asks, then makes `range` the user's own for the lab value of `measurement`. */
  applyOverride: (measurement: Measurement, range: Range) => Promise<void>;
}

/** Returns the result in the unit of its lab value, or null if there is nothing to convert. */
export function convertMeasurement({ result, definition, range }: Measurement): Result | null {
  return convertResult(result, definition, range);
}

export function useResultActions(draw: Draw): ResultActions {
  const { t, language } = useI18n();
  const { device } = useServices();
  const { overrides } = useSnapshot();
  const { saveDraw } = useDrawActions();
  const { saveOverride } = useOverrideActions();
  const getName = useLabValueName();
  const getErrorMessage = useErrorMessage();
  const requestConfirmation = useConfirm();
  const showToast = useToast();
  const isSavingRef = useRef(false);

  async function runSave(saveEdit: () => Promise<unknown>, successText: string): Promise<void> {
    // A second tap would start from the revision that the first one replaces, and conflict with it.
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    try {
      await saveEdit();
      device.playHaptic('success');
      showToast(successText, 'success');
    } catch (error) {
      showToast(getErrorMessage(error), 'error');
    } finally {
      isSavingRef.current = false;
    }
  }

  async function saveConversions(convertedResults: Result[]): Promise<void> {
    const convertedById = new Map(convertedResults.map((result) => [result.id, result]));
    const results = draw.results.map((result) => convertedById.get(result.id) ?? result);
    const successText = t('draws.convert.done', { count: convertedResults.length });
    await runSave(() => saveDraw({ ...draw, results }, draw), successText);
  }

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
    await runSave(() => saveOverride({ labValueId, ...range }, original), t('draws.override.done'));
  }

  return { saveConversions, applyOverride };
}
