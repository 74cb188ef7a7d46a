import type { ReviewSummary } from '@venula/domain';
import type { ReactNode } from 'react';
import { NeedsConnection } from '../../components/NeedsConnection';
import { useErrorMessage } from '../../components/useErrorMessage';
import { useIsOnline, useSession } from '../../data';
import { Banner, Button, Footnote, useLayout, View } from '../../design-system';
import { useI18n } from '../../i18n';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { Submission } from './useSubmission';

interface ReviewFooterProps {
  summary: ReviewSummary;
  submission: Submission;
  onConfirm: () => void;
}

export function ReviewFooter({ summary, submission, onConfirm }: ReviewFooterProps): ReactNode {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const session = useSession();
  const isOnline = useIsOnline();
  const { isTextLarge } = useLayout();
  const getErrorMessage = useErrorMessage();
  const { error, sentReview, isSaving } = submission;
  const isUnconfirmed = sentReview !== null && !isSaving;

  function renderNotice(): ReactNode {
    if (session.status === 'signedIn' && session.isExpired) {
      const action = { label: t('auth.signIn'), onPress: () => navigation.navigate('SignIn') };
      return <Banner variant="error" message={t('errors.unauthorized')} action={action} />;
    }
    if (isUnconfirmed) return <Banner variant="error" message={t('review.unconfirmed')} />;
    if (summary.hasErrors)
      return <Footnote icon="alert-circle-outline" text={t('review.blocked')} />;
    return error !== null && <Banner variant="error" message={getErrorMessage(error)} />;
  }

  function getConfirmLabel(): string {
    if (isUnconfirmed) return t('common.retry');
    const count = summary.includedCount;
    return count === 0 ? t('review.confirmWithoutValues') : t('review.confirm', { count });
  }

  return (
    <>
      {renderNotice()}
      {!isOnline && <NeedsConnection />}
      <View flexDirection={isTextLarge ? 'column-reverse' : 'row'} gap={10}>
        <View minW={108}>
          <Button
            label={t('common.cancel')}
            variant="secondary"
            onPress={() => navigation.goBack()}
          />
        </View>
        <Button
          label={getConfirmLabel()}
          flex={isTextLarge ? undefined : 1}
          isBusy={isSaving}
          isDisabled={!isOnline || summary.hasErrors || summary.isEmpty}
          onPress={onConfirm}
        />
      </View>
    </>
  );
}
