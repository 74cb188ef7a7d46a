import type { ReactNode } from 'react';
import { Text, YStack } from '../design-system';
import { useI18n } from '../i18n';

/** The LOINC licence prescribes this wording, so it is not translated. */
const LOINC_NOTICE =
  'This material contains content from LOINC (http://loinc.org). LOINC is copyright © Regenstrief ' +
  'Institute, Inc. and the Logical Observation Identifiers Names and Codes (LOINC) Committee and ' +
  'is available at no cost under the license at http://loinc.org/license. LOINC® is a registered ' +
  'United States trademark of Regenstrief Institute, Inc.';

const RANGE_DATASET_CREDIT = 'LifeFrom; Caraulani J., Lab Reference Ranges 1.0.0';

/** States where the catalogue comes from, with the notices that its licences require. */
export function CatalogueCredits(): ReactNode {
  const { t } = useI18n();
  const paragraphs = [
    t('catalogue.credits.review'),
    t('catalogue.credits.ranges', { work: RANGE_DATASET_CREDIT }),
    LOINC_NOTICE,
  ];
  return (
    <YStack gap="2">
      {paragraphs.map((paragraph) => (
        <Text key={paragraph} variant="small" color="textTertiary">
          {paragraph}
        </Text>
      ))}
    </YStack>
  );
}
