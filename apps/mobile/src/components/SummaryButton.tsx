import type { ReactNode } from 'react';
import { useAiConsent, useIsOnline, useSnapshot } from '../data';
import { Button } from '../design-system';
import { useI18n } from '../i18n';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { NeedsConnection } from './NeedsConnection';
import { useAiGate } from './useAiGate';

interface SummaryButtonProps {
  drawId: string;
  /** For a button inside a card. */
  isCompact?: boolean;
}

/** A stored summary stays reachable offline and with AI features off. */
export function SummaryButton({ drawId, isCompact = false }: SummaryButtonProps): ReactNode {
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
        label={t('summary.open')}
        icon="sparkles"
        variant={isCompact ? 'secondary' : 'primary'}
        isCompact={isCompact}
        isDisabled={!isOnline}
        onPress={() => runWithConsent(openSummary)}
      />
      {hasStoredSummary && !canSummarise && (
        <Button label={t('summary.readSaved')} variant="plain" onPress={openSummary} isCompact />
      )}
      {consentDialog}
    </>
  );
}
