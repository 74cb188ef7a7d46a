import { foldText } from '@venula/domain';

const PATIENT_DATA = [
  'age|alter|edad|sexo?|(?:korper)?(?:gewicht|grosse)|weight|height|peso|talla|estatura',
  'bmi|imc|body mass|waist|hip|cintura|taille|blood pressure|blutdruck|presion arterial|tension',
  String.raw`s[yi]stoli\w+|diastoli\w+|puls[eo]?|heart rate|frecuencia|temperatur[ae]?|rr|bp`,
];
const ADMINISTRATION = [
  String.raw`tel\w*fon\w*|tel|fax|phone|seite|page|pagina|hoja|auftrag\w*|folio|patient\w*|paciente`,
  'total a pagar|summe|betrag|control$|testigo',
  String.raw`note|nota|hinweis|comment\w*|comentario\w*|kommentar|bem|bemerkung|observacion\w*|interpreta\w+|beurteilung`,
];
const DEGREE = String.raw`optim\w+|desirable|deseable|borderline|limitrofe|grenzwertig|high|low|alt[oa]|baj[oa]|hoch|niedrig|elevad[oa]|erhoht\w*|normal\w*|moderad[oa]|moderate`;
const RISK_TIERS = [
  `(?:(?:very|muy|sehr|near|casi|above|moderately) )?(?:${DEGREE})(?: (?:high|alto|risk|riesgo|risiko))?$`,
  String.raw`risk|riesgo|risiko|(?:in)?suf+icien\w+|deficien\w+|deficit$|toxi\w+|(?:schwerer |leichter )?mangel`,
  String.raw`(?:pre|pra|non-? ?|no )?diabet\w+|ziel\w*|target|goal|objetivo|graubereich|stage|stadium|estadio|g[1-5][ab]?`,
];
const REFERENCE_GROUPS = [
  String.raw`(?:\w+ )?trime(?:st\w+|non)|fase|\w+ phase|foll?i[ck]+[ue]l\w+$|luteal\w*|ovula\w+|(?:post|pre|pra)?-?menopaus\w+`,
  String.raw`m[ae]n|women|males?|females?|manner|frauen|hombres?|mujer(?:es)?|varones|adult\w*|erwachsene|kinder|children|ninos`,
  String.raw`(?:non-? ?|nicht|no )?(?:smokers?|raucher|fumador\w*)`,
];

const NON_ANALYTE_NAME = new RegExp(
  String.raw`^(?:${[...PATIENT_DATA, ...ADMINISTRATION, ...RISK_TIERS, ...REFERENCE_GROUPS].join('|')})(?![\p{L}\d])`,
  'u',
);

/** Whether `name` starts a line that resembles a row of results and is none. */
export function isNonAnalyteName(name: string): boolean {
  return NON_ANALYTE_NAME.test(foldText(name));
}
