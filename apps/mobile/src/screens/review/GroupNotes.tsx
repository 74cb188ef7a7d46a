import {
  MAX_RESULTS_PER_DRAW,
  setGroupDate,
  updateGroup,
  type EvaluatedGroup,
  type IsoDate,
} from '@venula/domain';
import type { ReactNode } from 'react';
import { Banner, Chip, ChipRow } from '../../design-system';
import { useI18n } from '../../i18n';
import type { ReviewEditor } from './useReview';

export interface GroupProps {
  evaluatedGroup: EvaluatedGroup;
  editReview: ReviewEditor['editReview'];
}

/** What to check about a group's date, and the draw that its values go to. */
export function GroupNotes({ evaluatedGroup, editReview }: GroupProps): ReactNode {
  const { t, formatDate } = useI18n();
  const { group, errorCode, storedDraw, includedCount } = evaluatedGroup;
  const { key, date, dateWarningCode, isSeparate } = group;

  function chooseDate(chosenDate: IsoDate): void {
    editReview((review) => setGroupDate(review, key, chosenDate));
  }

  if (errorCode === 'date_in_future' || errorCode === 'date_before_birth') {
    return <Banner variant="error" message={t(`errors.${errorCode}`)} />;
  }
  return (
    <>
      {dateWarningCode !== null && (
        <Banner
          variant="warning"
          icon="calendar"
          message={t(`review.group.${dateWarningCode}`)}
          action={
            date === null
              ? undefined
              : { label: t('review.group.confirmDate'), onPress: () => chooseDate(date) }
          }
        />
      )}
      {dateWarningCode === 'ambiguous_date' && (
        <ChipRow>
          {group.dateOptions.map((option) => (
            <Chip
              key={option}
              tone="accent"
              label={formatDate(option)}
              onPress={() => chooseDate(option)}
            />
          ))}
        </ChipRow>
      )}
      {errorCode === 'too_many_results' && (
        <Banner
          variant="error"
          message={t('review.group.too_many_results', { limit: MAX_RESULTS_PER_DRAW })}
        />
      )}
      {storedDraw !== null && includedCount > 0 && (
        <Banner
          icon="git-merge-outline"
          message={t(isSeparate ? 'review.group.separate' : 'review.group.appended')}
          action={{
            label: t(isSeparate ? 'review.group.append' : 'review.group.saveSeparately'),
            onPress: () =>
              editReview((review) => updateGroup(review, key, { isSeparate: !isSeparate })),
          }}
        />
      )}
    </>
  );
}
