import type { Language } from '@venula/domain';
import {
  isConditionMet,
  selectGroupTexts,
  selectMealSensitiveFindings,
  type DrawAnalysis,
} from './analyzeDraw.ts';
import { isCritical } from './deviation.ts';
import { MEASURES, QUESTIONS } from './ruleData.ts';
import { PHRASES } from './wording.ts';

function listLifestyleMeasures(analysis: DrawAnalysis, language: Language): string[] {
  // Advice on diet would suggest that a critical result can be handled at home.
  if (analysis.findings.some(isCritical)) return [];
  // A result that a meal may explain calls for a fasting sample, not for a change of habits.
  const doubtfulFindings =
    analysis.fasting === 'no' ? selectMealSensitiveFindings(analysis.findings) : [];
  const measures = analysis.findings
    .filter((finding) => !doubtfulFindings.includes(finding))
    .flatMap((finding) => MEASURES.filter(({ when }) => isConditionMet(when, [finding])))
    .filter(({ isForAdults }) => !(isForAdults && analysis.isChild));
  return [...new Set(measures)].map(({ text }) => text[language]);
}

/** Returns up to `maxCount` measures that fit the findings, and a caution about medication. */
export function listMeasures(
  analysis: DrawAnalysis,
  maxCount: number,
  language: Language,
): string[] {
  const phrases = PHRASES[language];
  const { findings, fasting, context } = analysis;
  if (findings.length === 0) return [phrases.routineMeasure];

  const measures = listLifestyleMeasures(analysis, language);
  const needsFastingSample =
    fasting !== 'yes' &&
    !findings.some(isCritical) &&
    selectMealSensitiveFindings(findings).length > 0;
  if (needsFastingSample) measures.push(phrases.fastingMeasure);
  if (measures.length === 0) measures.push(phrases.symptomMeasure);
  const hasMedication = context.some(({ kind }) => kind === 'medication');
  return [...measures.slice(0, maxCount), ...(hasMedication ? [phrases.medicationMeasure] : [])];
}

/** Returns at least one and up to `maxCount` questions, the most important first. */
export function listQuestions(
  { groups, counts }: DrawAnalysis,
  maxCount: number,
  language: Language,
): string[] {
  const phrases = PHRASES[language];
  const questions = groups
    .filter(({ findings }) => findings.length > 0)
    .map((group) => selectGroupTexts(QUESTIONS, group, group.findings)[0] ?? group.question)
    .map((question) => question[language]);
  if (counts.notAssessed > 0) questions.push(phrases.notAssessedQuestion);
  return questions.length === 0 ? [phrases.routineQuestion] : questions.slice(0, maxCount);
}
