import { defineTranslations } from '../defineTranslations';

export const reviewTranslations = defineTranslations({
  en: {
    title: 'Check your results',
    summary: {
      draws: { one: '{{count}} draw found.', other: '{{count}} draws found.' },
      values: { one: '{{count}} value needs a look.', other: '{{count}} values need a look.' },
      dates: { one: '{{count}} date needs a look.', other: '{{count}} dates need a look.' },
      omitted: {
        one: '{{count}} line was not imported; see the end of the list.',
        other: '{{count}} lines were not imported; see the end of the list.',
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
    convertible: {
      one: '{{count}} value is in another unit and gets no verdict as it is.',
      other: '{{count}} values are in another unit and get no verdict as they are.',
    },
    convertAll: 'Convert all',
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
    line: {
      noMatch: 'No match',
      uncertainName: '{{name}}?',
      options: 'Options for {{name}}, {{result}}',
      actionLabel: '{{action}}: {{name}}',
      changeMatch: 'Change match',
      confirmMatch: 'The match is right',
      addAsCustom: 'Add as custom',
      skip: 'Skip',
      include: 'Include',
      keepBoth: 'Keep both',
      edit: 'Edit value or unit',
      convert: 'Convert to {{result}}',
      undoConversion: 'Undo conversion',
      converted: 'Converted from {{result}}',
      alreadySaved: 'Already saved',
      repeated: 'Repeated in this file',
      custom: 'Custom value',
      conflict: 'You already saved {{results}} for this date. It stays as it is.',
      invalid: 'This number or unit is too long to save. Edit it, or skip the line.',
      matchedLines: 'Changed on all {{total}} dates',
      value: 'Value',
      unit: 'Unit',
      apply: 'Apply',
    },
    warning: {
      uncertain_match: 'This match is a guess. Check that the name on your report means the same.',
      uncertain_value: 'The number was hard to read. Compare each digit with your report.',
      uncertain_unit:
        'The unit was hard to read or is unusual for this value. Compare with your report.',
      ambiguous_number:
        'The separator could mark decimals or thousands. Check the size of the number.',
      implausible_value:
        'This number is very unlikely for this value. Check the decimal point and the unit.',
      far_from_printed_range:
        'Far from the printed range, and the lab did not flag it. Compare with your report.',
      flag_mismatch:
        'The lab’s high or low flag does not fit this number. Compare with your report.',
      conflicting_values:
        'The document has another number for this value on this date. Check which one applies.',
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
    blocked: 'A draw cannot be saved yet. See the note under its date.',
    unconfirmed:
      'We could not tell whether your values were saved. Try again: nothing is saved twice.',
    locked: 'Finish saving first. You can edit the draw afterwards.',
    signIn: 'Sign in',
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
        one: '{{count}} Zeile wurde nicht importiert, siehe Listenende.',
        other: '{{count}} Zeilen wurden nicht importiert, siehe Listenende.',
      },
      unsaved: 'Gespeichert wird erst, wenn Sie bestätigen.',
      nothingNew: 'Es gibt nichts Neues zu speichern.',
      filter: 'Nur zu Prüfendes anzeigen',
      showAll: 'Alle Werte anzeigen',
    },
    unreadPages: {
      one: 'Seite {{pages}} war nicht lesbar. Ihre Werte werden nicht importiert.',
      other: 'Die Seiten {{pages}} waren nicht lesbar. Ihre Werte werden nicht importiert.',
    },
    convertible: {
      one: '{{count}} Wert hat eine andere Einheit und wird so nicht bewertet.',
      other: '{{count}} Werte haben eine andere Einheit und werden so nicht bewertet.',
    },
    convertAll: 'Alle umrechnen',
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
        'Eine Blutabnahme fasst höchstens {{limit}} Werte. Lassen Sie einige aus oder speichern Sie sie getrennt.',
      appended: 'Für dieses Datum gibt es schon eine Blutabnahme. Neue Werte werden dort ergänzt.',
      separate: 'Diese Werte werden als eigene Blutabnahme an diesem Datum gespeichert.',
      saveSeparately: 'Als eigene Blutabnahme speichern',
      append: 'Zur vorhandenen Blutabnahme hinzufügen',
    },
    line: {
      noMatch: 'Nicht zugeordnet',
      uncertainName: '{{name}}?',
      options: 'Optionen für {{name}}, {{result}}',
      actionLabel: '{{action}}: {{name}}',
      changeMatch: 'Zuordnung ändern',
      confirmMatch: 'Zuordnung stimmt',
      addAsCustom: 'Als eigenen Wert anlegen',
      skip: 'Auslassen',
      include: 'Übernehmen',
      keepBoth: 'Beide behalten',
      edit: 'Wert oder Einheit ändern',
      convert: 'In {{result}} umrechnen',
      undoConversion: 'Umrechnung zurücknehmen',
      converted: 'Umgerechnet aus {{result}}',
      alreadySaved: 'Bereits gespeichert',
      repeated: 'Doppelt in dieser Datei',
      custom: 'Eigener Wert',
      conflict: 'Für dieses Datum ist bereits {{results}} gespeichert. Das bleibt unverändert.',
      invalid: 'Zahl oder Einheit ist zu lang. Ändern Sie sie oder lassen Sie die Zeile aus.',
      matchedLines: 'An allen {{total}} Terminen geändert',
      value: 'Wert',
      unit: 'Einheit',
      apply: 'Übernehmen',
    },
    warning: {
      uncertain_match:
        'Die Zuordnung ist unsicher. Prüfen Sie, ob der Name im Befund dasselbe meint.',
      uncertain_value: 'Die Zahl war schwer lesbar. Vergleichen Sie jede Ziffer mit Ihrem Befund.',
      uncertain_unit:
        'Die Einheit war schwer lesbar oder ist für diesen Wert unüblich. Vergleichen Sie mit Ihrem Befund.',
      ambiguous_number:
        'Das Trennzeichen kann Dezimalstellen oder Tausender abtrennen. Prüfen Sie die Größe der Zahl.',
      implausible_value:
        'Diese Zahl ist für diesen Wert sehr unwahrscheinlich. Prüfen Sie Komma und Einheit.',
      far_from_printed_range:
        'Weit außerhalb des gedruckten Bereichs, aber vom Labor nicht markiert. Vergleichen Sie mit Ihrem Befund.',
      flag_mismatch:
        'Die Markierung des Labors passt nicht zu dieser Zahl. Vergleichen Sie mit Ihrem Befund.',
      conflicting_values:
        'Das Dokument nennt für diesen Wert und dieses Datum noch eine andere Zahl. Prüfen Sie, welche gilt.',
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
    blocked:
      'Eine Blutabnahme lässt sich noch nicht speichern. Siehe den Hinweis unter ihrem Datum.',
    unconfirmed:
      'Es ist unklar, ob Ihre Werte gespeichert wurden. Versuchen Sie es erneut: Nichts wird doppelt gespeichert.',
    locked: 'Schließen Sie zuerst das Speichern ab. Danach können Sie die Werte ändern.',
    signIn: 'Anmelden',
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
        one: '{{count}} línea no se ha importado; vea el final de la lista.',
        other: '{{count}} líneas no se han importado; vea el final de la lista.',
      },
      unsaved: 'No se guarda nada hasta que confirme.',
      nothingNew: 'No hay nada nuevo que guardar.',
      filter: 'Mostrar solo lo pendiente',
      showAll: 'Mostrar todos los valores',
    },
    unreadPages: {
      one: 'No se ha podido leer la página {{pages}}. Sus valores no se importan.',
      other: 'No se han podido leer las páginas {{pages}}. Sus valores no se importan.',
    },
    convertible: {
      one: '{{count}} valor está en otra unidad y así no se puede evaluar.',
      other: '{{count}} valores están en otra unidad y así no se pueden evaluar.',
    },
    convertAll: 'Convertir todos',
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
    line: {
      noMatch: 'Sin asignar',
      uncertainName: '¿{{name}}?',
      options: 'Opciones de {{name}}, {{result}}',
      actionLabel: '{{action}}: {{name}}',
      changeMatch: 'Cambiar asignación',
      confirmMatch: 'Es correcta',
      addAsCustom: 'Añadir como propio',
      skip: 'Omitir',
      include: 'Incluir',
      keepBoth: 'Conservar ambos',
      edit: 'Editar valor o unidad',
      convert: 'Convertir a {{result}}',
      undoConversion: 'Deshacer la conversión',
      converted: 'Convertido de {{result}}',
      alreadySaved: 'Ya guardado',
      repeated: 'Repetido en este archivo',
      custom: 'Valor propio',
      conflict: 'Ya guardó {{results}} con esta fecha. No se modifica.',
      invalid: 'El número o la unidad son demasiado largos. Edítelos u omita la línea.',
      matchedLines: 'Cambiado en las {{total}} fechas',
      value: 'Valor',
      unit: 'Unidad',
      apply: 'Aplicar',
    },
    warning: {
      uncertain_match:
        'La asignación no es segura. Compruebe que el nombre de su informe significa lo mismo.',
      uncertain_value: 'El número era difícil de leer. Compare cada cifra con su informe.',
      uncertain_unit:
        'La unidad era difícil de leer o no es habitual para este valor. Compárela con su informe.',
      ambiguous_number:
        'El separador puede indicar decimales o miles. Compruebe la magnitud del número.',
      implausible_value:
        'Este número es muy improbable para este valor. Compruebe la coma y la unidad.',
      far_from_printed_range:
        'Está lejos del rango impreso y el laboratorio no lo ha marcado. Compárelo con su informe.',
      flag_mismatch:
        'La marca de alto o bajo del laboratorio no encaja con este número. Compárelo con su informe.',
      conflicting_values:
        'El documento tiene otro número para este valor en esta fecha. Compruebe cuál es válido.',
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
    blocked: 'Un análisis aún no se puede guardar. Vea la nota bajo su fecha.',
    unconfirmed:
      'No sabemos si sus valores se han guardado. Inténtelo de nuevo: nada se guarda dos veces.',
    locked: 'Termine primero de guardar. Después podrá editar el análisis.',
    signIn: 'Iniciar sesión',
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
