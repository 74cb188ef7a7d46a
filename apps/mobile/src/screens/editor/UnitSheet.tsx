import { formatUnit, MAX_UNIT_LENGTH, unitSchema, type LabValueDefinition } from '@venula/domain';
import type { ReactNode } from 'react';
import { z } from 'zod';
import {
  Button,
  FormTextField,
  Icon,
  ListGroup,
  Sheet,
  Text,
  Touchable,
  useZodForm,
  XStack,
  YStack,
} from '../../design-system';
import { useI18n } from '../../i18n';
import { getUnitOptions } from './unitOptions';

const otherUnitSchema = z.object({ unit: unitSchema.trim().min(1) });

interface UnitChoiceProps {
  definition: LabValueDefinition | undefined;
  unit: string;
  onSelect: (unit: string) => void;
}

function UnitChoice({ definition, unit, onSelect }: UnitChoiceProps): ReactNode {
  const { t } = useI18n();
  const options = definition ? getUnitOptions(definition) : [];
  const isListed = options.some((option) => option.unit === unit);
  const { control, handleSubmit } = useZodForm(otherUnitSchema, { unit: isListed ? '' : unit });
  const submitOtherUnit = handleSubmit((values) => onSelect(values.unit));

  return (
    <>
      <YStack role="radiogroup" aria-label={t('editor.unit.title')}>
        <ListGroup isFlat>
          {options.map((option) => (
            <Touchable
              key={option.unit}
              role="radio"
              aria-checked={option.unit === unit}
              onPress={() => onSelect(option.unit)}
            >
              <XStack py={10} gap="3" items="center">
                <YStack flex={1}>
                  <Text variant="heading">{formatUnit(option.unit) || t('common.noUnit')}</Text>
                  <Text variant="small" color="textSecondary">
                    {t(`editor.unit.${option.relation}`)}
                  </Text>
                </YStack>
                {option.unit === unit && <Icon name="checkmark-circle" size={22} color="accent" />}
              </XStack>
            </Touchable>
          ))}
        </ListGroup>
      </YStack>
      <FormTextField
        control={control}
        name="unit"
        label={t('editor.unit.other')}
        hint={t('editor.unit.otherHint')}
        maxLength={MAX_UNIT_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => void submitOtherUnit()}
      />
      <Button
        label={t('editor.unit.confirm')}
        variant="secondary"
        onPress={() => void submitOtherUnit()}
      />
    </>
  );
}

interface UnitSheetProps extends UnitChoiceProps {
  isOpen: boolean;
  /** The name of the lab value. */
  name: string;
  onClose: () => void;
}

export function UnitSheet({ isOpen, name, onClose, ...choiceProps }: UnitSheetProps): ReactNode {
  const { t } = useI18n();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={`${t('editor.unit.title')} · ${name}`}>
      <UnitChoice {...choiceProps} />
    </Sheet>
  );
}
