import { findLabValue, type LabValue } from '@venula/catalogue';
import { formatUnit, getPatient, type Profile } from '@venula/domain';
import { memo, type ReactNode } from 'react';
import { getCategoryIcon } from '../../components/categoryIcons';
import { Disclaimer } from '../../components/Disclaimer';
import { useOptionalProfile, useToday } from '../../data';
import { Chip, ChipRow, Columns, Footnote, StackScreen, Text, View } from '../../design-system';
import { useI18n } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { getCategoryName } from './getCategoryName';
import { MeaningsCard } from './MeaningsCard';
import { PatientRangeCard } from './PatientRangeCard';
import { RangeRuleTable } from './RangeRuleTable';
import { TrendButton } from './TrendButton';
import { UnknownLabValue } from './UnknownLabValue';

interface LabValueDetailProps {
  labValue: LabValue;
  profile: Profile | null;
}

/** Memoised, so that an override renders only the range card. */
const LabValueDetail = memo(function LabValueDetail({
  labValue,
  profile,
}: LabValueDetailProps): ReactNode {
  const { t, language } = useI18n();
  const today = useToday();

  const { id, categoryId, specimen, unit, loinc, rangeRules } = labValue;
  const patient = profile && getPatient(profile, today);
  const shortName = labValue.shortNames[language];
  const name = labValue.names[language];
  const ruleTable = <RangeRuleTable labValue={labValue} />;

  return (
    <StackScreen
      title={shortName}
      subtitle={name === shortName ? undefined : name}
      isTitleLarge
      isWide
      actions={<TrendButton labValueId={id} />}
    >
      <View px="1" mt={-4}>
        <ChipRow>
          <Chip
            tone="accent"
            icon={getCategoryIcon(categoryId)}
            label={getCategoryName(categoryId, language)}
          />
          <Chip icon="flask-outline" label={t(`common.specimen.${specimen}`)} />
          <Chip label={formatUnit(unit) || t('common.noUnit')} />
        </ChipRow>
      </View>
      <Columns
        start={
          <>
            {patient && <PatientRangeCard labValue={labValue} patient={patient} />}
            <Text variant="paragraph" color="textSecondary" style={{ padding: 4 }}>
              {labValue.descriptions[language]}
            </Text>
            {patient === null && ruleTable}
          </>
        }
        end={
          <>
            <MeaningsCard labValue={labValue} />
            {patient && rangeRules.length > 0 && ruleTable}
          </>
        }
      />
      {loinc !== null && (
        <Footnote icon="barcode-outline" text={t('catalogue.loincCode', { code: loinc })} />
      )}
      <Disclaimer />
    </StackScreen>
  );
});

export function LabValueScreen({ route }: ScreenProps<'LabValue'>): ReactNode {
  const profile = useOptionalProfile();
  const labValue = findLabValue(route.params.labValueId);
  if (labValue === null) return <UnknownLabValue />;
  return <LabValueDetail labValue={labValue} profile={profile} />;
}
