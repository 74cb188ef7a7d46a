import { computeMedian, computeSum } from '../statistics.ts';
import type { TextToken } from '../textToken.ts';

/** A piece of text that a PDF draws in one font. `x` and `y` are the start of its baseline. */
export interface TextRun {
  text: string;
  x: number;
  y: number;
  width: number;
  fontSize: number;
  angleDegrees: number;
  isMonospaced: boolean;
}

const ASCENT = 0.8;
/** Relative to the median font size. Portals print results up to 2.5 times as large as labels. */
const MAX_FONT_SCALE = 3.5;
const MIN_FONT_SCALE = 0.25;
/** In font sizes. Overprinting for a bold face shifts the copy by less. */
const MAX_DUPLICATE_OFFSET = 0.15;

/** Keeps the runs in the page's main direction, which drops watermarks, and turns them upright. */
function selectUprightRuns(runs: TextRun[]): TextRun[] {
  const groups = [...Map.groupBy(runs, (run) => run.angleDegrees).values()];
  const [mainRuns = []] = groups.sort((first, second) => second.length - first.length);
  return mainRuns.map((run) => {
    const angle = (run.angleDegrees * Math.PI) / 180;
    const x = run.x * Math.cos(angle) + run.y * Math.sin(angle);
    const y = run.y * Math.cos(angle) - run.x * Math.sin(angle);
    return { ...run, x, y };
  });
}

/** The relative widths of a typical proportional font; pdf.js reports only the width of a run. */
function estimateWidth(text: string, isMonospaced: boolean): number {
  if (isMonospaced) return text.length;
  const widths = [...text].map((character) => {
    if (/[\s.,:;'|!ijlftI/()[\]r-]/.test(character)) return 0.29;
    if (/[mwMW%]/.test(character)) return 0.85;
    return /\p{Lu}/u.test(character) ? 0.68 : 0.55;
  });
  return computeSum(widths);
}

function splitRunIntoWords(run: TextRun): TextToken[] {
  const scale = run.width / estimateWidth(run.text, run.isMonospaced);
  const top = run.y - ASCENT * run.fontSize;
  let left = run.x;
  return run.text.split(/(\s+)/).flatMap((text) => {
    const right = left + scale * estimateWidth(text, run.isMonospaced);
    const token = { text, left, right, top, bottom: top + run.fontSize };
    left = right;
    return text.trim() === '' ? [] : [token];
  });
}

function removeDuplicates(tokens: TextToken[]): TextToken[] {
  const tokensByText = Map.groupBy(tokens, (token) => token.text);
  return tokens.filter((token) => {
    const maxOffset = MAX_DUPLICATE_OFFSET * (token.bottom - token.top);
    const original = tokensByText
      .get(token.text)
      ?.find((other) => Math.hypot(other.left - token.left, other.top - token.top) <= maxOffset);
    return original === token;
  });
}

/** Splits runs into words, without watermarks and without text that is drawn twice. */
export function convertRunsToTokens(runs: TextRun[]): TextToken[] {
  const uprightRuns = selectUprightRuns(runs);
  const medianFontSize = computeMedian(uprightRuns.map((run) => run.fontSize));
  const bodyRuns = uprightRuns.filter(
    ({ fontSize }) =>
      fontSize >= MIN_FONT_SCALE * medianFontSize && fontSize <= MAX_FONT_SCALE * medianFontSize,
  );
  return removeDuplicates(bodyRuns.flatMap(splitRunIntoWords));
}
