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
      deniedTitle: 'No access to the camera',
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
        'Venula solo necesita la cámara para fotografiar su informe. Permita el acceso en los ajustes del sistema o elija un PDF.',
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
  },
});
