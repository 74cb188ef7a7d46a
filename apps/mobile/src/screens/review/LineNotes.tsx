import type { EvaluatedLine } from '@venula/domain';
import type { ReactNode } from 'react';
import { Banner, Text } from '../../design-system';
import { useI18n } from '../../i18n';
import { formatResult } from './formatResult';

/** Says what to check about a line. */
export function LineNotes({ evaluatedLine }: { evaluatedLine: EvaluatedLine }): ReactNode {
  const { t, language } = useI18n();
  const { line, status, definition, storedResults } = evaluatedLine;
  const warnings = line.warningCodes.map((code) => t(`review.warning.${code}`));
  if (status === 'invalid') warnings.unshift(t('review.line.invalid'));
  if (status === 'conflict') {
    const results = storedResults.map((result) => formatResult(result, definition, language));
    warnings.unshift(t('review.line.conflict', { results: results.join('; ') }));
  }
  return (
    <>
      {warnings.length > 0 && (
        <Banner variant="warning" icon={null} message={warnings.join('\n')} />
      )}
      {line.isConverted && (
        <Text variant="small" color="textSecondary">
          {t('review.line.converted', { result: formatResult(line.result, null, language) })}
        </Text>
      )}
    </>
  );
}
