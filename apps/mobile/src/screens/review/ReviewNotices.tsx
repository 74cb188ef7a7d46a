import { convertLines, type ReviewSummary } from '@venula/domain';
import type { ReactNode } from 'react';
import { ConvertAllBanner } from '../../components/ConvertAllBanner';
import { Banner } from '../../design-system';
import { useI18n } from '../../i18n';
import type { ReviewEditor } from './useReview';

interface ReviewNoticesProps {
  editor: ReviewEditor;
  summary: ReviewSummary;
  omittedLineCount: number;
  unreadPageNumbers: number[];
  isFiltered: boolean;
  onFilterChange: (isFiltered: boolean) => void;
}

/** What was found, and what concerns the import as a whole. */
export function ReviewNotices({
  editor,
  summary,
  omittedLineCount,
  unreadPageNumbers,
  isFiltered,
  onFilterChange,
}: ReviewNoticesProps): ReactNode {
  const { t } = useI18n();
  const { groups, customValues, overrides, contextEntries } = editor.evaluatedReview;
  const { attentionCount, groupAttentionCount, convertibleKeys, isEmpty } = summary;
  const needsAttention = attentionCount + groupAttentionCount > 0;
  const restoredValueCount = customValues.filter(({ isRestored }) => isRestored).length;

  const findings = [
    t('review.summary.draws', { count: groups.length }),
    attentionCount > 0 && t('review.summary.values', { count: attentionCount }),
    groupAttentionCount > 0 && t('review.summary.dates', { count: groupAttentionCount }),
    omittedLineCount > 0 && t('review.summary.omitted', { count: omittedLineCount }),
    !needsAttention && t(isEmpty ? 'review.summary.nothingNew' : 'review.summary.unsaved'),
  ].filter(Boolean);
  const restoredRecords = [
    restoredValueCount > 0 && t('review.restored.customValues', { count: restoredValueCount }),
    overrides.length > 0 && t('review.restored.overrides', { count: overrides.length }),
    contextEntries.length > 0 &&
      t('review.restored.contextEntries', { count: contextEntries.length }),
  ].filter(Boolean);
  const filterAction = {
    label: t(isFiltered ? 'review.summary.showAll' : 'review.summary.filter'),
    onPress: () => onFilterChange(!isFiltered),
  };

  return (
    <>
      <Banner
        variant={needsAttention ? 'warning' : 'info'}
        message={findings.join(' ')}
        action={needsAttention || isFiltered ? filterAction : undefined}
      />
      {unreadPageNumbers.length > 0 && (
        <Banner
          variant="error"
          message={t('review.unreadPages', {
            count: unreadPageNumbers.length,
            pages: unreadPageNumbers.join(', '),
          })}
        />
      )}
      <ConvertAllBanner
        convertibleCount={convertibleKeys.size}
        minCount={1}
        onConvert={() => editor.editReview((review) => convertLines(review, convertibleKeys))}
      />
      {restoredRecords.length > 0 && (
        <Banner
          variant="neutral"
          icon="archive-outline"
          title={t('review.restored.title')}
          message={restoredRecords.join(' · ')}
        />
      )}
    </>
  );
}
