import type { LabValue } from '@venula/catalogue';
import { formatRange, type Range, type RangeOverride } from '@venula/domain';
import { useCallback, useState, type ReactNode } from 'react';
import { appendUnit } from '../../components/measurementText';
import { useSaveAction } from '../../components/useSaveAction';
import { useOverrideActions } from '../../data';
import { Button, useConfirm, YStack } from '../../design-system';
import { useI18n } from '../../i18n';
import { OverrideSheet } from './OverrideSheet';

interface OverrideButtonsProps {
  labValue: LabValue;
  override: RangeOverride | null;
  defaultRange: Range | null;
}

export function OverrideButtons({
  labValue,
  override,
  defaultRange,
}: OverrideButtonsProps): ReactNode {
  const { t, language } = useI18n();
  const { deleteOverride } = useOverrideActions();
  const requestConfirmation = useConfirm();
  const runSave = useSaveAction();
  const [sheet, setSheet] = useState({ isOpen: false, openingCount: 0, original: override });
  const closeSheet = useCallback(() => setSheet((current) => ({ ...current, isOpen: false })), []);

  function openSheet(): void {
    setSheet({ isOpen: true, openingCount: sheet.openingCount + 1, original: override });
  }

  async function requestDefaultRange(removedOverride: RangeOverride): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('catalogue.override.restoreTitle'),
      message: t('catalogue.override.restoreMessage', {
        range: appendUnit(formatRange(removedOverride, language), labValue.unit),
        name: labValue.shortNames[language],
      }),
      confirmLabel: t('catalogue.override.restore'),
    });
    if (!isConfirmed) return;
    await runSave(() => deleteOverride(removedOverride), t('catalogue.override.restored'));
  }

  return (
    <YStack>
      <Button
        label={t(override ? 'catalogue.override.edit' : 'catalogue.override.action')}
        variant="secondary"
        isCompact
        onPress={openSheet}
      />
      {override && (
        <YStack mt="1" mb={-8}>
          <Button
            label={t('catalogue.override.restore')}
            variant="plain"
            isCompact
            onPress={() => void requestDefaultRange(override)}
          />
        </YStack>
      )}
      <OverrideSheet
        key={sheet.openingCount}
        isOpen={sheet.isOpen}
        labValue={labValue}
        original={sheet.original}
        defaultRange={defaultRange}
        onClose={closeSheet}
      />
    </YStack>
  );
}
