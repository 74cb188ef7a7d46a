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

/** Patterns for folded German, English and Spanish text, in order: "previous collection" is previous. */
const LABEL_SOURCES: [DateKind, string[]][] = [
  [
    'birth',
    [
      String.raw`\bgeb(?:\b|urt|oren|dat)|(?:^| )\*$`,
      String.raw`birth|\bd\.? ?o\.? ?b\b|\bborn\b`,
      String.raw`\bnac(?:\b|im|id)|\bf\.? ?(?:de )?n(?:ac)?\b`,
    ],
  ],
  ['previous', [String.raw`\bvor(?:wert|befund|herig|unters)|\bprevi|\bprior\b|anterior`]],
  [
    'unrelated',
    [
      String.raw`\bletzte|nachste|\bseit\b|\bab$|\bbis$|gultig|zeitraum|termin\b`,
      String.raw`\b(?:last|next|lmp|since|as of|rev|revision)\b|period|version|appointment|expir|effective`,
      String.raw`\bultim|proxim|\bf\.?u\.?[mr]\b|\bdesde\b|vigen|\bcita\b|caduc|a partir`,
    ],
  ],
  [
    'collection',
    [
      String.raw`entnahme|entnommen|abnahme|abgenommen|\b(?:entn|abn)\b|proben?(?:nahme|datum|gewinnung)`,
      String.raw`(?:labor|werte|probe|material|blutbild) vom|^labor(?:werte)?[ :(]*$`,
      String.raw`\bcoll(?:ect|\b)|\b(?:drawn?|taken|sampled|sampling|obtained)\b|(?:sample|specimen) date|date of (?:sample|specimen)`,
      String.raw`\bextr(?:a[ci]|\b)|\btoma(?:d[ao])?\b|recolec|recogida|obtencion|muestreo|analitica(?: del?)?[ :(]*$`,
      String.raw`(?:fecha|f\.) ?(?:y hora )?(?:de )?(?:la )?muestra`,
    ],
  ],
  [
    'receipt',
    [
      String.raw`eingang|eingegangen|\being\b|erhalten|annahme`,
      String.raw`recei(?:v|pt)|\brec'?d\b|regist`,
      'recep|recib|ingreso|entrada|admision|atencion|llegada',
    ],
  ],
  [
    'order',
    [
      'auftrag|angefordert|anforder|bestellt',
      String.raw`\border|request|\bbill`,
      'solicit|peticion|pedido',
    ],
  ],
  [
    'print',
    [
      String.raw`druck|heruntergeladen|\bstand\b`,
      'print|download|generated',
      'impres|descarga|generado',
    ],
  ],
  [
    'report',
    [
      'befund|ausgang|bericht|freig|valid|erstellt',
      'report|resulted|results? (?:date|on)|verif|releas|authori[sz]|approv|signed|filed|final|reviewed',
      'fecha.* result|informe|emis|emit|entrega|firma|liberac|salida|cierre|edicion|proces',
    ],
  ],
  // A sample that was not received, ordered or reported on that date was taken on it.
  ['collection', [String.raw`\b(?:probe|muestra|sample|specimen)[ :(]*$`]],
  ['generic', [String.raw`datum|\bvom$`, String.raw`\bdate\b|\btested\b`, 'fecha|analisis']],
];
const LABEL_PATTERNS = LABEL_SOURCES.map(
  ([kind, sources]) => [kind, new RegExp(sources.join('|'))] as const,
);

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
    !hasLabel &&
    (cells
      .slice(cells.indexOf(firstDate) + 1, cells.indexOf(secondDate) + 1)
      .some((cell) => cell.startsSegment) ||
      (dateCells.length > 2 && separators.length === 0))
  );
}
