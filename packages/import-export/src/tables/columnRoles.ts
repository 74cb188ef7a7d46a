import { foldText } from '@venula/domain';
import type { Cell } from '../records/sourceRecord.ts';

const RANGE_WORD =
  '(?:ref|reference|referenz|normal|norm|referencia|rango|range|intervalo|lab(?:oratory)? range|laborbereich)';
const LOWER_WORD = '(?:min|minimum|minimo|low|lower|from|von|unten|desde|inferior)';
const UPPER_WORD = '(?:max|maximum|maximo|high|upper|to|bis|oben|hasta|superior)';

function createBoundPattern(boundWord: string, nouns: string): string {
  const limitWord = '(?: (?:limit|bound|value))?';
  return `(?:(?:${RANGE_WORD}|limite|valor)\\w* (?:\\w+ ){0,3})?${boundWord}${limitWord}|${boundWord} ${RANGE_WORD}.*|${nouns}`;
}

/** The titles of each role in English, German and Spanish, folded. The first match wins. */
const TITLE_PATTERNS = {
  ignored: `notes?|notiz(?:en)?|notas?|comments?|kommentare?|comentarios?|bemerkung(?:en)?|anmerkung(?:en)?|observacion(?:es)?|remarks?|lab|labor|laboratory|laboratorio|source|quelle|fuente|doctor|arzt|medico|flag|status|estado|bewertung|fasting|nuchtern|(?:en )?ayunas|reason|anlass|grund|motivo|time|uhrzeit|hora|age|alter|edad|id|nr|no|patient(?: name)?|paciente|target.*|optimal.*|ziel.*|.*(?:birth|geburt|nacimiento).*|dob|(?:marker )?description|beschreibung|descripcion|trend|average|mean|mittelwert|durchschnitt|promedio`,
  labValueId: 'venula id',
  loinc: 'loinc(?: code)?',
  reportDate:
    '(?:report|result|order|entry)(?:ed)? date|date (?:reported|ordered)|reported|(?:befund|eingangs|auftrags)datum|fecha (?:del? )?(?:informe|resultado|solicitud)',
  date: '(?:(?:draw|test|collection|sample|specimen|lab|blood draw) ?)?date(?: (?:time|collected|drawn|of (?:test|draw|collection)))?|collected(?: on| at)?|drawn|(?:abnahme|entnahme|untersuchungs|test|mess|proben|labor)?datum(?: .*)?|(?:blut)?(?:abnahme|entnahme)(?: am)?|fecha(?: .*)?',
  rangeUnit: 'range unit|einheit des bereichs|unidad del rango',
  unit: 'units?(?: of measure(?:ment)?)?|uom|(?:result|value) units?|(?:mass)?einheit(?:en)?|unidad(?:es)?(?: de medida)?|uds?',
  low: createBoundPattern(LOWER_WORD, 'untergrenze|untere grenze'),
  high: createBoundPattern(UPPER_WORD, 'obergrenze|obere grenze'),
  range: `${RANGE_WORD}(?: ?(?:ranges?|intervals?|values?|bereiche?|werte?|normal|de referencia))?|bereich|sollwerte?|valor(?:es)? (?:de referencia|normal(?:es)?)`,
  comparator: 'comparator|operator|operador|vorzeichen',
  specimen: 'specimen|material|muestra|panel|category|kategorie|categoria|gruppe|group|grupo',
  name: '(?:(?:lab |blood )?tests?|(?:bio)?markers?|analytes?|parameters?|components?)(?: ?name)?|name|item|lab values?|(?:labor|blut)(?:werte?|parameter)|untersuchung|analysen?|analyt|bezeichnung|pruebas?|parametros?|analisis|analitos?|(?:bio)?marcador(?:es)?|determinacion(?:es)?|examen|estudio|nombre(?: de .*)?|valor de laboratorio',
  value:
    '(?:test |your |measured |numeric )?(?:values?|results?)|result value|measurement|reading|(?:mess)?werte?|ergebnis(?:se|wert)?|resultat|befund|resultados?|valor(?:es)?',
};

export type ColumnRole = keyof typeof TITLE_PATTERNS;

const ROLE_MATCHERS = Object.entries(TITLE_PATTERNS).map(([role, pattern]) => ({
  role: role as ColumnRole,
  pattern: new RegExp(`^(?:${pattern})$`),
}));
const MAX_TITLE_LENGTH = 60;

/** Returns the role that a column title names. A remark in brackets, as in "Date (D/M/Y)", is dropped. */
export function findColumnRole(title: Cell): ColumnRole | null {
  if (typeof title === 'number' || title === '' || title.length > MAX_TITLE_LENGTH) return null;
  const words = foldText(title)
    .replace(/(?<=\S) ?[([](?!min|max|low|high).*[)\]]$/, '')
    .replace(/[^a-z]+/g, ' ')
    .trim();
  return ROLE_MATCHERS.find(({ pattern }) => pattern.test(words))?.role ?? null;
}
