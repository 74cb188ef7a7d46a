import {
  canAddAsCustom,
  convertLines,
  dismissValueWarnings,
  includeLine,
  updateLine,
  type EvaluatedLine,
} from '@venula/domain';
import { formatResult } from '../../components/measurementText';
import type { IconName } from '../../design-system';
import type { Localization } from '../../i18n';
import type { ReviewEditor } from './useReview';

export type LineSheetName = 'menu' | 'editor' | 'match' | 'photo';

export interface LineAction {
  label: string;
  /** Replaces `label` in the row. */
  shortLabel?: string;
  icon: IconName;
  run: () => void;
  isAvailable: boolean;
  /** Also offered in the row itself, because the line calls for it. */
  isSuggested: boolean;
}

export interface LineControls {
  editor: ReviewEditor;
  hasPhotos: boolean;
  openSheet: (name: LineSheetName, evaluatedLine: EvaluatedLine) => void;
}

type LineActionName =
  | 'confirmMatch'
  | 'changeMatch'
  | 'addAsCustom'
  | 'confirmValue'
  | 'edit'
  | 'convert'
  | 'undoConversion'
  | 'showPhoto'
  | 'include'
  | 'skip';

/** Returns what can be done with a line, in the order of its menu. */
export function createLineActions(
  evaluatedLine: EvaluatedLine,
  { editor, hasPhotos, openSheet }: LineControls,
  { t, language }: Localization,
): Record<LineActionName, LineAction> {
  const { line, definition, status, conversion, isIncluded, needsAttention } = evaluatedLine;
  const isMatchUncertain = line.warningCodes.includes('uncertain_match') && definition !== null;
  const isMatchOpen = needsAttention && (status === 'unmatched' || isMatchUncertain);
  const hasNumberWarning =
    needsAttention && isIncluded && line.warningCodes.some((code) => code !== 'uncertain_match');
  const convertedText = conversion === null ? '' : formatResult(conversion, definition, language);

  return {
    confirmMatch: {
      label: t('reviewLine.confirmMatch'),
      icon: 'checkmark-done-outline',
      run: () => definition && editor.matchLine(line, definition.id),
      isAvailable: isMatchUncertain,
      isSuggested: isMatchOpen,
    },
    changeMatch: {
      label: t('reviewLine.changeMatch'),
      icon: 'search-outline',
      run: () => openSheet('match', evaluatedLine),
      isAvailable: true,
      isSuggested: isMatchOpen,
    },
    addAsCustom: {
      label: t('reviewLine.addAsCustom'),
      icon: 'add-circle-outline',
      run: () => editor.addLineAsCustom(line),
      isAvailable: canAddAsCustom(line) && (!definition?.customRange || isMatchUncertain),
      isSuggested: isMatchOpen && !isMatchUncertain,
    },
    confirmValue: {
      label: t('reviewLine.confirmValue'),
      icon: 'checkmark-outline',
      run: () => editor.editReview((review) => dismissValueWarnings(review, line)),
      isAvailable: hasNumberWarning,
      isSuggested: true,
    },
    edit: {
      label: t('reviewLine.edit'),
      icon: 'create-outline',
      run: () => openSheet('editor', evaluatedLine),
      isAvailable: true,
      isSuggested: hasNumberWarning || status === 'invalid',
    },
    convert: {
      label: t('reviewLine.convert', { result: convertedText }),
      icon: 'swap-horizontal-outline',
      run: () => editor.editReview((review) => convertLines(review, new Set([line.key]))),
      isAvailable: conversion !== null,
      isSuggested: isIncluded,
    },
    undoConversion: {
      label: t('reviewLine.undoConversion'),
      icon: 'arrow-undo-outline',
      run: () =>
        editor.editReview((review) => updateLine(review, line.key, { isConverted: false })),
      isAvailable: line.isConverted,
      isSuggested: false,
    },
    showPhoto: {
      label: t('review.photo.open'),
      shortLabel: t('reviewLine.showPhoto'),
      icon: 'image-outline',
      run: () => openSheet('photo', evaluatedLine),
      isAvailable: hasPhotos,
      isSuggested: hasNumberWarning,
    },
    include: {
      label: t(status === 'conflict' ? 'reviewLine.keepBoth' : 'reviewLine.include'),
      icon: 'checkmark-circle-outline',
      run: () => editor.editReview((review) => includeLine(review, evaluatedLine)),
      isAvailable: !isIncluded && status !== 'unmatched' && status !== 'invalid',
      isSuggested: needsAttention,
    },
    skip: {
      label: t('reviewLine.skip'),
      icon: 'remove-circle-outline',
      run: () => editor.editReview((review) => updateLine(review, line.key, { decision: 'skip' })),
      isAvailable: isIncluded || needsAttention,
      isSuggested: needsAttention && !isIncluded,
    },
  };
}
