import { foldText } from '@venula/domain';
import type { Line } from '../cells/cell.ts';

export type DateKind =
  | 'birth'
  | 'previous'
  /** The date of something other than a result: a period, an appointment, a version. */
  | 'unrelated'
  | 'collection'
  | 'receipt'
  | 'order'
  | 'report'
  | 'print'
  /** Labelled only as "Date". */
  | 'generic'
  /** Unlabelled at the start of a line, as in a list of draws. */
  | 'heading'
  | 'unlabelled';

/** Tested in order on folded text, so "previous collection" is previous. */
const LABEL_PATTERNS: [DateKind, RegExp][] = [
  [
    'birth',
    /\bgeb(?:\b|urt|oren|dat)|birth|\bd\.? ?o\.? ?b\b|\bborn\b|\bnac(?:\b|im|id)|\bf\.? ?(?:de )?n(?:ac)?\b|(?:^| )\*$/,
  ],
  ['previous', /\bvor(?:wert|befund|herig|unters)|\bprevi|\bprior\b|anterior/],
  [
    'unrelated',
    /\blast\b|\bletzte|\bultim|\bnext\b|nachste|proxim|\bf\.?u\.?[mr]\b|\blmp\b|\bseit\b|\bsince\b|\bdesde\b|\bab$|\bbis$|gultig|vigen|zeitraum|period|version|\brev(?:ision)?\b|termin\b|appointment|\bcita\b|caduc|expir|effective|a partir|\bas of\b/,
  ],
  [
    'collection',
    /entnahme|entnommen|abnahme|abgenommen|\b(?:entn|abn)\b|probe(?:n)?(?:nahme|datum|gewinnung)|(?:labor(?:werte?)?|werte|probe|material|blutbild) vom|\bcoll(?:ect|\b)|\bdrawn?\b|\btaken\b|\bsampl(?:ed|ing)\b|(?:sample|specimen) date|date of (?:sample|specimen)|obtained|extra[ci]|\btoma(?:da|do)?\b|recolec|recogida|obtencion|muestreo|(?:fecha|f\.) ?(?:y hora )?(?:de )?(?:la )?muestra|analitica(?: del?)?[ :(]*$|^labor(?:werte)?[ :(]*$/,
  ],
  [
    'receipt',
    /eingang|eingegangen|\being\b|erhalten|annahme|recei(?:v|pt)|\brec'?d\b|regist|recep|recib|ingreso|entrada|admision|atencion|llegada/,
  ],
  [
    'order',
    /auftrag|angefordert|anforder|bestellt|\border|request|solicit|peticion|\borden\b|pedido|\bbill/,
  ],
  ['print', /druck|print|impres|download|heruntergeladen|descarga|\bstand\b|generated|generado/],
  [
    'report',
    /befund|ausgang|bericht|freig|validi|erstellt|report|resulted|results? (?:date|on)|fecha.* result|valida|verif|releas|authori[sz]|approv|signed|filed|final|informe|emis|emit|entrega|firma|liberac|salida|cierre|edicion|proces/,
  ],
  ['generic', /datum|\bdate\b|fecha|\bvom$|analisis|\btested\b/],
];

const WEEKDAY_SUFFIX =
  / (?:(?:el|am|on) )?(?:(?:mon|diens|donners|frei|sams|sonn)tag|mittwoch|(?:mon|tues|wednes|thurs|fri|satur|sun)day|lunes|martes|miercoles|jueves|viernes|sabado|domingo|mon|tue|wed|thu|fri|sat|sun|lun|mar|mie|jue|vie|sab|dom|mo|di|mi|do|fr|sa|so)[.,]*(?: den)?$/;
/** A label is the end of the text before a date, which may start with other fields. */
const MAX_LABEL_WORD_COUNT = 7;

export function classifyDateLabel(text: string): DateKind | null {
  const fields = foldText(text)
    .replace(WEEKDAY_SUFFIX, '')
    .split(/[·•;]|, (?=\D{4})|(?<=\p{L}{6})\. (?=\p{L}{4})|:(?=.*\p{L}{3})/u);
  const words = (fields.at(-1) ?? '').trim().split(' ');
  const label = words.slice(-MAX_LABEL_WORD_COUNT).join(' ');
  return LABEL_PATTERNS.find(([, pattern]) => pattern.test(label))?.[0] ?? null;
}

/** Whether a date of `kind` is known to be that of another step than the collection. */
export function isSubstituteKind(kind: DateKind): boolean {
  return kind === 'receipt' || kind === 'order' || kind === 'report' || kind === 'print';
}

/** Whether `line` has dates in separate columns, without a label of their own between them. */
export function hasDateColumns({ cells }: Line): boolean {
  const dateCells = cells.filter((cell) => cell.kind === 'date');
  const [firstDate, secondDate] = dateCells;
  if (firstDate === undefined || secondDate === undefined) return false;
  const lastIndex = cells.findLastIndex((cell) => cell.kind === 'date');
  const separators = cells
    .slice(cells.indexOf(firstDate), lastIndex)
    .filter((cell) => cell.kind !== 'date');
  const hasLabel = separators.some(
    (cell) =>
      cell.text.endsWith(':') || (cell.kind === 'text' && classifyDateLabel(cell.text) !== null),
  );
  return (
    !hasLabel && (secondDate.startsSegment || (dateCells.length > 2 && separators.length === 0))
  );
}
