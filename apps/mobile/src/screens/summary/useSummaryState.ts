import {
  buildSummaryInput,
  getSummaryFingerprint,
  type Summary,
  type SummaryDepth,
} from '@venula/domain';
import { useMemo, useState } from 'react';
import { useErrorMessage } from '../../components/useErrorMessage';
import { useEvaluatedRecord, useSnapshot, useSummary, useSummaryActions } from '../../data';
import { useI18n } from '../../i18n';
import { useServices } from '../../ports/ServicesProvider';

/** Every field but `selectDepth` refers to the selected `depth`. */
interface SummaryState {
  depth: SummaryDepth;
  selectDepth: (depth: SummaryDepth) => void;
  summary: Summary | null;
  isOutdated: boolean;
  isGenerating: boolean;
  errorMessage: string | null;
  /** A failure sets `errorMessage` and does not reject. */
  generateSelectedSummary: () => Promise<void>;
}

type Generation = Pick<SummaryState, 'isGenerating' | 'errorMessage'>;

const IDLE_GENERATION: Generation = { isGenerating: false, errorMessage: null };

function findLatestDepth(summaries: Summary[]): SummaryDepth | undefined {
  const oldestFirst = [...summaries].sort((first, second) =>
    first.createdAt.localeCompare(second.createdAt),
  );
  return oldestFirst.at(-1)?.depth;
}

/** Starts on the depth of the draw's latest summary, so that a stored text shows at once. */
export function useSummaryState(drawId: string): SummaryState {
  const { language } = useI18n();
  const { device } = useServices();
  const { generateSummary } = useSummaryActions();
  const getErrorMessage = useErrorMessage();
  const snapshot = useSnapshot();
  const record = useEvaluatedRecord();
  const storedSummaries = snapshot.summaries.filter(
    (stored) => stored.drawId === drawId && stored.language === language,
  );
  const [depth, selectDepth] = useState(findLatestDepth(storedSummaries) ?? 'simple');
  const [generations, setGenerations] = useState<Partial<Record<SummaryDepth, Generation>>>({});
  const summary = useSummary({ drawId, depth, language });

  const fingerprint = useMemo(() => {
    const input = buildSummaryInput(snapshot, record, drawId);
    return input && getSummaryFingerprint(input);
  }, [snapshot, record, drawId]);

  function setGeneration(generation: Generation): void {
    setGenerations((current) => ({ ...current, [depth]: generation }));
  }

  async function generateSelectedSummary(): Promise<void> {
    setGeneration({ isGenerating: true, errorMessage: null });
    try {
      await generateSummary({ drawId, depth, language });
      device.playHaptic('success');
      setGeneration(IDLE_GENERATION);
    } catch (error) {
      device.playHaptic('error');
      setGeneration({ isGenerating: false, errorMessage: getErrorMessage(error) });
    }
  }

  return {
    depth,
    selectDepth,
    summary,
    isOutdated: summary !== null && summary.inputFingerprint !== fingerprint,
    ...(generations[depth] ?? IDLE_GENERATION),
    generateSelectedSummary,
  };
}
