import { foldText } from '@venula/domain';

/** Creates a pattern that matches any of `sources` as whole words, at `lastIndex`. */
function createStickyPattern(sources: string[]): RegExp {
  return new RegExp(String.raw`[(\[]?(?:${sources.join('|')})\.?[)\]]?(?=$|[\s,;])`, 'iuy');
}

export const TEXT_RESULT = createStickyPattern([
  String.raw`(?:(?:schwach|leicht|weakly) )?(?:neg|pos)(?:ativ|itiv)?[eoa]?s?`,
  String.raw`(?:(?:non|not|no|nicht|se)[- ]?)?(?:rea[ck]tiv[eoa]?|dete[ck]t(?:ed|able|ado|a)|nachweisbar|nachgewiesen)`,
  'folgt|in (?:arbeit|bearbeitung)|ausstehend|entf[äa]llt|storniert|h[äa]molytisch|kein material',
  String.raw`s\. ?(?:u|bem|text|befund|komm)|siehe \p{L}+|n\. ?[bdn]|o\. ?b|unauff[äa]llig|spuren|vereinzelt|grenzwertig`,
  String.raw`pending|to follow|cancel+ed|see (?:note|comment|below)|traces?|nil|absent|present|none(?: seen)?|tnp|qns|ha?emoly[sz]ed|not (?:done|performed)`,
  String.raw`pendiente|en (?:curso|proceso)|ausentes?|ausencia|presentes?|trazas?|indicios|escas[oa]s?|no (?:contiene|se observan?)|ver (?:nota|comentario)|hemolizad[oa]`,
  'norm(?:al|bereich)',
  String.raw`[<>]? ?1 ?: ?\d+|[<>]? ?1/\d{2,4}|\d{1,3} ?/ ?\d{1,3}`,
]);

const HIGH_FLAG = String.raw`\++|[↑▲⬆⇑↗]+|hh?|hi|high|hoch|erh[öo]ht|alt[oa]|elevad[oa]|above(?: high)?(?: reference)?(?: limit| range| normal)?`;
const LOW_FLAG = String.raw`-+|[↓▼⬇⇓↘]+|ll?|lo|low|niedrig|erniedrigt|vermindert|baj[oa]|disminuid[oa]|below(?: low)?(?: reference)?(?: limit| range| normal)?`;
const OTHER_FLAG = String.raw`(?<=\s[(\[])[abn](?=[)\]] \d)|[*#!]+|abnormal|borderline|critical|[\p{So}\p{Co}]+`;

/** A symbol may be joined to the number that follows it, as in "*244". */
export const FLAG = new RegExp(
  String.raw`[(\[]?[*!]*(?:${HIGH_FLAG}|${LOW_FLAG}|${OTHER_FLAG})[*!]*[)\]]?(?=$|[\s,;])|[*#!↑↓▲▼]+(?=[\d<>\p{L}])`,
  'iuy',
);

export type FlagDirection = 'high' | 'low' | 'unspecified';

export function parseFlag(text: string): FlagDirection {
  const symbol = text.replace(/[()[\]*!]/g, '');
  if (new RegExp(`^(?:${HIGH_FLAG})$`, 'iu').test(symbol)) return 'high';
  return new RegExp(`^(?:${LOW_FLAG})$`, 'iu').test(symbol) ? 'low' : 'unspecified';
}

const RESULT_LABEL =
  /(?:^|\s)(?:resultado|result|ergebnis|(?:ihr |mess)?wert|(?:your )?value|valor(?: (?:hallado|obtenido|encontrado))?|hallado)(?: actual| obtenido)? ?:?$/;
const RANGE_LABEL =
  /(?:^|[\s(])(?:ref\b|referen|v\.? ?[rn]\b|norm(?:al)?(?:bereich|werte?|es)?\b|range\b|rango\b|interval|zielbereich|sollwert|richtwert)[^:]{0,25}:?$/;
/** "In range" and "außerhalb der Norm" assess a result, although they end like the label of a range. */
const VERDICT =
  /^(?:in|within|out of|outside|above|below|im|innerhalb|ausserhalb|uber|unter|oberhalb|unterhalb|en|dentro|fuera|por (?:encima|debajo)) [^:]*$/;
const PREVIOUS_LABEL =
  /^\(?(?:vor(?:wert|befund|ergebnis)e?|letzter wert|zuletzt|(?:previous|prior|last)(?: (?:result|value))?|(?:(?:resultado|valor) )?(?:anterior|previo))(?: (?:vom|am|on|del?))?[ :(]*$/;
const SPECIMEN_LABEL =
  /^\(?(?:(?:tipo de )?muestra|(?:proben|untersuchungs)?material|specimen|sample|especimen)\b/;
const ANNOTATION_LABEL =
  /^\(?(?:metodo(?:logia)?|method(?:e|ology)?|met\.|tecnica|(?:tipo de )?muestra|(?:proben)?material|specimen(?: type)?|sample(?: type)?|equipo|unidad(?:es)?|units?|einheit)(?:\b|:| )/;

/** Whether `text` introduces a result, as "Resultado:" does. */
export function isResultLabel(text: string): boolean {
  const foldedText = foldText(text);
  return RESULT_LABEL.test(foldedText) && !RANGE_LABEL.test(foldedText) && !isPreviousLabel(text);
}

/** Whether `text` introduces a reference range, as "Valor de referencia:" does. */
export function isRangeLabel(text: string): boolean {
  return RANGE_LABEL.test(foldText(text)) && !isVerdict(text);
}

/** Whether `text` says where a result lies relative to its range, as "In range" does. */
export function isVerdict(text: string): boolean {
  const foldedText = foldText(text);
  return VERDICT.test(foldedText) && RANGE_LABEL.test(foldedText);
}

/** Whether `text` states a method, a specimen or a unit, as "Método: HPLC" does. */
export function isAnnotation(text: string): boolean {
  return ANNOTATION_LABEL.test(foldText(text));
}

/** Whether `text` introduces an earlier result, as "Vorwert:" does. */
export function isPreviousLabel(text: string): boolean {
  return PREVIOUS_LABEL.test(foldText(text));
}

export function isSpecimenLabel(text: string): boolean {
  return SPECIMEN_LABEL.test(foldText(text));
}
