import { defineTranslations } from '../defineTranslations';

export const previousAppTranslations = defineTranslations({
  en: {
    title: 'Import from previous app',
    introduction:
      'Export your values from your previous app or spreadsheet, then choose that file. You check every value before it is saved.',
    formatsTitle: 'Files that work',
    spreadsheet: {
      title: 'CSV or Excel',
      text: 'One result per row, or the dates across the top or down the side',
    },
    apps: {
      title: 'Other health apps',
      text: 'Bloodboy, WellnessFX, MediKeep, HealthLog and FHIR files, as from Apple Health',
    },
    backup: {
      title: 'A Venula export',
      text: 'Restores draws, custom values, own ranges and context',
    },
    privacy: 'The file is read on this device. Only what you confirm is sent.',
    pick: 'Choose a file',
    failedTitle: 'Could not read the file',
    dateOrder: 'Which date is “{{text}}”?',
    decimalSeparator: 'Which number is “{{text}}”?',
    question: 'The file can be read in two ways. Your answer applies to the whole file.',
    error: {
      file_too_large: 'The file is larger than {{limit}} MB. Split it into smaller files.',
      too_many_rows: 'The file has more than {{limit}} rows. Split it into smaller files.',
      not_utf8:
        'Its characters cannot be read. Save it again as “CSV UTF-8” or as an Excel workbook (.xlsx).',
      unsupported_file_type:
        'This type of file is not supported. Save a spreadsheet as .xlsx or CSV. For a PDF or a photo, use “Import report”.',
      corrupt_file: 'The file is damaged. Export it again.',
      unknown_layout:
        'No columns for the date, the name and the value were found. Add a header row that names them.',
      no_values_found: 'The file holds no lab values with a date and a number.',
      newer_export_version:
        'This export comes from a newer version of Venula. Update the app first.',
      unreadable: 'The file could not be opened. Choose it again.',
    },
  },
  de: {
    title: 'Aus früherer App importieren',
    introduction:
      'Exportieren Sie Ihre Werte aus Ihrer früheren App oder Tabelle und wählen Sie dann diese Datei. Sie prüfen jeden Wert, bevor er gespeichert wird.',
    formatsTitle: 'Geeignete Dateien',
    spreadsheet: {
      title: 'CSV oder Excel',
      text: 'Ein Ergebnis pro Zeile, oder das Datum in der Kopfzeile oder ersten Spalte',
    },
    apps: {
      title: 'Andere Gesundheits-Apps',
      text: 'Bloodboy, WellnessFX, MediKeep, HealthLog und FHIR-Dateien, etwa aus Apple Health',
    },
    backup: {
      title: 'Ein Venula-Export',
      text: 'Stellt Blutabnahmen, eigene Werte, eigene Bereiche und Kontext wieder her',
    },
    privacy: 'Die Datei wird auf diesem Gerät gelesen. Gesendet wird nur, was Sie bestätigen.',
    pick: 'Datei auswählen',
    failedTitle: 'Die Datei konnte nicht gelesen werden',
    dateOrder: 'Welches Datum ist „{{text}}“?',
    decimalSeparator: 'Welche Zahl ist „{{text}}“?',
    question: 'Die Datei lässt sich auf zwei Arten lesen. Ihre Antwort gilt für die ganze Datei.',
    error: {
      file_too_large:
        'Die Datei ist größer als {{limit}} MB. Teilen Sie sie in kleinere Dateien auf.',
      too_many_rows:
        'Die Datei hat mehr als {{limit}} Zeilen. Teilen Sie sie in kleinere Dateien auf.',
      not_utf8:
        'Die Zeichen sind nicht lesbar. Speichern Sie die Datei erneut als „CSV UTF-8“ oder als Excel-Arbeitsmappe (.xlsx).',
      unsupported_file_type:
        'Dieser Dateityp wird nicht unterstützt. Speichern Sie eine Tabelle als .xlsx oder CSV. Für ein PDF oder Foto nutzen Sie „Befund importieren“.',
      corrupt_file: 'Die Datei ist beschädigt. Exportieren Sie sie erneut.',
      unknown_layout:
        'Es wurden keine Spalten für Datum, Name und Wert gefunden. Ergänzen Sie eine Kopfzeile, die sie benennt.',
      no_values_found: 'Die Datei enthält keine Laborwerte mit Datum und Zahl.',
      newer_export_version:
        'Dieser Export stammt aus einer neueren Version von Venula. Aktualisieren Sie zuerst die App.',
      unreadable: 'Die Datei ließ sich nicht öffnen. Wählen Sie sie erneut aus.',
    },
  },
  es: {
    title: 'Importar de otra app',
    introduction:
      'Exporte sus valores desde su app u hoja de cálculo anterior y elija ese archivo. Revisará cada valor antes de guardarlo.',
    formatsTitle: 'Archivos compatibles',
    spreadsheet: {
      title: 'CSV o Excel',
      text: 'Un resultado por fila, o las fechas en la primera fila o columna',
    },
    apps: {
      title: 'Otras apps de salud',
      text: 'Bloodboy, WellnessFX, MediKeep, HealthLog y archivos FHIR, como los de Apple Health',
    },
    backup: {
      title: 'Una exportación de Venula',
      text: 'Restaura análisis, valores propios, rangos propios y contexto',
    },
    privacy: 'El archivo se lee en este dispositivo. Solo se envía lo que usted confirme.',
    pick: 'Elegir un archivo',
    failedTitle: 'No se ha podido leer el archivo',
    dateOrder: '¿Qué fecha es «{{text}}»?',
    decimalSeparator: '¿Qué número es «{{text}}»?',
    question: 'El archivo se puede leer de dos formas. Su respuesta vale para todo el archivo.',
    error: {
      file_too_large: 'El archivo ocupa más de {{limit}} MB. Divídalo en archivos más pequeños.',
      too_many_rows: 'El archivo tiene más de {{limit}} filas. Divídalo en archivos más pequeños.',
      not_utf8:
        'No se pueden leer sus caracteres. Guárdelo de nuevo como «CSV UTF-8» o como libro de Excel (.xlsx).',
      unsupported_file_type:
        'Este tipo de archivo no es compatible. Guarde la hoja de cálculo como .xlsx o CSV. Para un PDF o una foto, use «Importar informe».',
      corrupt_file: 'El archivo está dañado. Expórtelo de nuevo.',
      unknown_layout:
        'No se han encontrado columnas de fecha, nombre y valor. Añada una fila de encabezado que las nombre.',
      no_values_found: 'El archivo no contiene valores de laboratorio con fecha y número.',
      newer_export_version:
        'Esta exportación procede de una versión más reciente de Venula. Actualice primero la app.',
      unreadable: 'No se ha podido abrir el archivo. Elíjalo de nuevo.',
    },
  },
});
