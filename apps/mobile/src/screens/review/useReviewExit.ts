import { useEffect, useEffectEvent } from 'react';
import { useDiscardPrompt } from '../../components/useDiscardPrompt';
import { useSuccessToast } from '../../components/useSuccessToast';
import { useI18n } from '../../i18n';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { Submission } from './useSubmission';

/** Asks before the review is left unsaved, and opens what was saved once the server confirms. */
export function useReviewExit({ sentReview, savedDrawIds }: Submission): void {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const showSuccess = useSuccessToast();
  const isSent = sentReview !== null;
  const { skipPrompt } = useDiscardPrompt(true, {
    title: t(isSent ? 'review.discard.unconfirmedTitle' : 'review.discard.title'),
    message: t(isSent ? 'review.discard.unconfirmedMessage' : 'review.discard.message'),
  });

  const openSavedDraws = useEffectEvent(([drawId, ...otherIds]: string[]) => {
    skipPrompt();
    showSuccess(t('review.saved'));
    if (drawId !== undefined && otherIds.length === 0) navigation.replace('DrawDetail', { drawId });
    else navigation.popTo('Tabs', { screen: 'Draws' });
  });

  useEffect(() => {
    if (savedDrawIds !== null) openSavedDraws(savedDrawIds);
  }, [savedDrawIds]);
}
