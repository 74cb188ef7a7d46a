import { defineTranslations } from '../defineTranslations';

export const consentTranslations = defineTranslations({
  en: {
    title: 'AI features are off',
    introduction: 'Turn them on to import photos and PDFs and to get summaries in plain words.',
    offMessage: 'Photo import, PDF import and summaries need AI features. Nothing has been sent.',
    sent: {
      title: 'What is sent',
      text: 'For an import, the photo or PDF that you choose. For a summary, the values of that draw with your age, sex and context.',
    },
    processed: {
      title: 'Where it is processed',
      text: 'On our servers in the EU. Files are deleted once they have been read.',
    },
    choice: { title: 'Your choice', text: 'You can turn them off at any time.' },
    turnOn: 'Turn on AI features',
    refuse: 'Keep them off',
    openSettings: 'Open Settings',
  },
  de: {
    title: 'KI-Funktionen sind aus',
    introduction:
      'Schalten Sie sie ein, um Fotos und PDFs zu importieren und verständliche Zusammenfassungen zu erhalten.',
    offMessage:
      'Für den Import von Fotos und PDFs und für Zusammenfassungen sind KI-Funktionen nötig. Es wurde nichts gesendet.',
    sent: {
      title: 'Was gesendet wird',
      text: 'Beim Import das Foto oder PDF, das Sie auswählen. Für eine Zusammenfassung die Werte der Blutabnahme mit Alter, Geschlecht und Kontext.',
    },
    processed: {
      title: 'Wo es verarbeitet wird',
      text: 'Auf unseren Servern in der EU. Dateien werden nach dem Lesen gelöscht.',
    },
    choice: { title: 'Ihre Entscheidung', text: 'Sie können sie jederzeit ausschalten.' },
    turnOn: 'KI-Funktionen einschalten',
    refuse: 'Ausgeschaltet lassen',
    openSettings: 'Einstellungen öffnen',
  },
  es: {
    title: 'Las funciones de IA están desactivadas',
    introduction: 'Actívelas para importar fotos y PDF y obtener resúmenes en lenguaje sencillo.',
    offMessage:
      'Se necesitan para importar fotos o PDF y para redactar resúmenes. No se ha enviado nada.',
    sent: {
      title: 'Qué se envía',
      text: 'Al importar, la foto o el PDF que elija. Para un resumen, los valores de ese análisis con su edad, sexo y contexto.',
    },
    processed: {
      title: 'Dónde se procesa',
      text: 'En nuestros servidores de la UE. Los archivos se eliminan una vez leídos.',
    },
    choice: { title: 'Usted decide', text: 'Puede desactivarlas en cualquier momento.' },
    turnOn: 'Activar las funciones de IA',
    refuse: 'Dejarlas desactivadas',
    openSettings: 'Abrir Ajustes',
  },
});
