import { findLabValue } from '@venula/catalogue';
import {
  formatRange,
  formatUnit,
  getMeasuredId,
  type ContextEntry,
  type CustomLabValue,
  type Draw,
  type ProfileChanges,
  type RangeOverride,
} from '@venula/domain';
import { formatContextEntry } from '../../components/contextEntry';
import { appendUnit, formatResult } from '../../components/measurementText';
import type { RejectedEdit } from '../../data';
import { LANGUAGE_NAMES, type Localization } from '../../i18n';

export interface EditField {
  label: string;
  value: string;
}

interface EditDescription {
  title: string;
  fields: EditField[];
}

interface Wording extends Localization {
  /** Returns the name of a catalogue or custom value by its id. */
  getName: (labValueId: string) => string;
}

type OptionalField = [label: string, value: string | null | undefined | false];

function listFilledFields(fields: OptionalField[]): EditField[] {
  return fields.flatMap(([label, value]) => (value ? [{ label, value }] : []));
}

function describeDraw(draw: Draw, { t, language, formatDate, getName }: Wording): EditDescription {
  const resultFields = draw.results.map((result): OptionalField => [
    getName(getMeasuredId(result)),
    formatResult(result, null, language),
  ]);
  return {
    title: t('sync.subject.draw', { date: formatDate(draw.date) }),
    fields: listFilledFields([
      [t('sync.field.reason'), draw.reason],
      [t('sync.field.fasting'), draw.fasting !== 'unknown' && t(`sync.field.${draw.fasting}`)],
      ...resultFields,
    ]),
  };
}

function describeContextEntry(
  entry: ContextEntry,
  { t, language, formatDate }: Wording,
): EditDescription {
  return {
    title: t(`common.contextKind.${entry.kind}`),
    fields: listFilledFields([
      [t('sync.field.entry'), formatContextEntry(entry, language)],
      [t('sync.field.note'), entry.kind === 'weight' && entry.text],
      [t('sync.field.validFrom'), formatDate(entry.validFrom)],
      [t('sync.field.validTo'), entry.validTo && formatDate(entry.validTo)],
    ]),
  };
}

function describeCustomValue(value: CustomLabValue, { t, language }: Wording): EditDescription {
  return {
    title: t('sync.subject.customValue', { name: value.name }),
    fields: listFilledFields([
      [t('sync.field.unit'), formatUnit(value.unit)],
      [t('sync.field.specimen'), t(`common.specimen.${value.specimen}`)],
      [t('sync.field.range'), formatRange(value, language)],
    ]),
  };
}

function describeOverride(
  override: RangeOverride,
  { t, language, getName }: Wording,
): EditDescription {
  const unit = findLabValue(override.labValueId)?.unit ?? '';
  return {
    title: t('sync.subject.override', { name: getName(override.labValueId) }),
    fields: [
      { label: t('sync.field.range'), value: appendUnit(formatRange(override, language), unit) },
    ],
  };
}

function describeProfileChanges(
  changes: ProfileChanges,
  { t, formatDate, getName }: Wording,
): EditDescription {
  const { birthDate, sex, language, theme, aiConsent, pinnedLabValueIds } = changes;
  const pinnedNames = pinnedLabValueIds?.map(getName).join(', ');
  return {
    title: t('settings.profile.title'),
    fields: listFilledFields([
      [t('auth.profile.birthDate'), birthDate && formatDate(birthDate)],
      [t('auth.profile.sex'), sex && t(`common.sex.${sex}`)],
      [t('settings.language'), language && LANGUAGE_NAMES[language]],
      [t('settings.theme.label'), theme && t(`settings.theme.${theme}`)],
      // Only a withdrawal of consent is queued.
      [t('settings.aiFeatures'), aiConsent === false && t('sync.field.no')],
      [t('sync.field.pinned'), pinnedNames === '' ? t('sync.field.none') : pinnedNames],
    ]),
  };
}

/** Names the record of `edit` and lists the values that the user entered. */
export function describeEdit(edit: RejectedEdit, wording: Wording): EditDescription {
  switch (edit.resource) {
    case 'draw':
      return describeDraw(edit.record, wording);
    case 'contextEntry':
      return describeContextEntry(edit.record, wording);
    case 'customValue':
      return describeCustomValue(edit.record, wording);
    case 'override':
      return describeOverride(edit.record, wording);
    case 'profile':
      return describeProfileChanges(edit.changes, wording);
  }
}

/** The messages of other codes ask to try again, which does not apply to a rejected edit. */
export function describeRejection({ code }: RejectedEdit, { t }: Localization): string {
  switch (code) {
    case 'revision_conflict':
      return t('sync.rejected.conflict');
    case 'not_found':
    case 'date_in_future':
    case 'date_before_birth':
    case 'birth_date_after_draw':
    case 'unknown_lab_value':
    case 'unit_in_use':
    case 'payload_too_large':
      return t(`errors.${code}`);
    default:
      return t('sync.rejected.refused');
  }
}
