import type { ReactNode } from 'react';
import { NeedsConnection } from '../../components/NeedsConnection';
import { useAiGate } from '../../components/useAiGate';
import { useAiConsent, useIsOnline, useSnapshot } from '../../data';
import { Button } from '../../design-system';
import { useI18n } from '../../i18n';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function SummariseFooter({ drawId }: { drawId: string }): ReactNode {
  const { t, language } = useI18n();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const { runWithConsent, consentDialog } = useAiGate();
  const canSummarise = useAiConsent().state === 'on' && isOnline;
  const hasStoredSummary = useSnapshot().summaries.some(
    (summary) => summary.drawId === drawId && summary.language === language,
  );

  function openSummary(): void {
    navigation.navigate('Summary', { drawId });
  }

  return (
    <>
      {!isOnline && <NeedsConnection />}
      <Button
        label={t('draws.summarise')}
        icon="sparkles"
        isDisabled={!isOnline}
        onPress={() => runWithConsent(openSummary)}
      />
      {hasStoredSummary && !canSummarise && (
        <Button label={t('draws.readSummary')} variant="plain" onPress={openSummary} isCompact />
      )}
      {consentDialog}
    </>
  );
}
