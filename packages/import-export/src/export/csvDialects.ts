import type { DecimalSeparator, Fasting, Language } from '@venula/domain';

interface CsvDialect {
  /** What spreadsheet programs of that language expect. It never equals `decimalSeparator`. */
  delimiter: string;
  decimalSeparator: DecimalSeparator;
  fileNamePrefix: string;
  titles: string[];
  fastingLabels: Record<Fasting, string>;
}

export const CSV_DIALECTS: Record<Language, CsvDialect> = {
  de: {
    delimiter: ';',
    decimalSeparator: ',',
    fileNamePrefix: 'venula-laborwerte',
    titles: [
      'Datum',
      'Laborwert',
      'Ergebnis',
      'Einheit',
      'Laborbereich von',
      'Laborbereich bis',
      'Einheit des Bereichs',
      'Anlass',
      'Nüchtern',
      'Venula-ID',
    ],
    fastingLabels: { yes: 'ja', no: 'nein', unknown: '' },
  },
  en: {
    delimiter: ',',
    decimalSeparator: '.',
    fileNamePrefix: 'venula-results',
    titles: [
      'Date',
      'Lab value',
      'Result',
      'Unit',
      'Lab range from',
      'Lab range to',
      'Range unit',
      'Reason',
      'Fasting',
      'Venula ID',
    ],
    fastingLabels: { yes: 'yes', no: 'no', unknown: '' },
  },
  es: {
    delimiter: ';',
    decimalSeparator: ',',
    fileNamePrefix: 'venula-resultados',
    titles: [
      'Fecha',
      'Parámetro',
      'Resultado',
      'Unidad',
      'Rango del laboratorio desde',
      'Rango del laboratorio hasta',
      'Unidad del rango',
      'Motivo',
      'En ayunas',
      'Venula ID',
    ],
    fastingLabels: { yes: 'sí', no: 'no', unknown: '' },
  },
};
