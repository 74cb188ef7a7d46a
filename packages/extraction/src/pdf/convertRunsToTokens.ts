import { computeMedian, computeSum, findMinimum } from '../statistics.ts';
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
const UPWARD_ANGLE_DEGREES = 270;
const NUMERIC_DATE = /^\d{1,4}([./-])\d\d?\1\d{2,4}(?: [\d:]+)?$/;
/** Relative to the median font size. Portals print results up to 2.5 times as large as labels. */
const MAX_FONT_SCALE = 3.5;
const MIN_FONT_SCALE = 0.25;
/** In font sizes. Overprinting for a bold face shifts the copy by less. */
const MAX_DUPLICATE_OFFSET = 0.15;

/** Turns the page so that most of its text runs from left to right. */
function rotateRunsUpright(runs: TextRun[]): TextRun[] {
  const groups = [...Map.groupBy(runs, (run) => run.angleDegrees)];
  const [mainAngle = 0] = findMinimum(groups, ([, group]) => -group.length) ?? [];
  const cosine = Math.cos((mainAngle * Math.PI) / 180);
  const sine = Math.sin((mainAngle * Math.PI) / 180);
  return runs.map((run) => ({
    ...run,
    x: run.x * cosine + run.y * sine,
    y: run.y * cosine - run.x * sine,
    angleDegrees: (run.angleDegrees - mainAngle + 360) % 360,
  }));
}

/** Drops turned text, such as a watermark, except the dates that head narrow columns. */
function selectHorizontalRuns(runs: TextRun[]): TextRun[] {
  return runs.flatMap((run) => {
    if (run.angleDegrees === 0) return [run];
    if (run.angleDegrees !== UPWARD_ANGLE_DEGREES || !NUMERIC_DATE.test(run.text)) return [];
    return [
      {
        ...run,
        text: run.text.split(' ')[0] ?? '',
        x: run.x - ASCENT * run.fontSize,
        width: run.fontSize,
      },
    ];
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
  const uprightRuns = selectHorizontalRuns(rotateRunsUpright(runs));
  const medianFontSize = computeMedian(uprightRuns.map((run) => run.fontSize));
  const bodyRuns = uprightRuns.filter(
    ({ fontSize }) =>
      fontSize >= MIN_FONT_SCALE * medianFontSize && fontSize <= MAX_FONT_SCALE * medianFontSize,
  );
  return removeDuplicates(bodyRuns.flatMap(splitRunIntoWords));
}
