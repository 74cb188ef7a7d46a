import { MAX_CONTEXT_TEXT_LENGTH, type Drug } from '@venula/domain';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useDrugSuggestions } from '../../data';
import { Icon, ListGroup, ListRow, TextField, useFormField, YStack } from '../../design-system';
import { useI18n } from '../../i18n';
import { getDrugCode, type ContextForm } from './contextForm';

/** More rows would lie behind the keyboard. */
const MAX_SUGGESTION_COUNT = 4;

/** Accepts any text. Only a chosen suggestion has an ATC code, and editing the text drops it. */
export function MedicationField({ form }: { form: ContextForm }): ReactNode {
  const { t } = useI18n();
  const { control, setValue } = form;
  const { onChange, ...field } = useFormField({ control, name: 'text' });
  const text = useWatch({ control, name: 'text' });
  const drugCode = useWatch({ control, compute: getDrugCode });
  const [isSuggesting, setIsSuggesting] = useState(false);
  const suggestions = useDrugSuggestions(isSuggesting ? text : '').slice(0, MAX_SUGGESTION_COUNT);

  function changeText(typedText: string): void {
    onChange(typedText);
    setIsSuggesting(true);
  }

  function selectDrug(drug: Drug): void {
    onChange(drug.name);
    setValue('drugName', drug.name);
    setValue('drugCode', drug.atcCode, { shouldDirty: true });
    setIsSuggesting(false);
    Keyboard.dismiss();
  }

  function renderSuggestion(drug: Drug): ReactNode {
    const details = [drug.brandName, t('context.editor.atcCode', { code: drug.atcCode })].filter(
      Boolean,
    );
    return (
      <ListRow
        key={`${drug.atcCode}-${drug.name}`}
        title={drug.name}
        subtitle={details.join(' · ')}
        accessibilityLabel={[drug.name, ...details].join(', ')}
        trailing={<Icon name="add-circle-outline" size={22} color="accent" />}
        onPress={() => selectDrug(drug)}
      />
    );
  }

  return (
    <YStack>
      <TextField
        {...field}
        value={text}
        onChangeText={changeText}
        label={t('context.editor.textLabel.medication')}
        placeholder={t('context.editor.placeholder.medication')}
        hint={
          drugCode === null
            ? t('context.editor.medicationHint')
            : t('context.editor.atcCode', { code: drugCode })
        }
        icon={drugCode === null ? 'search' : 'checkmark-circle'}
        maxLength={MAX_CONTEXT_TEXT_LENGTH}
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => setIsSuggesting(false)}
      />
      {suggestions.length > 0 && <ListGroup isFlat>{suggestions.map(renderSuggestion)}</ListGroup>}
    </YStack>
  );
}
