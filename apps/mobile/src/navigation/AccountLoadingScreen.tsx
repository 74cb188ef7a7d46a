import type { ReactNode } from 'react';
import { useSignOut } from '../components/useSignOut';
import { useAccountStatus } from '../data';
import { Button, ErrorState, Logo, PlainScreen, SkeletonList, View } from '../design-system';
import { useI18n } from '../i18n';

/** Shown while a signed-in device has no copy of the record yet. */
export function AccountLoadingScreen(): ReactNode {
  const { t } = useI18n();
  const { status, retry } = useAccountStatus();
  const requestSignOut = useSignOut();
  return (
    <PlainScreen>
      <View px="1" pb="6">
        <Logo />
      </View>
      {status === 'failed' ? (
        <ErrorState
          title={t('common.loadError.title')}
          message={t('common.loadError.message')}
          onRetry={retry}
        >
          <Button label={t('common.signOut')} variant="plain" onPress={requestSignOut} />
        </ErrorState>
      ) : (
        <>
          <SkeletonList rowCount={2} />
          <SkeletonList rowCount={4} />
        </>
      )}
    </PlainScreen>
  );
}
