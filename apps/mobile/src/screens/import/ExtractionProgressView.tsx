import { useEffect, type ReactNode } from 'react';
import { Bar } from 'react-native-progress';
import { useReducedMotion } from 'react-native-reanimated';
import type { ExtractionProgress } from '../../data';
import {
  Button,
  Footnote,
  Icon,
  ListGroup,
  StackScreen,
  Text,
  useColors,
  View,
  XStack,
  YStack,
} from '../../design-system';
import { useI18n } from '../../i18n';
import { useServices } from '../../ports/ServicesProvider';
import { ReportIllustration } from './ReportIllustration';

/** The parts of the bar. The remainder is the matching. */
const UPLOAD_FRACTION = 0.25;
const READING_FRACTION = 0.7;

const STEP_ICONS = {
  done: { name: 'checkmark-circle', color: 'inRange' },
  active: { name: 'sync-circle', color: 'accent' },
  waiting: { name: 'ellipse-outline', color: 'textTertiary' },
} as const;

function getFraction(progress: ExtractionProgress): number {
  if (progress.phase === 'uploading') return progress.fraction * UPLOAD_FRACTION;
  const { readPageCount, pageCount } = progress.pages ?? { readPageCount: 0, pageCount: 1 };
  return UPLOAD_FRACTION + (READING_FRACTION * readPageCount) / Math.max(pageCount, 1);
}

function getActiveStepIndex(progress: ExtractionProgress): number {
  if (progress.phase === 'uploading') return 0;
  const { pages } = progress;
  return pages !== null && pages.readPageCount >= pages.pageCount ? 2 : 1;
}

function getStepState(index: number, activeIndex: number): keyof typeof STEP_ICONS {
  if (index === activeIndex) return 'active';
  return index < activeIndex ? 'done' : 'waiting';
}

function StepRow({ label, state }: { label: string; state: keyof typeof STEP_ICONS }): ReactNode {
  const { t } = useI18n();
  const description = `${label}, ${t(`import.progress.${state}`)}`;
  return (
    <XStack py={13} gap={10} items="center" accessible role="group" aria-label={description}>
      <Icon {...STEP_ICONS[state]} size={21} />
      <Text style={{ flex: 1 }}>{label}</Text>
    </XStack>
  );
}

interface ExtractionProgressViewProps {
  progress: ExtractionProgress;
  onCancel: () => void;
}

export function ExtractionProgressView({
  progress,
  onCancel,
}: ExtractionProgressViewProps): ReactNode {
  const { t } = useI18n();
  const { device } = useServices();
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  useEffect(() => device.keepAwake(), [device]);

  const fraction = getFraction(progress);
  const activeIndex = getActiveStepIndex(progress);
  const steps = [activeIndex === 0 ? 'uploading' : 'uploaded', 'reading', 'matching'] as const;

  function describeProgress(): string {
    if (progress.phase === 'uploading') return t('import.progress.sending');
    if (progress.pages === null) return t('import.progress.starting');
    const { readPageCount, pageCount: total } = progress.pages;
    return t('import.progress.page', { page: Math.min(readPageCount + 1, total), total });
  }

  return (
    <StackScreen
      title={t('import.title')}
      footer={<Button label={t('common.cancel')} variant="secondary" onPress={onCancel} />}
    >
      <YStack pt="6" pb="2" gap="6">
        <ReportIllustration isScanning />
        <YStack gap={2}>
          <Text variant="title" headingLevel={2} align="center">
            {t('import.progress.title')}
          </Text>
          <Text color="textSecondary" align="center" aria-live="polite">
            {describeProgress()}
          </Text>
          <View
            mt="3"
            mx={36}
            accessible
            role="progressbar"
            aria-label={t('import.progress.title')}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={Math.round(fraction * 100)}
          >
            <Bar
              progress={fraction}
              width={null}
              borderWidth={0}
              color={colors.accent}
              unfilledColor={colors.surfaceMuted}
              animated={!isMotionReduced}
              useNativeDriver
            />
          </View>
        </YStack>
      </YStack>
      <ListGroup>
        {steps.map((step, index) => (
          <StepRow
            key={step}
            label={t(`import.progress.${step}`)}
            state={getStepState(index, activeIndex)}
          />
        ))}
      </ListGroup>
      <Footnote icon="lock-closed" text={t('import.privacy')} isCentered />
    </StackScreen>
  );
}
