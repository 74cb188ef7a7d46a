export type ColumnRole =
  | 'name'
  | 'result'
  /** An earlier result. It is imported only with its own date. */
  | 'previous'
  | 'range'
  | 'low'
  | 'high'
  | 'unit'
  | 'date'
  /** A flag, a method, a code or anything else that is never a result. */
  | 'other';

/** Phrases in folded text. The first that matches wins, so "valor de referencia" is a range. */
const HEADING_PHRASES: [ColumnRole, string][] = [
  [
    'other',
    String.raw`(?:fecha|date|datum)(?: de)? (?:valid|inform|report|result|verif)\w*|(?:report\w*|result|verified) (?:date|on)|(?:result|test) (?:status|code|flag)`,
  ],
  [
    'previous',
    String.raw`vor(?:wert|befund|ergebnis)\w*|(?:letzte|vorherige|fruhere)\w*(?: (?:wert|ergebnis|befund)\w*)?|(?:previous|prior|last|prev\.?)(?: (?:result|value)s?)?(?: and date)?|(?:(?:resultados?|valor(?:es)?|res\.) )?(?:anterior(?:es)?|previos?|ant\.)|historico|historial|history|verlauf`,
  ],
  [
    'result',
    String.raw`(?:in|within|out of|outside)(?: ref\S*)? range|(?:dentro|fuera) de(?:l)? (?:rango|limites?|intervalo)|(?:innerhalb|ausserhalb)(?: der norm| referenz)?|(?:un)?auffallig|pathologisch|abnormal|out range|(?:bajo|dentro|sobre)(?= \(lr\))`,
  ],
  [
    'low',
    String.raw`(?:(?:ref\S*|norm\S*|valor|limite|lim\.|v\.|rango) )?(?:min(?:\.|imo|imum)?|inf(?:\.|erior)|von|unten|low(?:er)?(?: limit)?|desde)|unter(?:grenze|e (?:norm)?grenze|er (?:grenz|norm)?wert)|ug|ugw`,
  ],
  [
    'high',
    String.raw`(?:(?:ref\S*|norm\S*|valor|limite|lim\.|v\.|rango) )?(?:max(?:\.|imo|imum)?|sup(?:\.|erior)|bis|oben|high|upper(?: limit)?|hasta)|ober(?:grenze|e (?:norm)?grenze|er (?:grenz|norm)?wert)|og|ogw`,
  ],
  [
    'range',
    String.raw`(?:(?:valor(?:es)?|val\.|v\.|rangos?|intervalos?|int\.|limites?|cifras|bio\S*|standard|expected|normal|optimal) ?(?:biologicos? )?(?:de )?)?(?:ref(?:erenc\w+|erenz\w*)?\b\S*|norm(?:al(?:es|idad)?|(?:al)?(?:bereich|wert)\w*)?|ranges?|rangos?|intervalos?|interval|limites|limits)(?: (?:range|interval|value|bereich|wert)\w*)*|(?:ziel|soll|richt|grenz|erwartungs)(?:bereich|wert)\w*|v\.? ?[rn]\.?|soll|target|goal|objetivo`,
  ],
  [
    'unit',
    String.raw`einheit(?:en)?|masseinheit|einh\.?|dim(?:\.|ension)?|units?|uom|unidad(?:es)?(?: de medida)?|uni?ds?\.?|unid\.?|u\.? ?m\.?`,
  ],
  [
    'result',
    String.raw`(?:(?:aktuell\w*|ihre?|current|your|observed|test|patient) )?(?:(?:mess)?ergebnis(?:se)?|erg\.|resultate?|(?:mess|ist)?werte?|befund|results?|values?|resultados?|valor(?:es)?)(?: (?:actual|hallados?|obtenidos?|aktuell|vom|and flag))?|aktuell|ist|current|actual|absolut[oe]?s?|relativ[oe]?s?`,
  ],
  [
    'name',
    String.raw`untersuchung(?:en)?|analy[st]\w*|parameters?|parametros?|bezeichnung|bestimmung|laborwert|tests?(?: name| description)?|investigations?|components?|description|name|examen(?:es)?|estudios?|pruebas?|determinacion(?:es)?|analisis|analitos?|magnitud|descripcion`,
  ],
  ['date', String.raw`datum|date|fecha|vom|collected|entnahme\w*|abnahme\w*`],
  [
    'other',
    String.raw`flags?|status|lab|site|method\w*|metodo\w*|tecnica|material|mat\.|muestra|specimen|grafik|graph\w*|grafico|bewertung|beurteilung|kommentar|bemerkung\w*|hinweis|comments?|notes?|observaciones|interpreta\w+|code|codigo|cod\.|loinc|kurzel|nr\.|pos\.|goa|ebm|ziffer|preis|trend|tendenz|diff\w*\.?|delta|change|cambio|variacion|abweichung|(?:ver)?anderung`,
  ],
];

const HEADING_PATTERNS = HEADING_PHRASES.map(
  ([role, source]) => [role, new RegExp(String.raw`(?:${source})(?![\p{L}\d])`, 'uy')] as const,
);

/** Matches a column heading at `start` of a folded text. */
export function matchHeadingPhrase(
  text: string,
  start: number,
): { role: ColumnRole; end: number } | null {
  for (const [role, pattern] of HEADING_PATTERNS) {
    pattern.lastIndex = start;
    if (pattern.test(text)) return { role, end: pattern.lastIndex };
  }
  return null;
}
