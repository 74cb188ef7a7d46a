import { defineTranslations } from '../defineTranslations';

export const reviewLineTranslations = defineTranslations({
  en: {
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
    edit: 'Edit value',
    confirmValue: 'Looks right',
    showPhoto: 'Photo',
    convert: 'Convert to {{result}}',
    undoConversion: 'Undo conversion',
    alreadySaved: 'Already saved',
    repeated: 'Repeated in this file',
    conflict: 'You already saved {{results}} for this date. It stays as it is.',
    invalid: 'This number or unit is too long to save. Edit it, or skip the line.',
    matchedLines: 'Changed on all {{total}} dates',
    value: 'Value',
    unit: 'Unit',
    apply: 'Apply',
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
  },
  de: {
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
    edit: 'Wert ändern',
    confirmValue: 'Stimmt so',
    showPhoto: 'Foto',
    convert: 'In {{result}} umrechnen',
    undoConversion: 'Umrechnung zurücknehmen',
    alreadySaved: 'Bereits gespeichert',
    repeated: 'Doppelt in dieser Datei',
    conflict: 'Für dieses Datum ist bereits {{results}} gespeichert. Das bleibt unverändert.',
    invalid: 'Zahl oder Einheit ist zu lang. Ändern Sie sie oder lassen Sie die Zeile aus.',
    matchedLines: 'In allen {{total}} Blutabnahmen geändert',
    value: 'Wert',
    unit: 'Einheit',
    apply: 'Anwenden',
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
        'Weit außerhalb des Bereichs laut Befund, aber vom Labor nicht markiert. Vergleichen Sie mit Ihrem Befund.',
      flag_mismatch:
        'Die Markierung des Labors passt nicht zu dieser Zahl. Vergleichen Sie mit Ihrem Befund.',
      conflicting_values:
        'Das Dokument nennt für diesen Wert und dieses Datum noch eine andere Zahl. Prüfen Sie, welche gilt.',
    },
  },
  es: {
    noMatch: 'Sin asignar',
    uncertainName: '¿{{name}}?',
    options: 'Opciones de {{name}}, {{result}}',
    actionLabel: '{{action}}: {{name}}',
    changeMatch: 'Cambiar asignación',
    confirmMatch: 'Asignación correcta',
    addAsCustom: 'Añadir como propio',
    skip: 'Omitir',
    include: 'Incluir',
    keepBoth: 'Conservar ambos',
    edit: 'Editar valor',
    confirmValue: 'Está bien',
    showPhoto: 'Foto',
    convert: 'Convertir a {{result}}',
    undoConversion: 'Deshacer la conversión',
    alreadySaved: 'Ya guardado',
    repeated: 'Repetido en este archivo',
    conflict: 'Ya guardó {{results}} con esta fecha. No se modifica.',
    invalid: 'El número o la unidad son demasiado largos. Edítelos u omita la línea.',
    matchedLines: 'Cambiado en las {{total}} fechas',
    value: 'Valor',
    unit: 'Unidad',
    apply: 'Aplicar',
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
        'Está lejos del rango del informe y el laboratorio no lo ha marcado. Compárelo con su informe.',
      flag_mismatch:
        'La marca de alto o bajo del laboratorio no encaja con este número. Compárelo con su informe.',
      conflicting_values:
        'El documento tiene otro número para este valor en esta fecha. Compruebe cuál es válido.',
    },
  },
});
