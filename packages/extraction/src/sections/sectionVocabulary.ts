import { isLabValueName, type SpecimenGroup } from '@venula/catalogue';
import { foldText } from '@venula/domain';
import { removeBrackets } from '../cells/unitText.ts';

/** What the headings above a row say about its sample. */
export interface Section {
  specimen: SpecimenGroup | null;
  bloodGas: 'arterial' | 'venous' | null;
  /** Whether the title names one test, as "Albumin, urine" does, so that the next test ends it. */
  isSingleTest: boolean;
}

export const NO_SECTION: Section = { specimen: null, bloodGas: null, isSingleTest: false };

const SPECIMEN_PATTERNS: [SpecimenGroup, RegExp][] = [
  [
    'urine',
    /\burin|(?:spontan|sammel|morgen|strahl|stunden|\dh)urin|\borinas?\b|harn(?!stoff|s(?:a|ae)ure)|\bsedimento?\b|uroanalisis|urianalisis|\be\.?g\.?o\b|teststreifen|dipstick/,
  ],
  [
    'other',
    /stuhl|\bstool\b|fa?ec(?:al|es)|\bheces\b|\bcopro|liquor|\bcsf\b|\blcr\b|\bliquido\b|\bfluid\b|punktat|speichel|saliva|\bsemen\b|sperm|ejakulat|seminograma/,
  ],
  [
    'blood',
    /serum|suero|serica|plasma|blut|blood|sangre|sanguine|\bedta\b|ha?emato|ha?emogra|hematica|serie (?:roja|blanca)|\bcbc\b|\bfbc\b|gerinnung|coagula|hemostas|gasometria|\bbga\b/,
  ],
];

/** Titles of panels that are measured in blood unless they say otherwise. */
const BLOOD_PANEL =
  /klinische chemie|bioquimica|quimica clinica|(?:clinical |bio)chemistry|metabolic|lipid|hormon|endo[ck]rin|schilddruse|thyroid|tiroid|leber|liver|hepat|niere|renal|kidney|ele[ck]trol[yi]t|ionograma|vitamin|serolog|i[mn]munolog|tumor|stoffwechsel|diabet|enzym|eisen|\biron\b|entzundung|ele[ck]tro(?:ph|f)ores/;
const LETTER_SPACED_WORD = /(?<!\S)(?:\p{L} ){3,}\p{L}(?!\S)/gu;
const BLOOD_GAS = /\bgas(?:es|ometria)?\b|blutgas|\b(?:bga|abg|vbg)\b|saure-? ?basen|acido-? ?base/;

function readBloodGas(foldedTitle: string): Section['bloodGas'] {
  if (!BLOOD_GAS.test(foldedTitle)) return null;
  return /\bveno|\bvbg\b/.test(foldedTitle) ? 'venous' : 'arterial';
}

/** Returns the specimens that `text` names. */
export function findSpecimens(text: string): SpecimenGroup[] {
  const foldedText = foldText(text).replace(
    /(?:occult|okkultes) bl\w+|sangre (?:oculta|en)|blut im|diferentes? a orina/,
    '',
  );
  return SPECIMEN_PATTERNS.filter(([, pattern]) => pattern.test(foldedText)).map(
    ([group]) => group,
  );
}

/** Returns the section that `title` opens, or null if the current one continues. */
export function readSectionTitle(printedTitle: string): Section | null {
  const title = printedTitle.replace(LETTER_SPACED_WORD, (word) => word.replaceAll(' ', ''));
  const foldedTitle = foldText(title);
  const specimens = findSpecimens(title);
  // A letterhead that lists all samples of the order says nothing about the next row.
  if (specimens.length > 1) return NO_SECTION;
  const specimen =
    specimens[0] ?? (BLOOD_PANEL.test(foldedTitle) || BLOOD_GAS.test(foldedTitle) ? 'blood' : null);
  if (specimen === null) return null;
  return {
    specimen,
    bloodGas: readBloodGas(foldedTitle),
    isSingleTest: isLabValueName(title),
  };
}

const SPECIMEN_CODES: [SpecimenGroup, RegExp][] = [
  ['urine', /^(?:U|UR|URI|SU|MU|SPU|U24|24U)$/],
  ['other', /^(?:ST|LQ|LI|LIQ)$/],
  ['blood', /^(?:S|SE|SER|P|PL|E|EB|EP|B|VB|HP|CP|CB|FP|NF)$/],
];

/** Reads the code that some tables print for the sample of each row. */
export function parseSpecimenCode(text: string): SpecimenGroup | null {
  return SPECIMEN_CODES.find(([, pattern]) => pattern.test(removeBrackets(text)))?.[0] ?? null;
}
