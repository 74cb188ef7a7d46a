import { formatUnit, type LabValueDefinition } from '@venula/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, MIN_TOUCH_SIZE, Text, Touchable } from '../../design-system';
import { useI18n } from '../../i18n';
import { UnitSheet } from './UnitSheet';

const styles = StyleSheet.create({
  button: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 2 },
  unit: { flexShrink: 1 },
});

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
        style={styles.button}
      >
        {/* A zero-width space lets a long unit wrap after a slash. */}
        <Text variant="small" color="textSecondary" style={styles.unit}>
          {unitText.replaceAll('/', '/\u200b')}
        </Text>
        <Icon name="chevron-down" size={13} />
      </Touchable>
      <UnitSheet
        isOpen={isOpen}
        name={name}
        definition={definition}
        unit={unit}
        onSelect={selectUnit}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
