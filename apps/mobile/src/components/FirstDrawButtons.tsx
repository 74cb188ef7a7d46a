import type { ReactNode } from 'react';
import { useIsOnline } from '../data';
import { Button } from '../design-system';
import { useI18n } from '../i18n';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { NeedsConnection } from './NeedsConnection';

/** The actions of an empty state while the account has no draw. */
export function FirstDrawButtons({ onImportReport }: { onImportReport: () => void }): ReactNode {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  return (
    <>
      {!isOnline && <NeedsConnection />}
      <Button
        label={t('addResults.reportTitle')}
        icon="scan-outline"
        isDisabled={!isOnline}
        onPress={onImportReport}
      />
      <Button
        label={t('addResults.addDraw')}
        icon="create-outline"
        variant="secondary"
        onPress={() => navigation.navigate('DrawEditor')}
      />
    </>
  );
}
