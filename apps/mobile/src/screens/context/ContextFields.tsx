import { MAX_CONTEXT_TEXT_LENGTH, type ContextKind } from '@venula/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import {
  Card,
  FormDateField,
  FormNumberField,
  FormSelectField,
  FormTextField,
  SectionLabel,
} from '../../design-system';
import { useI18n } from '../../i18n';
import type { ContextForm } from './contextForm';
import { CONTEXT_KINDS } from './contextKinds';
import { MedicationField } from './MedicationField';

function ContentField({ form, kind }: { form: ContextForm; kind: ContextKind }): ReactNode {
  const { t } = useI18n();
  if (kind === 'medication') return <MedicationField form={form} />;
  if (kind === 'weight') {
    return (
      <FormNumberField
        control={form.control}
        name="numberValue"
        label={t('context.editor.weight')}
        suffix="kg"
        returnKeyType="done"
      />
    );
  }
  return (
    <FormTextField
      control={form.control}
      name="text"
      label={t(`context.editor.textLabel.${kind}`)}
      placeholder={t(`context.editor.placeholder.${kind}`)}
      maxLength={MAX_CONTEXT_TEXT_LENGTH}
      returnKeyType="done"
    />
  );
}

export function ContextFields({ form }: { form: ContextForm }): ReactNode {
  const { t } = useI18n();
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' });
  const kindOptions = CONTEXT_KINDS.map((value) => ({
    value,
    label: t(`common.contextKind.${value}`),
  }));
  return (
    <>
      <Card gap="4">
        <FormSelectField
          control={control}
          name="kind"
          label={t('context.editor.kind')}
          options={kindOptions}
        />
        <ContentField form={form} kind={kind} />
      </Card>
      <SectionLabel label={t('context.editor.period')} />
      <Card gap="4">
        <FormDateField control={control} name="validFrom" label={t('context.editor.validFrom')} />
        <FormDateField
          control={control}
          name="validTo"
          label={t('context.editor.validTo')}
          placeholder={t('context.editor.ongoing')}
          hint={t(
            kind === 'weight' ? 'context.editor.weightPeriodHint' : 'context.editor.periodHint',
          )}
          isOptional
        />
      </Card>
    </>
  );
}
