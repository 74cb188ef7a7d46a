import { labValues } from '@venula/catalogue';
import { languageSchema, summaryDepthSchema } from '@venula/domain';
import { buildContextEntry, buildCustomLabValue, buildProfile } from '@venula/domain/testing';
import { describe, expect, it } from 'vitest';
import { buildAbnormalResults, SAMPLE_DRAWS } from '../../../../test/sampleDraws.ts';
import { buildInput } from '../../../../test/summaryInputs.ts';
import { citesUnknownMeasurement } from '../../languageModel/measurementCheck.ts';
import { composeSummary } from '../composeSummary.ts';

const DEPTHS = summaryDepthSchema.options;
const LANGUAGES = languageSchema.options;
const lowIron = SAMPLE_DRAWS['low iron with thyroid medication'];

function composeText(input, depth, language = 'en') {
  return composeSummary(input, { depth, language }).replaceAll('\u00a0', ' ');
}

function buildMedication(text, drugCode = null) {
  return { contextEntries: [buildContextEntry({ kind: 'medication', text, drugCode })] };
}

describe.each(LANGUAGES)('in %s', (language) => {
  const everyFinding = buildInput(buildAbnormalResults(labValues));
  const inputs = Object.entries({ ...SAMPLE_DRAWS, 'every lab value': everyFinding });

  it.each(inputs)('leaves no gap or placeholder in the texts for %s', (_title, input) => {
    const texts = DEPTHS.map((depth) => composeText(input, depth, language));

    expect(texts.join('\n')).not.toMatch(/undefined|null|NaN|[{}]| {2}|\(\)| [.,]|\.\.|\n{3}/);
  });

  it.each(inputs)('writes three different depths for %s', (_title, input) => {
    expect(new Set(DEPTHS.map((depth) => composeText(input, depth, language))).size).toBe(3);
  });

  it.each(inputs)(
    'cites only measurements of the input in the clinical text for %s',
    (_title, input) => {
      const text = composeSummary(input, { depth: 'clinical', language });

      expect(citesUnknownMeasurement(text, input, language)).toBe(false);
    },
  );

  it('keeps the simple text under 250 words with forty findings', () => {
    const text = composeText(SAMPLE_DRAWS['forty findings'], 'simple', language);

    expect(text.split(/\s+/).length).toBeLessThan(250);
  });
});

describe('the simple depth', () => {
  it.each([
    [
      'de',
      'Ferritin und Hämoglobin liegen unter dem Referenzbereich und sind seit März 2024 gesunken.',
    ],
    ['en', 'Ferritin and haemoglobin are below the range and have fallen since March 2024.'],
    [
      'es',
      'La ferritina y la hemoglobina están por debajo del rango y han bajado desde marzo de 2024.',
    ],
  ])('joins related findings and their change in %s', (language, sentence) => {
    expect(composeText(lowIron, 'simple', language)).toContain(sentence);
  });

  it.each([
    ['de', 'Die Triglyceride liegen leicht über'],
    ['en', 'Triglycerides are slightly above'],
    ['es', 'Los triglicéridos están ligeramente por encima'],
  ])('gives a plural name a plural verb in %s', (language, clause) => {
    expect(composeText(buildInput({ triglycerides: 160 }), 'simple', language)).toContain(clause);
  });

  it('cites no measurement', () => {
    expect(composeText(lowIron, 'simple')).not.toMatch(/ng\/mL|g\/dL|mIU\/L/);
  });

  it('counts the findings that it leaves out', () => {
    expect(composeText(SAMPLE_DRAWS['forty findings'], 'simple')).toContain('Another 34 values');
  });
});

describe('the explanatory depth', () => {
  it('gives a result with its range and its previous result', () => {
    expect(
      composeText(buildInput({ tsh: 4.6 }, { previous: { tsh: 2.9 } }), 'explanatory'),
    ).toContain(
      'At 4.6 mIU/L, TSH is slightly above the range (0.27–4.2). On 12 March 2024 the result was still in range, at 2.9 mIU/L.',
    );
  });

  it('relates values of different groups', () => {
    expect(composeText(buildInput({ ferritin: 400, crp: 30 }), 'explanatory')).toContain(
      'ferritin says little about the iron stores this time',
    );
  });

  it('relates no value that was not measured', () => {
    expect(composeText(buildInput({ tsh: 6 }), 'explanatory')).not.toContain('Free T4');
  });

  it('gives the reason why a result was not assessed', () => {
    expect(composeText(SAMPLE_DRAWS['limits and other units'], 'explanatory')).toContain(
      '(5.1 mmol/L): the unit differs',
    );
  });

  it('does not mention alcohol for a child', () => {
    const profile = buildProfile({ birthDate: '2018-01-01' });

    expect(composeText(buildInput({ ggt: 70 }, { profile }), 'explanatory')).not.toMatch(
      /alcohol/i,
    );
  });

  it('offers no advice on diet beside a critical result', () => {
    expect(composeText(buildInput({ haemoglobin: 6.5, ferritin: 4 }), 'explanatory')).not.toContain(
      'Pulses',
    );
  });
});

