import { defineTranslations } from '../defineTranslations';

export const drawsTranslations = defineTranslations({
  en: {
    defaultReason: 'Blood draw',
    empty: {
      title: 'No blood draws yet',
      message: 'Type in your results or import a lab report. Each draw appears here by date.',
    },
    counts: {
      low: { one: '{{count}} low', other: '{{count}} low' },
      high: { one: '{{count}} high', other: '{{count}} high' },
      allInRange: 'All in range',
    },
    edit: 'Edit draw',
    share: 'Share as PDF',
    shareFailed: 'The PDF could not be created. Please try again.',
    filter: { label: 'Values shown', all: 'All {{count}}', outOfRange: 'Out of range {{count}}' },
    customCategory: 'Custom values',
    deleted: {
      title: 'This draw was deleted',
      message: 'It is no longer part of your record.',
      back: 'Back to your draws',
    },
    noValues: {
      title: 'No values yet',
      message: 'Add the results of this draw when you have them.',
      add: 'Add values',
    },
    noneOutOfRange: {
      title: 'Nothing out of range',
      message: 'Every value of this draw lies within its range.',
      partialTitle: 'No value marked low or high',
      partialMessage: {
        one: '{{count}} value could not be assessed. You will find it under “All”.',
        other: '{{count}} values could not be assessed. You will find them under “All”.',
      },
    },
    override: {
      action: 'Use the printed range',
      title: 'Use the printed range?',
      message:
        '{{range}} becomes your own range for {{name}}, for all past and future results. You can restore the default in the catalogue.',
      confirm: 'Use this range',
    },
    pdf: {
      fileName: 'lab-results-{{date}}',
      title: 'Lab results',
      patient: 'Patient',
      reason: 'Reason',
      fasting: 'Fasting status',
      overview: 'Overview',
      labValue: 'Lab value',
      result: 'Result',
      verdict: 'Verdict',
      range: 'Range',
      previous: 'Previous results',
      ownRange: 'Range set by the patient',
      since: 'since {{date}}',
      source:
        'Compiled by the patient with Venula on {{date}}. This is not a laboratory report. Unless marked otherwise, ranges are Venula’s general ranges for this age and sex, and may differ from the laboratory’s.',
    },
  },
  de: {
    defaultReason: 'Blutabnahme',
    empty: {
      title: 'Noch keine Blutabnahmen',
      message:
        'Tippen Sie Ihre Werte ein oder importieren Sie einen Laborbefund. Jede Blutabnahme erscheint hier nach Datum.',
    },
    counts: {
      low: { one: '{{count}} niedrig', other: '{{count}} niedrig' },
      high: { one: '{{count}} hoch', other: '{{count}} hoch' },
      allInRange: 'Alle im Bereich',
    },
    edit: 'Blutabnahme bearbeiten',
    share: 'Als PDF teilen',
    shareFailed: 'Das PDF konnte nicht erstellt werden. Bitte versuchen Sie es erneut.',
    filter: { label: 'Angezeigte Werte', all: 'Alle {{count}}', outOfRange: 'Außerhalb {{count}}' },
    customCategory: 'Eigene Werte',
    deleted: {
      title: 'Diese Blutabnahme wurde gelöscht',
      message: 'Sie gehört nicht mehr zu Ihren Befunden.',
      back: 'Zurück zu den Befunden',
    },
    noValues: {
      title: 'Noch keine Werte',
      message: 'Tragen Sie die Ergebnisse dieser Blutabnahme ein, sobald sie vorliegen.',
      add: 'Werte hinzufügen',
    },
    noneOutOfRange: {
      title: 'Nichts außerhalb des Bereichs',
      message: 'Jeder Wert dieser Blutabnahme liegt in seinem Bereich.',
      partialTitle: 'Kein Wert als niedrig oder hoch markiert',
      partialMessage: {
        one: '{{count}} Wert konnte nicht bewertet werden. Sie finden ihn unter „Alle“.',
        other: '{{count}} Werte konnten nicht bewertet werden. Sie finden sie unter „Alle“.',
      },
    },
    override: {
      action: 'Bereich laut Befund verwenden',
      title: 'Bereich laut Befund verwenden?',
      message:
        '{{range}} wird Ihr eigener Bereich für {{name}}, für alle bisherigen und künftigen Ergebnisse. Im Katalog können Sie den Standard wiederherstellen.',
      confirm: 'Diesen Bereich verwenden',
    },
    pdf: {
      fileName: 'laborwerte-{{date}}',
      title: 'Laborwerte',
      patient: 'Person',
      reason: 'Anlass',
      fasting: 'Nüchternstatus',
      overview: 'Überblick',
      labValue: 'Laborwert',
      result: 'Ergebnis',
      verdict: 'Bewertung',
      range: 'Bereich',
      previous: 'Vorwerte',
      ownRange: 'Selbst festgelegter Bereich',
      since: 'seit {{date}}',
      source:
        'Von der Patientin oder dem Patienten am {{date}} mit Venula zusammengestellt. Dies ist kein Laborbefund. Sofern nicht anders vermerkt, gelten die allgemeinen Bereiche von Venula für dieses Alter und Geschlecht; sie können von denen des Labors abweichen.',
    },
  },
  es: {
    defaultReason: 'Análisis de sangre',
    empty: {
      title: 'Aún no hay análisis',
      message:
        'Escriba sus resultados o importe un informe de laboratorio. Cada análisis aparece aquí por fecha.',
    },
    counts: {
      low: { one: '{{count}} bajo', other: '{{count}} bajos' },
      high: { one: '{{count}} alto', other: '{{count}} altos' },
      allInRange: 'Todo en rango',
    },
    edit: 'Editar análisis',
    share: 'Compartir como PDF',
    shareFailed: 'No se ha podido crear el PDF. Inténtelo de nuevo.',
    filter: {
      label: 'Valores mostrados',
      all: 'Todos {{count}}',
      outOfRange: 'Fuera de rango {{count}}',
    },
    customCategory: 'Valores propios',
    deleted: {
      title: 'Este análisis se ha eliminado',
      message: 'Ya no forma parte de su historial.',
      back: 'Volver a sus análisis',
    },
    noValues: {
      title: 'Aún no hay valores',
      message: 'Añada los resultados de este análisis cuando los tenga.',
      add: 'Añadir valores',
    },
    noneOutOfRange: {
      title: 'Nada fuera de rango',
      message: 'Todos los valores de este análisis están dentro de su rango.',
      partialTitle: 'Ningún valor marcado como bajo o alto',
      partialMessage: {
        one: 'No se ha podido evaluar {{count}} valor. Lo encontrará en «Todos».',
        other: 'No se han podido evaluar {{count}} valores. Los encontrará en «Todos».',
      },
    },
    override: {
      action: 'Usar el rango del informe',
      title: '¿Usar el rango del informe?',
      message:
        '{{range}} pasará a ser su rango propio para {{name}}, en todos los resultados pasados y futuros. Puede restaurar el rango predeterminado en el catálogo.',
      confirm: 'Usar este rango',
    },
    pdf: {
      fileName: 'resultados-{{date}}',
      title: 'Resultados de laboratorio',
      patient: 'Paciente',
      reason: 'Motivo',
      fasting: 'Ayuno',
      overview: 'Visión general',
      labValue: 'Prueba',
      result: 'Resultado',
      verdict: 'Evaluación',
      range: 'Rango',
      previous: 'Resultados anteriores',
      ownRange: 'Rango fijado por el paciente',
      since: 'desde el {{date}}',
      source:
        'Recopilado por el paciente con Venula el {{date}}. No es un informe de laboratorio. Salvo que se indique lo contrario, los rangos son los generales de Venula para esta edad y sexo, y pueden diferir de los del laboratorio.',
    },
  },
});
