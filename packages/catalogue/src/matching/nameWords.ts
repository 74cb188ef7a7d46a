import { splitName } from '../nameIndex.ts';
import { normalizeName } from './normalizeName.ts';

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
  'hämoglobin hemoglobin hb hgb',
  'erythrozyten ery erys rbc hematíes eritrocitario eritrocitaria',
  'thrombozyten thrombo platelet plaquetas plaquetario plaquetar plt trombocitos',
  'mean medio media mittlere mittl promedio average avg',
  'corpuscular korpuskulär corp korp corpusc',
  'concentration konzentration concentración conc konz',
  'volume volumen vol',
  'distribution distribución distrib dist dispersión',
  'width ancho anchura amplitud',
  'kreatinin krea crea creat',
  'glucose glucemia glicemia blutzucker gluc',
  'leukozyten leuko leukos wbc',
  'granulozyten gran granulo grans',
  'albumin alb',
  'globulin glob',
  'saturation sättigung saturación sat',
  'absolute abs',
  'h std stunde hora hour hr hrs',
  'min minuten minutes minutos',
  '1 1a 1st 1ra 1era primera erste first',
  'aminotransferase transferase transaminase',
  'cyclisch cycl zykl',
  'direct dir',
  'indirect indir ind',
  'corrected korrigiert korr corregido corr adjusted',
].map((words) => [...createStemSet(words)]);
const CANONICAL_STEMS = new Map(
  SYNONYMS.flatMap((stems) => stems.map((stem) => [stem, stems[0] ?? stem] as const)),
);

function getCanonicalStem(stem: string): string {
  return CANONICAL_STEMS.get(stem) ?? stem;
}

function createCanonicalSet(words: string): Set<string> {
  return new Set([...createStemSet(words)].map(getCanonicalStem));
}

/** Words for blood, for the method and for grammar, which leave the analyte the same. */
const NEUTRAL_STEMS = createStemSet(
  `serum ser srm plasma plas pla san suero sérico plasmático sangre sanguíneo blood blut vollblut whole
   edta naf fluorid fluoride citrat heparin hep venös venous venosa kapillär
   im in en de del la el los of the by por nach gegen gg contra against mit using with method methode método test
   level levels nivel wert spiegel determinación dosaje dosificación bestimmung measurement
   formel equation ecuación abbreviated observation unidades units est estimación estimation
   lvl result estimate abschätzung estandarizado kompensiert compensado homogen mikr hämolysat
   cómputo contaje número num count ct recuento rcto rec rto conteo cuenta zahl anzahl
   eclia clia cmia cia elisa elfa eia ria ia feia lia hplc lcms lc ms icp gc aas oes cleia eclia ecl clia ifa god pap chod bcg biuret ise ifcc jaffe idms dgkc
   enzymatisch enzymatic enzimático enz enzym kinetisch kinetic cinético hexokinase
   photometrisch turbidimetrisch nephelometrisch immunologisch quimioluminiscencia
   roche abbott siemens beckman clauss westergren friedewald
   berechnet ber errechnet rechnerisch calculated calc calculado estimated estimado geschätzt
   quantitativ quant qn cuantitativo automated auto automatizado semiautomatizado manual maschinell masch mikroskopisch
   standardised standardized generation gen generación opt optimiert reflex w
   direktmessung gemessen measured medido`,
);

/** Words that a name may add without changing the analyte, unless the catalogue says otherwise. */
const OPTIONAL_STEMS = createCanonicalSet(
  `total absolute relativ rel percent percentage porcentaje prozent proz anteil típicos valor value basal
   fasting nüchtern nü ayunas ayuno concentration konzentration concentración conc aktivität activity
   ultrasensible ultrasensitiv sensitiv granulozyten parcial reciente aislada espontánea una micción`,
);

/** Words that turn a name into that of another analyte, or of a sample under other conditions. */
const DISTINGUISHING_STEMS = createCanonicalSet(
  `anti free ratio corrected non nicht no ionisiert ionised ionized iónico
   conjugated konjugiert conjugada unconjugated bioavailable bioverfügbar biodisponible
   transportadora receptor binding bindung bindendes saturation sättigung saturación capacity kapazität capacidad
   clearance depuración aclaramiento excretion ausscheidung excreción 24h 24 fraction fraktion fracción
   oxidised oxidized oxidiert oxidada ox small dense sd large particle partículas partikel size remnant
   fetal fötal glycated glykiert glicada reduced isoenzym iso mb bb macro makro bone knochen ósea
   erythrozyten erythrocyte eritrocitario intraerythrozytär intrazellulär rbc
   post postprandial pp carga stimulation stimuliert belastung dexamethason trh acth peg min h dihydroxy dihidroxi
   pm evening abends vespertino tarde nacht midnight african afroamericano black
   igg iga igm ige subklasse subclass subclase spezifisch specific específica antigen
   reactive reaktiv atypisch atypical immature unreif inmaduros
   ziel zielwert target goal objetivo meta risk risiko riesgo
   cortison kreatin estriol östriol estron dihydro`,
);

/** Returns the stems of `name` that can identify an analyte, in order. */
export function listStems(name: string): string[] {
  return splitName(normalizeName(name))
    .map(createStem)
    .filter((stem) => !NEUTRAL_STEMS.has(stem))
    .map(getCanonicalStem);
}

export function isOptionalStem(stem: string): boolean {
  return OPTIONAL_STEMS.has(stem);
}

export function isDistinguishingStem(stem: string): boolean {
  return DISTINGUISHING_STEMS.has(stem);
}

/** A time such as "2 h" distinguishes an analyte by its number, not by the word. */
export function isTimeStem(stem: string): boolean {
  return stem === 'h' || stem === 'min';
}

/** Whether `text` has a word that would turn a name into that of another analyte. */
export function hasQualifier(text: string): boolean {
  return listStems(text).some((stem) => isDistinguishingStem(stem) && !isTimeStem(stem));
}
