import { summaryDepthSchema } from '@venula/domain';
import type { ReactNode } from 'react';
import { DeletedDraw } from '../../components/DeletedDraw';
import { Disclaimer } from '../../components/Disclaimer';
import { NeedsConnection } from '../../components/NeedsConnection';
import { useAiGate } from '../../components/useAiGate';
import { useEvaluatedDraw, useIsOnline } from '../../data';
import { Banner, Button, EmptyState, SegmentedControl, StackScreen } from '../../design-system';
import { useI18n } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { GeneratingCard } from './GeneratingCard';
import { SummaryCard } from './SummaryCard';
import { useSummaryState } from './useSummaryState';

const DEPTH_ICONS = {
  simple: 'chatbubble-ellipses-outline',
  explanatory: 'bulb-outline',
  clinical: 'clipboard-outline',
} as const;

export function SummaryScreen({ route }: ScreenProps<'Summary'>): ReactNode {
  const { drawId } = route.params;
  const { t, formatDate } = useI18n();
  const evaluatedDraw = useEvaluatedDraw(drawId);
  const isOnline = useIsOnline();
  const { runWithConsent, consentDialog } = useAiGate();
  const {
    depth,
    selectDepth,
    summary,
    isOutdated,
    isGenerating,
    errorMessage,
    generateSelectedSummary,
  } = useSummaryState(drawId);
  if (evaluatedDraw === null) return <DeletedDraw />;

  // A title that wraps keeps the date on one line.
  const dateText = formatDate(evaluatedDraw.draw.date, 'medium').replaceAll(' ', '\u00a0');
  const footer = (
    <>
      {!isOnline && <NeedsConnection />}
      {isOnline && errorMessage !== null && <Banner variant="error" message={errorMessage} />}
      <Button
        label={t(summary ? 'summary.generateAgain' : 'summary.generate')}
        icon="sparkles"
        variant={summary && !isOutdated ? 'secondary' : 'primary'}
        isBusy={isGenerating}
        isDisabled={!isOnline}
        onPress={() => runWithConsent(() => void generateSelectedSummary())}
      />
      {consentDialog}
    </>
  );

  return (
    <StackScreen title={t('summary.title', { date: dateText })} footer={footer}>
      <SegmentedControl
        label={t('summary.depthLabel')}
        options={summaryDepthSchema.options.map((value) => ({
          value,
          label: t(`summary.depth.${value}`),
        }))}
        value={depth}
        onChange={selectDepth}
      />
      {isGenerating && <GeneratingCard hasSkeleton={summary === null} />}
      {isOutdated && !isGenerating && (
        <Banner
          variant="warning"
          icon="time"
          title={t('summary.outdated.title')}
          message={t('summary.outdated.message')}
        />
      )}
      {summary && <SummaryCard summary={summary} evaluatedDraw={evaluatedDraw} />}
      {summary === null && !isGenerating && (
        <EmptyState
          icon={DEPTH_ICONS[depth]}
          title={t(`summary.introduction.${depth}.title`)}
          message={t(`summary.introduction.${depth}.message`)}
        />
      )}
      <Disclaimer />
    </StackScreen>
  );
}
