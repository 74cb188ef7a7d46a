import { findLabValue } from '@venula/catalogue';
import {
  addAsCustom,
  changeMatch,
  evaluateReview,
  findRelatedKeys,
  type EvaluatedLine,
  type EvaluatedReview,
  type Review,
  type ReviewLine,
} from '@venula/domain';
import { useMemo, useState } from 'react';
import { v4 as createId } from 'uuid';
import { useLabValueName } from '../../components/useLabValueName';
import { useSnapshot, useToday } from '../../data';
import { useToast } from '../../design-system';
import { useI18n } from '../../i18n';
import { recheckPlausibility } from './recheckPlausibility';

export interface ReviewEditor {
  evaluatedReview: EvaluatedReview;
  editReview: (edit: (review: Review) => Review) => void;
  matchLine: (line: ReviewLine, measuredId: string) => void;
  addLineAsCustom: (line: ReviewLine) => void;
  /** Returns the name of the matched lab value, or the name as read if there is none. */
  getLineName: (evaluatedLine: EvaluatedLine) => string;
}

/** Holds the user's decisions. While `sentReview` is set, it shows that and refuses every edit. */
export function useReview(initialReview: Review, sentReview: EvaluatedReview | null): ReviewEditor {
  const { t } = useI18n();
  const showToast = useToast();
  const account = useSnapshot();
  const today = useToday();
  const getLabValueName = useLabValueName();
  const [review, setReview] = useState(initialReview);
  const evaluatedReview = useMemo(
    () =>
      sentReview ?? evaluateReview(review, { account, today, findCatalogueValue: findLabValue }),
    [sentReview, review, account, today],
  );

  function editReview(edit: (current: Review) => Review): void {
    if (sentReview === null) setReview(edit);
    else showToast(t('review.locked'), 'error');
  }

  function editMatch(line: ReviewLine, edit: (current: Review) => Review): void {
    const relatedKeys = findRelatedKeys(review, line);
    const total = relatedKeys.size;
    if (total > 1 && sentReview === null)
      showToast(t('reviewLine.matchedLines', { total }), 'success');
    editReview((current) => recheckPlausibility(edit(current), relatedKeys));
  }

  function addLineAsCustom(line: ReviewLine): void {
    const options = { storedValues: account.customValues, newId: createId() };
    editMatch(line, (current) => addAsCustom(current, line, options));
  }

  function getLineName({ line, definition }: EvaluatedLine): string {
    if (definition === null) return line.rawName;
    const newCustomValue = review.newCustomValues.find(({ id }) => id === definition.id);
    return newCustomValue?.name ?? getLabValueName(definition.id);
  }

  return {
    evaluatedReview,
    editReview,
    matchLine: (line, id) => editMatch(line, (current) => changeMatch(current, line, id)),
    addLineAsCustom,
    getLineName,
  };
}
