import { splitName } from '../nameIndex.ts';

/** Folds spelling and inflection across languages: "Kalzium" and "Calcium" give the same stem. */
function createStem(word: string): string {
  if (word.length < 5) return word;
  return word
    .replace(/[kz]/g, 'c')
    .replace(/ph/g, 'f')
    .replace(/th/g, 't')
    .replace(/y/g, 'i')
    .replace(/(\p{L})\1/gu, '$1')
    .replace(/(?<=.{4})(?:[eao]s|e[nr]|[eaos])$/, '');
}

function createStemSet(words: string): Set<string> {
  return new Set(splitName(words).map(createStem));
}

/** Each list starts with the word that stands for the others. */
const SYNONYMS = [
  'anti antibody antibodies antikörper autoantikörper anticuerpos autoanticuerpos ak ab acs aak',
  'total gesamt ges tot',
  'free frei freie libre',
  'ratio quotient quot relación cociente razón index índice',
  'cholesterol cholesterin colesterol chol col cholest',
  'vitamin vit',
  'hämoglobin hemoglobin',
  'absolute abs',
  'direct dir',
  'indirect indir ind',
  'corrected korrigiert korr corregido corr adjusted',
].map((words) => [...createStemSet(words)]);
const CANONICAL_STEMS = new Map(
  SYNONYMS.flatMap((stems) => stems.map((stem) => [stem, stems[0] ?? stem] as const)),
);

/** Words for blood, for the method and for grammar, which leave the analyte the same. */
const NEUTRAL_STEMS = createStemSet(
  `serum ser srm plasma plas pla san suero sérico plasmático sangre sanguíneo blood blut vollblut whole
   edta naf fluorid fluoride citrat heparin hep venös venous venosa kapillär
   im in en de del la el los of the by por nach mit using with method methode método test
   level levels nivel wert spiegel determinación dosaje dosificación bestimmung measurement
   count recuento conteo cuenta zahl anzahl
   eclia clia cmia cia elisa elfa eia ria ia feia lia hplc lcms lc ms ise ifcc jaffe idms dgkc
   enzymatisch enzymatic enzimático enz enzym kinetisch kinetic cinético hexokinase
   photometrisch turbidimetrisch nephelometrisch immunologisch quimioluminiscencia
   roche abbott siemens beckman clauss westergren friedewald
   berechnet ber errechnet rechnerisch calculated calc calculado estimated estimado geschätzt
   quantitativ quant qn cuantitativo automated auto automatizado maschinell masch mikroskopisch
   standardised standardized`,
);

/** Words that a name may add without changing the analyte, unless the catalogue says otherwise. */
const OPTIONAL_STEMS = createStemSet(
  `total absolute relativ rel percent percentage porcentaje prozent valor value basal
   fasting nüchtern nü ayunas ayuno concentration konzentration concentración conc aktivität activity
   ultrasensible ultrasensitiv sensitiv granulozyten`,
);

/** Words that turn a name into that of another analyte, or of a sample under other conditions. */
const DISTINGUISHING_STEMS = createStemSet(
  `anti free ratio direct indirect corrected non nicht no ionisiert ionised ionized iónico
   conjugated konjugiert conjugada unconjugated bioavailable bioverfügbar biodisponible
   receptor binding bindung bindendes saturation sättigung saturación capacity kapazität capacidad
   clearance depuración aclaramiento excretion ausscheidung excreción 24h 24 fraction fraktion fracción
   oxidised oxidized oxidiert oxidada ox small dense sd large particle partículas partikel size remnant
   fetal fötal glycated glykiert glicada reduced isoenzym iso mb bb macro makro bone knochen ósea
   erythrozyten erythrocyte eritrocitario intraerythrozytär intrazellulär rbc
   post postprandial pp carga stimulation stimuliert belastung dexamethason min minutos hour horas std
   pm evening abends vespertino tarde nacht midnight african afroamericano black
   igg iga igm ige subklasse subclass subclase spezifisch specific específica antigen
   reactive reaktiv atypisch atypical immature unreif inmaduros
   ziel zielwert target goal objetivo meta risk risiko riesgo
   cortison kreatin estriol östriol estron dihydro`,
);

/** Returns the stems of `name` that can identify an analyte, in order. */
export function listStems(name: string): string[] {
  // "n." is short for "nach", while the N of "Harnstoff-N" is nitrogen.
  return splitName(name.replace(/\bn\. ?(?=\p{L})/u, ''))
    .map(createStem)
    .filter((stem) => !NEUTRAL_STEMS.has(stem))
    .map((stem) => CANONICAL_STEMS.get(stem) ?? stem);
}

const OPTIONAL = new Set([...OPTIONAL_STEMS].map((stem) => CANONICAL_STEMS.get(stem) ?? stem));

export function isOptionalStem(stem: string): boolean {
  return OPTIONAL.has(stem);
}

export function isDistinguishingStem(stem: string): boolean {
  return DISTINGUISHING_STEMS.has(stem);
}
