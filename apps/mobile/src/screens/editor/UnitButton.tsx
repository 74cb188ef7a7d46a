import { formatUnit, type LabValueDefinition } from '@venula/domain';
import { useState, type ReactNode } from 'react';
import { Icon, MIN_TOUCH_SIZE, Text, Touchable, XStack } from '../../design-system';
import { useI18n } from '../../i18n';
import { getUnitOptions } from './unitOptions';
import { UnitSheet } from './UnitSheet';

interface UnitButtonProps {
  /** The name of the lab value. */
  name: string;
  definition: LabValueDefinition | undefined;
  unit: string;
  onChange: (unit: string) => void;
}

export function UnitButton({ name, definition, unit, onChange }: UnitButtonProps): ReactNode {
  const { t } = useI18n();
  const [isOpen, setIsOpen] = useState(false);
  const unitText = formatUnit(unit) || t('common.noUnit');

  function selectUnit(selectedUnit: string): void {
    setIsOpen(false);
    onChange(selectedUnit);
  }

  return (
    <>
      <Touchable
        aria-label={t('editor.unit.label', { name, unit: unitText })}
        onPress={() => setIsOpen(true)}
      >
        <XStack minH={MIN_TOUCH_SIZE} gap={2} items="center">
          {/* A zero-width space lets a long unit wrap after a slash. */}
          <Text variant="small" color="textSecondary" shrink={1}>
            {unitText.replaceAll('/', '/\u200b')}
          </Text>
          <Icon name="chevron-down" size={13} />
        </XStack>
      </Touchable>
      <UnitSheet
        isOpen={isOpen}
        name={name}
        options={definition ? getUnitOptions(definition) : []}
        unit={unit}
        onSelect={selectUnit}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