describe('the clinical depth', () => {
  it('gives the number, verdict, range and change of a result', () => {
    expect(
      composeText(buildInput({ tsh: 4.6 }, { previous: { tsh: 2.9 } }), 'clinical', 'de'),
    ).toContain(
      '- TSH: 4,6 mIU/L, erhöht (Ref. 0,27–4,2; +1,7 gegenüber 2,9 am 12.03.2024, damals im Bereich)',
    );
  });

  it('lists every result', () => {
    const text = composeText(SAMPLE_DRAWS['forty findings'], 'clinical');

    expect(text.match(/\(ref\. /g)).toHaveLength(40);
  });

  it('lists context that bears on no value', () => {
    expect(composeText(lowIron, 'clinical')).toContain('- Weight: 64.5 kg');
  });
});

describe.each(DEPTHS)('every depth: %s', (depth) => {
  it("names an override as the user's own range", () => {
    expect(composeText(SAMPLE_DRAWS['own ranges'], depth)).toMatch(
      /TSH.*(above the range you set yourself|high \(patient’s own range 0\.5–2\.5)/,
    );
  });

  it('counts results that were not assessed', () => {
    const input = buildInput({ ferritin: 60, crp: { value: 10, comparator: '<' } });

    expect(composeText(input, depth)).toMatch(/one could not be assessed|Not assessed: 1/);
  });

  it('says what returned to its range', () => {
    expect(composeText(lowIron, depth)).toMatch(
      /vitamin D is back in range|Back in range: Vitamin D/i,
    );
  });

  it('calls for prompt advice on a critical result', () => {
    expect(composeText(buildInput({ potassium: 6.5 }), depth)).toMatch(
      /advice today|prompt review/,
    );
  });

  it('mentions a meal beside a value that it raises', () => {
    const input = buildInput({ triglycerides: 220 }, { fasting: 'no' });

    expect(composeText(input, depth)).toMatch(/not taken fasting|Not fasting: Triglycerides/);
  });

  it('says that a draw without values has nothing to summarise', () => {
    expect(composeText(buildInput({}), depth)).toContain('no values yet');
  });

  it("keeps a user's text from starting a heading or filling a placeholder", () => {
    const customValue = buildCustomLabValue({ name: 'A\n## {count} $&' });
    const result = { labValueId: null, customLabValueId: customValue.id, value: 99 };

    expect(composeText(buildInput({ result }, { customValues: [customValue] }), depth)).toContain(
      'A ## {count} $&',
    );
  });
});

describe('context', () => {
  it.each([
    ['its ATC code', buildMedication('My tablet', 'B01AA04')],
    ['a brand name in free text', buildMedication('Marcumar nach Plan')],
  ])('recognises a medication by %s', (_title, context) => {
    expect(composeText(buildInput({ inr: 2.5 }, context), 'simple')).toContain(
      'meant to slow clotting',
    );
  });

  it.each(['Vegan', 'Ovo-lacto-vegetarisch', 'Dieta vegetariana', 'Plant-based'])(
    'recognises the diet "%s"',
    (text) => {
      const input = buildInput({ ferritin: 8 }, { contextEntries: [buildContextEntry({ text })] });

      expect(composeText(input, 'simple')).toContain('less easily from plants');
    },
  );

  it('ignores a negated entry', () => {
    const input = buildInput({ inr: 2.5 }, buildMedication('Marcumar abgesetzt'));

    expect(composeText(input, 'simple')).not.toContain('Marcumar');
  });

  it('leaves out a medication that bears on no finding', () => {
    const input = buildInput({ tsh: 6 }, buildMedication('Ramipril', 'C09AA05'));

    expect(composeText(input, 'explanatory')).not.toContain('Ramipril');
  });

  it('leaves out fasting beside values that a meal does not raise', () => {
    expect(composeText(buildInput({ tsh: 6 }, { fasting: 'no' }), 'simple')).not.toContain(
      'fasting',
    );
  });
});
