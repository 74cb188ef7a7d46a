import { defineTranslations } from '../defineTranslations';

export const reviewTranslations = defineTranslations({
  en: {
    title: 'Check your results',
    summary: {
      draws: { one: '{{count}} draw found.', other: '{{count}} draws found.' },
      values: { one: '{{count}} value needs a look.', other: '{{count}} values need a look.' },
      dates: { one: '{{count}} date needs a look.', other: '{{count}} dates need a look.' },
      omitted: {
        one: '{{count}} line was not imported.',
        other: '{{count}} lines were not imported.',
      },
      unsaved: 'Nothing is saved until you confirm.',
      nothingNew: 'There is nothing new to save.',
      filter: 'Show only what needs a look',
      showAll: 'Show all values',
    },
    unreadPages: {
      one: 'Page {{pages}} could not be read. Its values are not imported.',
      other: 'Pages {{pages}} could not be read. Their values are not imported.',
    },
    restored: {
      title: 'Also saved',
      customValues: { one: '{{count}} custom value', other: '{{count}} custom values' },
      overrides: { one: '{{count}} own range', other: '{{count}} own ranges' },
      contextEntries: { one: '{{count}} context entry', other: '{{count}} context entries' },
    },
    group: {
      noDate: 'Date needed',
      editDate: 'Edit date',
      chooseDate: 'Choose date',
      editDateLabel: 'Edit date: {{date}}',
      selection: '{{selected}} of {{total}} selected',
      noValues: 'No values',
      skipped: 'Skipped',
      include: 'Include this draw: {{date}}',
      confirmDate: 'The date is right',
      uncertain_date:
        'This may be the date of the order or the report. Check when the blood was drawn.',
      ambiguous_date: 'Day and month can be read both ways. When was the blood drawn?',
      missing_date: 'No date was found for these values. Choose the day the blood was drawn.',
      too_many_results:
        'A draw holds at most {{limit}} values. Skip some, or save a separate draw.',
      appended: 'You already have a draw on this date. New values are added to it.',
      separate: 'These values are saved as a separate draw on this date.',
      saveSeparately: 'Save as a separate draw',
      append: 'Add to the existing draw',
    },
    omitted: {
      title: 'Not imported',
      text_result: 'A result in words, not a number',
      unreadable: 'Could not be read',
    },
    photo: {
      open: 'Compare with your photo',
      title: 'Your photo',
      page: 'Page {{page}} of {{total}}',
      previous: 'Previous page',
      next: 'Next page',
      zoomIn: 'Zoom in',
      zoomOut: 'Zoom out',
    },
    confirm: { one: 'Confirm {{count}} value', other: 'Confirm {{count}} values' },
    confirmWithoutValues: 'Confirm',
    blocked: 'To continue, see the note under the date.',
    unconfirmed:
      'We could not tell whether your values were saved. Try again: nothing is saved twice.',
    locked: 'Finish saving first. You can edit the draw afterwards.',
    saved: 'Import saved',
    discard: {
      title: 'Discard this import?',
      message: 'None of these values will be saved.',
      unconfirmedTitle: 'Leave this import?',
      unconfirmedMessage:
        'Your values may already have been saved. Check your draws before you import them again.',
    },
  },
  de: {
    title: 'Werte prüfen',
    summary: {
      draws: { one: '{{count}} Blutabnahme gefunden.', other: '{{count}} Blutabnahmen gefunden.' },
      values: { one: '{{count}} Wert ist zu prüfen.', other: '{{count}} Werte sind zu prüfen.' },
      dates: {
        one: '{{count}} Datum ist zu prüfen.',
        other: '{{count}} Datumsangaben sind zu prüfen.',
      },
      omitted: {
        one: '{{count}} Zeile wurde nicht importiert.',
        other: '{{count}} Zeilen wurden nicht importiert.',
      },
      unsaved: 'Gespeichert wird erst, wenn Sie bestätigen.',
      nothingNew: 'Es gibt nichts Neues zu speichern.',
      filter: 'Nur offene Punkte anzeigen',
      showAll: 'Alle Werte anzeigen',
    },
    unreadPages: {
      one: 'Seite {{pages}} war nicht lesbar. Die Werte darauf werden nicht importiert.',
      other: 'Die Seiten {{pages}} waren nicht lesbar. Die Werte darauf werden nicht importiert.',
    },
    restored: {
      title: 'Außerdem gespeichert',
      customValues: { one: '{{count}} eigener Wert', other: '{{count}} eigene Werte' },
      overrides: { one: '{{count}} eigener Bereich', other: '{{count}} eigene Bereiche' },
      contextEntries: { one: '{{count}} Kontexteintrag', other: '{{count}} Kontexteinträge' },
    },
    group: {
      noDate: 'Datum fehlt',
      editDate: 'Datum ändern',
      chooseDate: 'Datum wählen',
      editDateLabel: 'Datum ändern: {{date}}',
      selection: '{{selected}} von {{total}} ausgewählt',
      noValues: 'Keine Werte',
      skipped: 'Ausgelassen',
      include: 'Diese Blutabnahme übernehmen: {{date}}',
      confirmDate: 'Das Datum stimmt',
      uncertain_date:
        'Dies könnte das Auftrags- oder Befunddatum sein. Prüfen Sie, wann das Blut abgenommen wurde.',
      ambiguous_date: 'Tag und Monat lassen sich vertauschen. Wann wurde das Blut abgenommen?',
      missing_date:
        'Für diese Werte wurde kein Datum gefunden. Wählen Sie den Tag der Blutabnahme.',
      too_many_results:
        'Eine Blutabnahme fasst höchstens {{limit}} Werte. Lassen Sie einige aus oder speichern Sie eine separate Blutabnahme.',
      appended: 'Für dieses Datum gibt es schon eine Blutabnahme. Neue Werte werden dort ergänzt.',
      separate: 'Diese Werte werden als separate Blutabnahme an diesem Datum gespeichert.',
      saveSeparately: 'Als separate Blutabnahme speichern',
      append: 'Zur vorhandenen Blutabnahme hinzufügen',
    },
    omitted: {
      title: 'Nicht importiert',
      text_result: 'Ergebnis in Worten, keine Zahl',
      unreadable: 'Nicht lesbar',
    },
    photo: {
      open: 'Mit Ihrem Foto vergleichen',
      title: 'Ihr Foto',
      page: 'Seite {{page}} von {{total}}',
      previous: 'Vorherige Seite',
      next: 'Nächste Seite',
      zoomIn: 'Vergrößern',
      zoomOut: 'Verkleinern',
    },
    confirm: { one: '{{count}} Wert bestätigen', other: '{{count}} Werte bestätigen' },
    confirmWithoutValues: 'Bestätigen',
    blocked: 'Beachten Sie zuerst den Hinweis unter dem Datum.',
    unconfirmed:
      'Es ist unklar, ob Ihre Werte gespeichert wurden. Versuchen Sie es erneut: Nichts wird doppelt gespeichert.',
    locked: 'Schließen Sie zuerst das Speichern ab. Danach können Sie die Werte ändern.',
    saved: 'Import gespeichert',
    discard: {
      title: 'Import verwerfen?',
      message: 'Keiner dieser Werte wird gespeichert.',
      unconfirmedTitle: 'Import verlassen?',
      unconfirmedMessage:
        'Ihre Werte wurden möglicherweise schon gespeichert. Sehen Sie in Ihren Befunden nach, bevor Sie sie erneut importieren.',
    },
  },
  es: {
    title: 'Revise sus resultados',
    summary: {
      draws: { one: '{{count}} análisis encontrado.', other: '{{count}} análisis encontrados.' },
      values: {
        one: 'Hay {{count}} valor por revisar.',
        other: 'Hay {{count}} valores por revisar.',
      },
      dates: {
        one: 'Hay {{count}} fecha por revisar.',
        other: 'Hay {{count}} fechas por revisar.',
      },
      omitted: {
        one: '{{count}} línea no se ha importado.',
        other: '{{count}} líneas no se han importado.',
      },
      unsaved: 'No se guarda nada hasta que confirme.',
      nothingNew: 'No hay nada nuevo que guardar.',
      filter: 'Mostrar solo lo pendiente',
      showAll: 'Mostrar todos los valores',
    },
    unreadPages: {
      one: 'No se ha podido leer la página {{pages}}. Los valores que contiene no se importan.',
      other:
        'No se han podido leer las páginas {{pages}}. Los valores que contienen no se importan.',
    },
    restored: {
      title: 'También se guarda',
      customValues: { one: '{{count}} valor propio', other: '{{count}} valores propios' },
      overrides: { one: '{{count}} rango propio', other: '{{count}} rangos propios' },
      contextEntries: {
        one: '{{count}} entrada de contexto',
        other: '{{count}} entradas de contexto',
      },
    },
    group: {
      noDate: 'Falta la fecha',
      editDate: 'Editar fecha',
      chooseDate: 'Elegir fecha',
      editDateLabel: 'Editar fecha: {{date}}',
      selection: 'Seleccionados: {{selected}} de {{total}}',
      noValues: 'Sin valores',
      skipped: 'Omitido',
      include: 'Incluir este análisis: {{date}}',
      confirmDate: 'La fecha es correcta',
      uncertain_date:
        'Puede ser la fecha de la solicitud o del informe. Compruebe cuándo se extrajo la sangre.',
      ambiguous_date: 'El día y el mes se pueden leer de dos formas. ¿Cuándo se extrajo la sangre?',
      missing_date: 'No se ha encontrado la fecha de estos valores. Elija el día de la extracción.',
      too_many_results:
        'Un análisis admite como máximo {{limit}} valores. Omita algunos o guárdelos aparte.',
      appended: 'Ya tiene un análisis con esta fecha. Los valores nuevos se añaden a él.',
      separate: 'Estos valores se guardan como otro análisis con esta fecha.',
      saveSeparately: 'Guardar como otro análisis',
      append: 'Añadir al análisis existente',
    },
    omitted: {
      title: 'No importado',
      text_result: 'Un resultado en palabras, no un número',
      unreadable: 'No se ha podido leer',
    },
    photo: {
      open: 'Comparar con su foto',
      title: 'Su foto',
      page: 'Página {{page}} de {{total}}',
      previous: 'Página anterior',
      next: 'Página siguiente',
      zoomIn: 'Ampliar',
      zoomOut: 'Reducir',
    },
    confirm: { one: 'Confirmar {{count}} valor', other: 'Confirmar {{count}} valores' },
    confirmWithoutValues: 'Confirmar',
    blocked: 'Para continuar, vea la nota bajo la fecha.',
    unconfirmed:
      'No sabemos si sus valores se han guardado. Inténtelo de nuevo: nada se guarda dos veces.',
    locked: 'Termine primero de guardar. Después podrá editar el análisis.',
    saved: 'Importación guardada',
    discard: {
      title: '¿Descartar esta importación?',
      message: 'No se guardará ninguno de estos valores.',
      unconfirmedTitle: '¿Salir de esta importación?',
      unconfirmedMessage:
        'Puede que sus valores ya se hayan guardado. Revise sus análisis antes de importarlos de nuevo.',
    },
  },
});
