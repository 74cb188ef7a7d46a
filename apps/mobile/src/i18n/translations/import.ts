import { defineTranslations } from '../defineTranslations';

export const importTranslations = defineTranslations({
  en: {
    title: 'Import report',
    privacy: 'Read in the EU. The file is deleted afterwards.',
    capture: {
      photoTitle: 'Photograph your report',
      photoMessage: 'Lay each page flat in good light, and fill the picture with it.',
      pdfTitle: 'Choose your report',
      pdfMessage:
        'A PDF from your lab or practice, with up to {{limit}} pages. It may hold several draws.',
      takePhoto: 'Take a photo',
      pickPhotos: 'Choose from library',
      pickPdf: 'Choose a PDF',
      addPage: 'Add a page',
      page: 'Page {{page}}',
      retake: 'Retake page {{page}}',
      remove: 'Remove page {{page}}',
      hint: 'Check that every line is sharp and that the date is on one of the pages.',
      limit: 'One import takes up to {{limit}} pages.',
      read: { one: 'Read {{count}} page', other: 'Read {{count}} pages' },
      pickerError: 'That could not be opened. Try again, or choose another way.',
      deniedTitle: 'The camera is not allowed',
      deniedMessage:
        'Venula needs the camera only to photograph your report. Allow it in the system settings, or choose a PDF.',
      openSettings: 'Open system settings',
      discardTitle: 'Discard these pages?',
      discardMessage: 'The pictures of your report will not be imported.',
    },
    progress: {
      title: 'Reading your report',
      sending: 'Sending the file',
      starting: 'Opening the pages',
      page: 'Page {{page}} of {{total}}',
      uploading: 'Uploading',
      uploaded: 'Uploaded',
      reading: 'Reading the pages',
      matching: 'Matching lab values',
      done: 'Done',
      active: 'In progress',
      waiting: 'Waiting',
    },
    failed: {
      title: 'Could not read the report',
      retake: 'Retake photos',
      otherPdf: 'Choose another PDF',
      manual: 'Enter manually',
    },
    failure: {
      file_too_large: 'The file is larger than {{limit}} MB.',
      too_many_files: 'One import takes up to {{limit}} pictures. Import the rest afterwards.',
      too_many_pages: 'The PDF has more than {{limit}} pages. Split it into smaller files.',
      too_many_scanned_pages:
        'More than {{limit}} pages are scans or photos. Split the report into smaller parts.',
      image_too_large: 'A picture has more than {{limit}} megapixels. Use a lower resolution.',
      image_too_small:
        'The print is too small to read. Move closer, so that the page fills the picture.',
      image_blurred: 'The picture is too blurred. Hold the phone still, in good light.',
      unsupported_file_type: 'This type of file is not supported. Use a PDF or a photo.',
      password_protected:
        'The PDF is protected by a password. Save a copy without one and choose that.',
      corrupt_file: 'The file is damaged. Download it again from your lab or practice.',
      no_values_found: 'No lab values were found. Check that it shows the table of results.',
      extraction_timeout: 'Reading took longer than a minute. Try again, or with fewer pages.',
      extraction_failed: 'Something went wrong while reading it. Try again.',
    },
    previousApp: {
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
  },
  de: {
    title: 'Befund importieren',
    privacy: 'In der EU gelesen. Die Datei wird danach gelöscht.',
    capture: {
      photoTitle: 'Befund fotografieren',
      photoMessage: 'Legen Sie jede Seite flach in gutes Licht und füllen Sie das Bild damit aus.',
      pdfTitle: 'Befund auswählen',
      pdfMessage:
        'Ein PDF aus Ihrem Labor oder Ihrer Praxis mit bis zu {{limit}} Seiten. Es darf mehrere Blutabnahmen enthalten.',
      takePhoto: 'Foto aufnehmen',
      pickPhotos: 'Aus Fotos auswählen',
      pickPdf: 'PDF auswählen',
      addPage: 'Seite hinzufügen',
      page: 'Seite {{page}}',
      retake: 'Seite {{page}} neu aufnehmen',
      remove: 'Seite {{page}} entfernen',
      hint: 'Prüfen Sie, ob jede Zeile scharf ist und das Datum auf einer der Seiten steht.',
      limit: 'Ein Import umfasst höchstens {{limit}} Seiten.',
      read: { one: '{{count}} Seite lesen', other: '{{count}} Seiten lesen' },
      pickerError: 'Das ließ sich nicht öffnen. Versuchen Sie es erneut oder auf anderem Weg.',
      deniedTitle: 'Kein Zugriff auf die Kamera',
      deniedMessage:
        'Venula braucht die Kamera nur, um Ihren Befund zu fotografieren. Erlauben Sie den Zugriff in den Systemeinstellungen oder wählen Sie ein PDF.',
      openSettings: 'Systemeinstellungen öffnen',
      discardTitle: 'Seiten verwerfen?',
      discardMessage: 'Die Bilder Ihres Befunds werden nicht importiert.',
    },
    progress: {
      title: 'Ihr Befund wird gelesen',
      sending: 'Datei wird gesendet',
      starting: 'Seiten werden geöffnet',
      page: 'Seite {{page}} von {{total}}',
      uploading: 'Hochladen',
      uploaded: 'Hochgeladen',
      reading: 'Seiten lesen',
      matching: 'Laborwerte zuordnen',
      done: 'Erledigt',
      active: 'Läuft',
      waiting: 'Wartet',
    },
    failed: {
      title: 'Der Befund konnte nicht gelesen werden',
      retake: 'Neu fotografieren',
      otherPdf: 'Anderes PDF auswählen',
      manual: 'Von Hand eingeben',
    },
    failure: {
      file_too_large: 'Die Datei ist größer als {{limit}} MB.',
      too_many_files:
        'Ein Import umfasst höchstens {{limit}} Bilder. Importieren Sie die übrigen danach.',
      too_many_pages:
        'Das PDF hat mehr als {{limit}} Seiten. Teilen Sie es in kleinere Dateien auf.',
      too_many_scanned_pages:
        'Mehr als {{limit}} Seiten sind Scans oder Fotos. Teilen Sie den Befund auf.',
      image_too_large:
        'Ein Bild hat mehr als {{limit}} Megapixel. Wählen Sie eine geringere Auflösung.',
      image_too_small:
        'Die Schrift ist zu klein. Gehen Sie näher heran, sodass die Seite das Bild ausfüllt.',
      image_blurred:
        'Das Bild ist zu unscharf. Halten Sie das Telefon ruhig und sorgen Sie für gutes Licht.',
      unsupported_file_type:
        'Dieser Dateityp wird nicht unterstützt. Verwenden Sie ein PDF oder ein Foto.',
      password_protected:
        'Das PDF ist mit einem Passwort geschützt. Speichern Sie eine Kopie ohne Passwort und wählen Sie diese.',
      corrupt_file:
        'Die Datei ist beschädigt. Laden Sie sie erneut bei Ihrem Labor oder Ihrer Praxis herunter.',
      no_values_found:
        'Es wurden keine Laborwerte gefunden. Prüfen Sie, ob die Ergebnistabelle zu sehen ist.',
      extraction_timeout:
        'Das Lesen hat länger als eine Minute gedauert. Versuchen Sie es erneut oder mit weniger Seiten.',
      extraction_failed: 'Beim Lesen ist etwas schiefgelaufen. Versuchen Sie es erneut.',
    },
    previousApp: {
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
          'Ihre Zeichen sind nicht lesbar. Speichern Sie sie erneut als „CSV UTF-8“ oder als Excel-Arbeitsmappe (.xlsx).',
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
  },
  es: {
    title: 'Importar informe',
    privacy: 'Se lee en la UE. Después se elimina el archivo.',
    capture: {
      photoTitle: 'Fotografíe su informe',
      photoMessage: 'Coloque cada página plana, con buena luz, y haga que ocupe toda la imagen.',
      pdfTitle: 'Elija su informe',
      pdfMessage:
        'Un PDF de su laboratorio o consulta, de hasta {{limit}} páginas. Puede contener varios análisis.',
      takePhoto: 'Hacer una foto',
      pickPhotos: 'Elegir de la galería',
      pickPdf: 'Elegir un PDF',
      addPage: 'Añadir una página',
      page: 'Página {{page}}',
      retake: 'Repetir la página {{page}}',
      remove: 'Quitar la página {{page}}',
      hint: 'Compruebe que todas las líneas se ven nítidas y que la fecha figura en alguna página.',
      limit: 'Cada importación admite hasta {{limit}} páginas.',
      read: { one: 'Leer {{count}} página', other: 'Leer {{count}} páginas' },
      pickerError: 'No se ha podido abrir. Inténtelo de nuevo o elija otra opción.',
      deniedTitle: 'Sin permiso para usar la cámara',
      deniedMessage:
        'Venula solo necesita la cámara para fotografiar su informe. Permítalo en los ajustes del sistema o elija un PDF.',
      openSettings: 'Abrir los ajustes del sistema',
      discardTitle: '¿Descartar estas páginas?',
      discardMessage: 'Las fotos de su informe no se importarán.',
    },
    progress: {
      title: 'Leyendo su informe',
      sending: 'Enviando el archivo',
      starting: 'Abriendo las páginas',
      page: 'Página {{page}} de {{total}}',
      uploading: 'Subiendo',
      uploaded: 'Subido',
      reading: 'Leyendo las páginas',
      matching: 'Asignando los valores',
      done: 'Hecho',
      active: 'En curso',
      waiting: 'En espera',
    },
    failed: {
      title: 'No se ha podido leer el informe',
      retake: 'Repetir las fotos',
      otherPdf: 'Elegir otro PDF',
      manual: 'Introducir a mano',
    },
    failure: {
      file_too_large: 'El archivo ocupa más de {{limit}} MB.',
      too_many_files:
        'Cada importación admite hasta {{limit}} imágenes. Importe las demás después.',
      too_many_pages: 'El PDF tiene más de {{limit}} páginas. Divídalo en archivos más pequeños.',
      too_many_scanned_pages:
        'Más de {{limit}} páginas son escaneos o fotos. Divida el informe en partes.',
      image_too_large: 'Una imagen tiene más de {{limit}} megapíxeles. Use una resolución menor.',
      image_too_small:
        'La letra es demasiado pequeña. Acérquese hasta que la página ocupe toda la imagen.',
      image_blurred:
        'La imagen está demasiado borrosa. Mantenga el teléfono quieto y busque buena luz.',
      unsupported_file_type: 'Este tipo de archivo no es compatible. Use un PDF o una foto.',
      password_protected:
        'El PDF está protegido con contraseña. Guarde una copia sin contraseña y elíjala.',
      corrupt_file: 'El archivo está dañado. Descárguelo de nuevo de su laboratorio o consulta.',
      no_values_found:
        'No se han encontrado valores de laboratorio. Compruebe que se ve la tabla de resultados.',
      extraction_timeout:
        'La lectura ha tardado más de un minuto. Inténtelo de nuevo o con menos páginas.',
      extraction_failed: 'Algo ha salido mal durante la lectura. Inténtelo de nuevo.',
    },
    previousApp: {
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
        too_many_rows:
          'El archivo tiene más de {{limit}} filas. Divídalo en archivos más pequeños.',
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
  },
});
