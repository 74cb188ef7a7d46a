import { defineTranslations } from '../defineTranslations';

export const resultTranslations = defineTranslations({
  en: {
    change: '{{change}} since {{date}}',
    range: 'Range {{range}}',
    ownRange: 'Your own range {{range}}',
    original: 'Converted from {{quantity}}',
    printedRange: 'Printed range {{range}}',
    printedVerdict: {
      low: 'By the printed range {{range}}, this result is low.',
      in_range: 'By the printed range {{range}}, this result is in range.',
      high: 'By the printed range {{range}}, this result is high.',
    },
    convert: {
      one: 'Convert to {{unit}}',
      oneLabel: 'Convert to {{unit}}: {{name}}',
      offer: {
        one: '{{count}} value is in another unit and has no verdict yet.',
        other: '{{count}} values are in another unit and have no verdict yet.',
      },
      all: { one: 'Convert', other: 'Convert all' },
      done: {
        one: '{{count}} value converted. The original is kept.',
        other: '{{count}} values converted. The originals are kept.',
      },
    },
  },
  de: {
    change: '{{change}} seit {{date}}',
    range: 'Bereich {{range}}',
    ownRange: 'Ihr eigener Bereich {{range}}',
    original: 'Umgerechnet aus {{quantity}}',
    printedRange: 'Bereich laut Befund {{range}}',
    printedVerdict: {
      low: 'Dieser Wert liegt unter dem Bereich laut Befund ({{range}}).',
      in_range: 'Dieser Wert liegt im Bereich laut Befund ({{range}}).',
      high: 'Dieser Wert liegt über dem Bereich laut Befund ({{range}}).',
    },
    convert: {
      one: 'In {{unit}} umrechnen',
      oneLabel: 'In {{unit}} umrechnen: {{name}}',
      offer: {
        one: '{{count}} Wert hat eine andere Einheit und ist noch nicht bewertet.',
        other: '{{count}} Werte haben eine andere Einheit und sind noch nicht bewertet.',
      },
      all: { one: 'Umrechnen', other: 'Alle umrechnen' },
      done: {
        one: '{{count}} Wert umgerechnet. Das Original bleibt erhalten.',
        other: '{{count}} Werte umgerechnet. Die Originale bleiben erhalten.',
      },
    },
  },
  es: {
    change: '{{change}} desde {{date}}',
    range: 'Rango {{range}}',
    ownRange: 'Su rango propio {{range}}',
    original: 'Convertido de {{quantity}}',
    printedRange: 'Rango del informe {{range}}',
    printedVerdict: {
      low: 'Según el rango del informe ({{range}}), este resultado es bajo.',
      in_range: 'Según el rango del informe ({{range}}), este resultado está en rango.',
      high: 'Según el rango del informe ({{range}}), este resultado es alto.',
    },
    convert: {
      one: 'Convertir a {{unit}}',
      oneLabel: 'Convertir a {{unit}}: {{name}}',
      offer: {
        one: '{{count}} valor está en otra unidad y aún no se ha evaluado.',
        other: '{{count}} valores están en otra unidad y aún no se han evaluado.',
      },
      all: { one: 'Convertir', other: 'Convertir todos' },
      done: {
        one: '{{count}} valor convertido. Se conserva el original.',
        other: '{{count}} valores convertidos. Se conservan los originales.',
      },
    },
  },
});
