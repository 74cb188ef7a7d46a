import type { ReactNode } from 'react';
import { useSession, useSyncStatus } from '../data';
import { Banner, useConfirm } from '../design-system';
import { useI18n } from '../i18n';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { SyncIndicator } from './SyncIndicator';
import { useErrorToast } from './useErrorToast';

function ExpiredSessionNotice(): ReactNode {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const session = useSession();
  if (session.status !== 'signedIn' || !session.isExpired) return null;

  return (
    <Banner
      variant="warning"
      icon="lock-closed"
      title={t('sync.expired.title')}
      message={t('sync.expired.message')}
      action={{ label: t('sync.expired.action'), onPress: () => navigation.navigate('SignIn') }}
    />
  );
}

function RejectedEditsNotice(): ReactNode {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const count = useSyncStatus().rejectedEdits.length;
  if (count === 0) return null;

  return (
    <Banner
      variant="warning"
      title={t('sync.rejected.summary', { count })}
      message={t('sync.rejected.summaryMessage')}
      action={{
        label: t('sync.rejected.show'),
        onPress: () => navigation.navigate('RejectedEdits'),
      }}
    />
  );
}

function UnreadableEditsNotice(): ReactNode {
  const { t } = useI18n();
  const { unreadableEditCount, discardUnreadableEdits } = useSyncStatus();
  const requestConfirmation = useConfirm();
  const showError = useErrorToast();
  if (unreadableEditCount === 0) return null;

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('sync.unreadable.discardTitle'),
      message: t('sync.unreadable.discardMessage'),
      confirmLabel: t('sync.unreadable.discard'),
      isDestructive: true,
    });
    if (isConfirmed) await discardUnreadableEdits();
  }

  return (
    <Banner
      variant="warning"
      message={t('sync.unreadable.message', { count: unreadableEditCount })}
      action={{
        label: t('sync.unreadable.discard'),
        onPress: () => void confirmDiscard().catch(showError),
      }}
    />
  );
}

/** Everything that keeps an edit from reaching the account. Each tab shows it beneath its title. */
export function SyncNotices(): ReactNode {
  return (
    <>
      <SyncIndicator />
      <ExpiredSessionNotice />
      <RejectedEditsNotice />
      <UnreadableEditsNotice />
    </>
  );
}
