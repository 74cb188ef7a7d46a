import type { EvaluatedLine } from '@venula/domain';
import type { ReactNode } from 'react';
import { describeOriginal, formatResult } from '../../components/measurementText';
import { Banner, Text } from '../../design-system';
import { useI18n } from '../../i18n';

/** Says what to check about a line. */
export function LineNotes({ evaluatedLine }: { evaluatedLine: EvaluatedLine }): ReactNode {
  const localization = useI18n();
  const { t, language } = localization;
  const { line, result, status, definition, storedResults } = evaluatedLine;
  const originalText = describeOriginal(result, localization);
  const warnings = line.warningCodes.map((code) => t(`reviewLine.warning.${code}`));
  if (status === 'invalid') warnings.unshift(t('reviewLine.invalid'));
  if (status === 'conflict') {
    const results = storedResults.map((stored) => formatResult(stored, definition, language));
    warnings.unshift(t('reviewLine.conflict', { results: results.join('; ') }));
  }
  return (
    <>
      {warnings.length > 0 && (
        <Banner variant="warning" icon={null} message={warnings.join('\n')} />
      )}
      {originalText !== null && (
        <Text variant="small" color="textSecondary">
          {originalText}
        </Text>
      )}
    </>
  );
}
