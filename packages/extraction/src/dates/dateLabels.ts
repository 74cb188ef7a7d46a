import { foldText } from '@venula/domain';

export type DateKind =
  | 'birth'
  /** The date of something other than this report: a previous result, a period, an appointment. */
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

/** Tested in order on folded text, so "previous collection" is unrelated. */
const LABEL_PATTERNS: [DateKind, RegExp][] = [
  [
    'birth',
    /\bgeb(?:\b|urt|oren|dat)|birth|\bd\.? ?o\.? ?b\b|\bborn\b|\bnac(?:\b|i)|\bf\.? ?(?:de )?n(?:ac)?\b|^\*$/,
  ],
  [
    'unrelated',
    /\bvor(?:wert|befund|herig)|\bprevi|\bprior\b|anterior|\blast\b|\bletzte|\bultim|\bnext\b|nachste|proxim|\bf\.?u\.?[mr]\b|\blmp\b|\bseit\b|\bsince\b|\bdesde\b|\bab$|\bbis$|gultig|vigen|zeitraum|period|version|\brev(?:ision)?\b|termin\b|appointment|\bcita\b|caduc|expir|effective|a partir|\bas of\b/,
  ],
  [
    'collection',
    /entnahme|entnommen|abnahme|abgenommen|\b(?:entn|abn)\b|probe(?:n)?(?:nahme|datum|gewinnung)|(?:labor(?:werte?)?|werte|probe|material|blutbild) vom|\bcoll(?:ect|\b)|\bdrawn?\b|\btaken\b|\bsampl(?:ed|ing)\b|(?:sample|specimen) date|date of (?:sample|specimen)|obtained|extra[ci]|\btoma(?:da|do)?\b|recolec|recogida|obtencion|muestreo|(?:fecha|f\.) ?(?:y hora )?(?:de )?(?:la )?muestra|analitica del?\b/,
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
    /befund|ausgang|bericht|freig|validi|erstellt|report|result|valida|verif|releas|authori[sz]|approv|signed|filed|final|informe|emis|emit|entrega|firma|liberac|salida|cierre|edicion|proces/,
  ],
  ['generic', /datum|\bdate\b|fecha|\bvom$|analisis|\btested\b/],
];

/** A label is the end of the text before a date, which may start with other fields. */
const MAX_LABEL_WORD_COUNT = 7;

export function classifyDateLabel(text: string): DateKind | null {
  const fields = foldText(text).split(/[·•;]|, (?=\D{4})|:(?=.*\p{L}{3})/u);
  const words = (fields.at(-1) ?? '').trim().split(' ');
  const label = words.slice(-MAX_LABEL_WORD_COUNT).join(' ');
  return LABEL_PATTERNS.find(([, pattern]) => pattern.test(label))?.[0] ?? null;
}
