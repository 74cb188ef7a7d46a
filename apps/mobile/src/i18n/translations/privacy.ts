import { defineTranslations } from '../defineTranslations';

/** These texts describe the code. docs/privacy.md names the source of each statement. */
export const privacyTranslations = defineTranslations({
  en: {
    promise: 'No advertising, no tracking, and no sale of health data.',
    stored: 'What is stored, and where',
    sent: 'What is sent, and when',
    control: 'Your control',
    account: {
      title: 'In your account',
      text: 'On our server in Frankfurt, Germany: your e-mail address, a hash of your password, birth date, sex and settings, and your draws, results, own ranges and values, context and summaries.',
    },
    device: {
      title: 'On this device',
      text: 'An encrypted copy of your record, so that it opens without a connection. It is left out of device backups and removed when you sign out.',
    },
    logs: {
      title: 'In logs',
      text: 'The kind of each request, its outcome and its duration. No health data, e-mail address or IP address. To limit repeated attempts, the server briefly keeps a hash of those addresses.',
    },
    edits: {
      title: 'Your entries',
      text: 'They go to our server over an encrypted connection when you save, or once you are online again. While you type a medication, the text is sent to find suggestions.',
    },
    reports: {
      title: 'Photos and PDFs',
      text: 'Only with AI features on, and only the files that you choose. Our server reads them and then deletes them. Values that you do not confirm are deleted when you cancel, or after an hour.',
    },
    summaries: {
      title: 'Summaries',
      text: 'Only with AI features on, when you ask for one. It is written in the EU from the draw with its date, the previous values, your age, sex and context, without your e-mail address or birth date.',
    },
    mail: {
      title: 'E-mails',
      text: 'A mail server in the EU gets your address to deliver confirmation and reset codes. No e-mail contains health data.',
    },
    local: {
      title: 'Never sent',
      text: 'What you look up in the catalogue, and files from a previous app: only the entries that you confirm are saved. Exports and the PDF for your doctor go only where you share them.',
    },
    export: {
      title: 'Take your data with you',
      text: 'You can export your whole record in Settings at any time.',
    },
    deletion: {
      title: 'Delete everything',
      text: 'Deleting your account in Settings removes it from our database and this device at once. Server backups keep it until they expire, and your other devices until you sign out there.',
    },
  },
  de: {
    promise: 'Keine Werbung, kein Tracking, kein Verkauf von Gesundheitsdaten.',
    stored: 'Was wo gespeichert wird',
    sent: 'Was wann gesendet wird',
    control: 'Ihre Kontrolle',
    account: {
      title: 'In Ihrem Konto',
      text: 'Auf unserem Server in Frankfurt am Main: E-Mail-Adresse, ein Hash Ihres Passworts, Geburtsdatum, Geschlecht und Einstellungen sowie Blutabnahmen, Ergebnisse, eigene Bereiche und Werte, Kontext und Zusammenfassungen.',
    },
    device: {
      title: 'Auf diesem Gerät',
      text: 'Eine verschlüsselte Kopie Ihrer Daten, damit Sie sie auch ohne Verbindung lesen können. Sie gelangt nicht in Geräte-Backups und wird beim Abmelden entfernt.',
    },
    logs: {
      title: 'In Protokollen',
      text: 'Art, Ausgang und Dauer jeder Anfrage. Keine Gesundheitsdaten, keine E-Mail- oder IP-Adresse. Um wiederholte Versuche zu begrenzen, speichert der Server kurzzeitig einen Hash dieser Adressen.',
    },
    edits: {
      title: 'Ihre Einträge',
      text: 'Sie gehen verschlüsselt an unseren Server, wenn Sie speichern oder wieder online sind. Während Sie ein Medikament eintippen, wird der Text für Vorschläge gesendet.',
    },
    reports: {
      title: 'Fotos und PDFs',
      text: 'Nur mit eingeschalteten KI-Funktionen und nur die Dateien, die Sie auswählen. Unser Server liest sie und löscht sie danach. Werte, die Sie nicht bestätigen, werden beim Abbrechen oder nach einer Stunde gelöscht.',
    },
    summaries: {
      title: 'Zusammenfassungen',
      text: 'Nur mit eingeschalteten KI-Funktionen und auf Ihren Wunsch. Der Text entsteht in der EU aus der Blutabnahme mit ihrem Datum, den vorherigen Werten, Alter, Geschlecht und Kontext, ohne E-Mail-Adresse und Geburtsdatum.',
    },
    mail: {
      title: 'E-Mails',
      text: 'Ein Mailserver in der EU erhält Ihre Adresse, um Codes zum Bestätigen und Zurücksetzen zuzustellen. Keine E-Mail enthält Gesundheitsdaten.',
    },
    local: {
      title: 'Wird nie gesendet',
      text: 'Was Sie im Katalog nachschlagen, und Dateien aus einer früheren App: Gespeichert werden nur die Einträge, die Sie bestätigen. Exporte und das PDF für die Praxis gehen nur dorthin, wohin Sie sie teilen.',
    },
    export: {
      title: 'Daten mitnehmen',
      text: 'In den Einstellungen können Sie jederzeit alle Ihre Daten exportieren.',
    },
    deletion: {
      title: 'Alles löschen',
      text: 'Löschen Sie Ihr Konto in den Einstellungen, verschwindet es sofort aus unserer Datenbank und von diesem Gerät. In Server-Backups bleibt es bis zu deren Ablauf, auf Ihren anderen Geräten bis zum Abmelden.',
    },
  },
  es: {
    promise: 'Sin publicidad, sin rastreo y sin venta de datos de salud.',
    stored: 'Qué se guarda y dónde',
    sent: 'Qué se envía y cuándo',
    control: 'Usted tiene el control',
    account: {
      title: 'En su cuenta',
      text: 'En nuestro servidor de Fráncfort (Alemania): su correo, un hash de su contraseña, fecha de nacimiento, sexo y ajustes, además de sus análisis, resultados, rangos y valores propios, contexto y resúmenes.',
    },
    device: {
      title: 'En este dispositivo',
      text: 'Una copia cifrada de sus datos, para poder abrirlos sin conexión. Queda fuera de las copias de seguridad del dispositivo y se borra al cerrar la sesión.',
    },
    logs: {
      title: 'En los registros',
      text: 'El tipo, el resultado y la duración de cada petición. Ningún dato de salud, correo ni dirección IP. Para limitar los intentos repetidos, el servidor guarda brevemente un hash de esas direcciones.',
    },
    edits: {
      title: 'Sus entradas',
      text: 'Van a nuestro servidor por una conexión cifrada al guardar, o cuando vuelve a tener conexión. Mientras escribe un medicamento, el texto se envía para buscar sugerencias.',
    },
    reports: {
      title: 'Fotos y PDF',
      text: 'Solo con las funciones de IA activadas, y solo los archivos que elija. Nuestro servidor los lee y después los elimina. Los valores que no confirme se eliminan al cancelar o al cabo de una hora.',
    },
    summaries: {
      title: 'Resúmenes',
      text: 'Solo con las funciones de IA activadas y cuando lo pide. Se redacta en la UE a partir del análisis con su fecha, los valores anteriores, su edad, sexo y contexto, sin su correo ni su fecha de nacimiento.',
    },
    mail: {
      title: 'Correos',
      text: 'Un servidor de correo de la UE recibe su dirección para entregar los códigos de confirmación y de restablecimiento. Ningún correo contiene datos de salud.',
    },
    local: {
      title: 'Nunca se envía',
      text: 'Ni lo que consulta en el catálogo ni los archivos de otra app: solo se guardan las entradas que confirme. Las exportaciones y el PDF para su médico van solo adonde usted los comparta.',
    },
    export: {
      title: 'Llévese sus datos',
      text: 'Puede exportar todos sus datos en Ajustes en cualquier momento.',
    },
    deletion: {
      title: 'Elimínelo todo',
      text: 'Al eliminar su cuenta en Ajustes, se borra al instante de nuestra base de datos y de este dispositivo. Sigue en las copias de seguridad del servidor hasta que caducan, y en sus otros dispositivos hasta que cierre la sesión.',
    },
  },
});
