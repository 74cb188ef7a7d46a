import { defineTranslations } from '../defineTranslations';

export const summaryTranslations = defineTranslations({
  en: {
    title: 'Summary · {{date}}',
    depthLabel: 'Depth of the summary',
    depth: { simple: 'Simple', explanatory: 'Explanatory', clinical: 'Clinical' },
    introduction: {
      simple: {
        title: 'In a few plain words',
        message:
          'What stands out in this draw and what can generally be done, without medical terms.',
      },
      explanatory: {
        title: 'With the background',
        message:
          'What the values that stand out measure, how they have changed and what can affect them.',
      },
      clinical: {
        title: 'For your appointment',
        message: 'A concise overview with numbers, ranges and changes, in medical language.',
      },
    },
    generate: 'Generate summary',
    generateAgain: 'Generate again',
    generating: {
      title: 'Writing your summary',
      message: 'This can take up to a minute. It is saved even if you leave this screen.',
    },
    outdated: {
      title: 'Outdated',
      message:
        'Results, ranges or context have changed since this was written. Generate it again to bring it up to date.',
    },
    generator: {
      language_model: 'Written by a language model on {{date}}. It can make mistakes.',
      rules: 'Composed on {{date}} from Venula’s rules and catalogue, without a language model.',
    },
    open: 'Summarise',
    readSaved: 'Read the saved summary',
  },
  de: {
    title: 'Zusammenfassung · {{date}}',
    depthLabel: 'Ausführlichkeit der Zusammenfassung',
    depth: { simple: 'Einfach', explanatory: 'Erklärend', clinical: 'Klinisch' },
    introduction: {
      simple: {
        title: 'Kurz und verständlich',
        message:
          'Was bei dieser Blutabnahme auffällt und was sich allgemein tun lässt, ohne Fachbegriffe.',
      },
      explanatory: {
        title: 'Mit Hintergrund',
        message:
          'Was die auffälligen Werte messen, wie sie sich verändert haben und was sie beeinflussen kann.',
      },
      clinical: {
        title: 'Für Ihren Arzttermin',
        message: 'Ein knapper Überblick mit Zahlen, Bereichen und Veränderungen, in Fachsprache.',
      },
    },
    generate: 'Zusammenfassung erstellen',
    generateAgain: 'Neu erstellen',
    generating: {
      title: 'Zusammenfassung wird erstellt',
      message:
        'Das kann bis zu einer Minute dauern. Der Text wird auch gespeichert, wenn Sie diese Ansicht verlassen.',
    },
    outdated: {
      title: 'Veraltet',
      message:
        'Ergebnisse, Bereiche oder Kontext haben sich seitdem geändert. Erstellen Sie die Zusammenfassung neu, um sie zu aktualisieren.',
    },
    generator: {
      language_model: 'Am {{date}} von einem Sprachmodell verfasst. Es kann Fehler machen.',
      rules:
        'Am {{date}} aus den Regeln und dem Katalog von Venula zusammengestellt, ohne Sprachmodell.',
    },
    open: 'Zusammenfassen',
    readSaved: 'Gespeicherte Zusammenfassung lesen',
  },
  es: {
    title: 'Resumen · {{date}}',
    depthLabel: 'Nivel de detalle del resumen',
    depth: { simple: 'Sencillo', explanatory: 'Explicativo', clinical: 'Clínico' },
    introduction: {
      simple: {
        title: 'En pocas palabras',
        message:
          'Qué destaca en este análisis y qué se puede hacer en general, sin términos médicos.',
      },
      explanatory: {
        title: 'Con más explicación',
        message:
          'Qué miden los valores que destacan, cómo han cambiado y qué puede influir en ellos.',
      },
      clinical: {
        title: 'Para su consulta',
        message: 'Una visión concisa con cifras, rangos y cambios, en lenguaje médico.',
      },
    },
    generate: 'Generar resumen',
    generateAgain: 'Generar de nuevo',
    generating: {
      title: 'Redactando su resumen',
      message: 'Puede tardar hasta un minuto. Se guardará aunque salga de esta pantalla.',
    },
    outdated: {
      title: 'Desactualizado',
      message:
        'Los resultados, los rangos o el contexto han cambiado desde que se redactó. Genérelo de nuevo para actualizarlo.',
    },
    generator: {
      language_model: 'Redactado por un modelo de lenguaje el {{date}}. Puede contener errores.',
      rules:
        'Elaborado el {{date}} con las reglas y el catálogo de Venula, sin modelo de lenguaje.',
    },
    open: 'Resumir',
    readSaved: 'Leer el resumen guardado',
  },
});
