import { formatNumber } from '@venula/domain';
import type { Ambiguity, ImportOptions } from '@venula/import-export';
import type { ReactNode } from 'react';
import { Button, EmptyState } from '../../design-system';
import { useI18n, type Localization } from '../../i18n';

interface Choice {
  label: string;
  answer: ImportOptions;
}

function listChoices(ambiguity: Ambiguity, { formatDate, language }: Localization): Choice[] {
  if (ambiguity.option === 'dateOrder') {
    return (['dayFirst', 'monthFirst'] as const).map((dateOrder) => ({
      label: formatDate(ambiguity.readings[dateOrder]),
      answer: { dateOrder },
    }));
  }
  return ([',', '.'] as const).map((decimalSeparator) => ({
    label: formatNumber(ambiguity.readings[decimalSeparator], language),
    answer: { decimalSeparator },
  }));
}

interface AmbiguityQuestionProps {
  ambiguity: Ambiguity;
  onAnswer: (answer: ImportOptions) => void;
}

/** Both readings look alike, so that neither is taken as a recommendation. */
export function AmbiguityQuestion({ ambiguity, onAnswer }: AmbiguityQuestionProps): ReactNode {
  const localization = useI18n();
  const { t } = localization;
  return (
    <EmptyState
      icon={ambiguity.option === 'dateOrder' ? 'calendar-outline' : 'calculator-outline'}
      title={t(`previousApp.${ambiguity.option}`, { text: ambiguity.text })}
      message={t('previousApp.question')}
    >
      {listChoices(ambiguity, localization).map(({ label, answer }) => (
        <Button key={label} label={label} variant="secondary" onPress={() => onAnswer(answer)} />
      ))}
    </EmptyState>
  );
}
