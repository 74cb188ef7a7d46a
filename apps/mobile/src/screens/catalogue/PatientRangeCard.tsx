import type { LabValue } from '@venula/catalogue';
import { findEffectiveRange, findRangeRule, formatRange, type Patient } from '@venula/domain';
import type { ReactNode } from 'react';
import { describePatient } from '../../components/drawText';
import { ReferenceBar } from '../../components/ReferenceBar';
import { ValueWithUnit } from '../../components/ValueWithUnit';
import { VerdictChip } from '../../components/VerdictChip';
import { useOverride } from '../../data';
import { Card, Text, XStack, YStack } from '../../design-system';
import { useI18n } from '../../i18n';
import { OverrideButtons } from './OverrideButtons';
import { describeSource, getMissingRangeReason } from './rangeRules';

interface PatientRangeCardProps {
  labValue: LabValue;
  /** The user today. */
  patient: Patient;
}

export function PatientRangeCard({ labValue, patient }: PatientRangeCardProps): ReactNode {
  const { t, language } = useI18n();
  const override = useOverride(labValue.id);
  const range = findEffectiveRange({ definition: labValue, override, patient });
  const rule = findRangeRule(labValue.rangeRules, patient);

  function describeScope(): string {
    if (override === null) return describePatient(patient, t);
    if (rule === null) return t('catalogue.range.noDefault');
    return t('catalogue.range.default', { range: formatRange(rule, language) });
  }

  function describeDefault(): string {
    if (rule !== null) return describeSource(rule, t);
    return t(`catalogue.range.missing.${getMissingRangeReason(labValue.rangeRules, patient.sex)}`);
  }

  return (
    <Card>
      <XStack flexWrap="wrap" columnGap="3" rowGap="1" items="center" justify="space-between">
        <YStack gap={2} shrink={1}>
          <Text variant="label" color={override ? 'accent' : 'textTertiary'} headingLevel={2}>
            {t(override ? 'catalogue.range.ownTitle' : 'catalogue.range.title')}
          </Text>
          <Text variant="small" color="textSecondary">
            {describeScope()}
          </Text>
        </YStack>
        {range === null ? (
          <VerdictChip verdict="no_range" />
        ) : (
          <ValueWithUnit valueText={formatRange(range, language)} unit={labValue.unit} />
        )}
      </XStack>
      <ReferenceBar range={range} />
      {override === null && (
        <Text variant="small" color={range ? 'textTertiary' : 'textSecondary'}>
          {describeDefault()}
        </Text>
      )}
      <OverrideButtons labValue={labValue} override={override} defaultRange={rule} />
    </Card>
  );
}
