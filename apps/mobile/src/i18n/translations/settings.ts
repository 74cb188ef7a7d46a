import { defineTranslations } from '../defineTranslations';

export const settingsTranslations = defineTranslations({
  en: {
    appearance: 'Appearance',
    visitorTitle: 'Language and appearance',
    language: 'Language',
    theme: { label: 'Theme', system: 'System', light: 'Light', dark: 'Dark' },
    yourData: 'Your data',
    aiFeatures: 'AI features',
    aiFeaturesHint: 'Report import and summaries',
    privacy: 'Privacy',
    about: 'About Venula',
    profile: {
      title: 'Profile',
      effect:
        'A change applies the matching reference ranges to all of your results, past ones too.',
      confirmed: 'Confirmed',
      unconfirmed: 'Not confirmed yet',
    },
    signOut: {
      title: 'Sign out?',
      message: 'Your record is removed from this device. It stays in your account.',
      pendingMessage: {
        one: '{{count}} edit has not reached your account. If you sign out now, it is lost.',
        other: '{{count}} edits have not reached your account. If you sign out now, they are lost.',
      },
      discard: 'Sign out anyway',
    },
    export: {
      title: 'Export my data',
      subtitle: 'The file is made on this device, even without a connection.',
      json: 'Complete record (JSON)',
      jsonHint: 'Everything in your account. Venula can import this file again.',
      csv: 'Results as a table (CSV)',
      csvHint: 'One row for each result, for Excel, Numbers or another app.',
      warning: 'The file holds your health data and is not encrypted. Keep it somewhere safe.',
      failed: 'The file could not be shared. Try again.',
    },
    contents: {
      title: 'In your account',
      draws: 'Blood draws',
      results: 'Results',
      contextEntries: 'Context entries',
    },
    deletion: {
      title: 'Delete account',
      warning:
        'This deletes your account with your profile and all results, ranges, context and summaries. It cannot be undone.',
      exportFirst: 'Export my data first',
      word: 'DELETE',
      wordLabel: 'Type {{word}} to confirm',
      submit: 'Delete account for good',
      done: 'Your account has been deleted',
    },
  },
  de: {
    appearance: 'Darstellung',
    visitorTitle: 'Sprache und Darstellung',
    language: 'Sprache',
    theme: { label: 'Farbschema', system: 'Gerät', light: 'Hell', dark: 'Dunkel' },
    yourData: 'Ihre Daten',
    aiFeatures: 'KI-Funktionen',
    aiFeaturesHint: 'Befundimport und Zusammenfassungen',
    privacy: 'Datenschutz',
    about: 'Über Venula',
    profile: {
      title: 'Profil',
      effect:
        'Nach einer Änderung gelten die passenden Referenzbereiche für alle Ihre Werte, auch für frühere.',
      confirmed: 'Bestätigt',
      unconfirmed: 'Noch nicht bestätigt',
    },
    signOut: {
      title: 'Abmelden?',
      message: 'Ihre Daten werden von diesem Gerät entfernt. In Ihrem Konto bleiben sie erhalten.',
      pendingMessage: {
        one: '{{count}} Änderung ist nicht in Ihrem Konto angekommen. Wenn Sie sich jetzt abmelden, geht sie verloren.',
        other:
          '{{count}} Änderungen sind nicht in Ihrem Konto angekommen. Wenn Sie sich jetzt abmelden, gehen sie verloren.',
      },
      discard: 'Trotzdem abmelden',
    },
    export: {
      title: 'Daten exportieren',
      subtitle: 'Die Datei entsteht auf diesem Gerät, auch ohne Verbindung.',
      json: 'Alle Daten (JSON)',
      jsonHint: 'Alles aus Ihrem Konto. Venula kann diese Datei wieder importieren.',
      csv: 'Werte als Tabelle (CSV)',
      csvHint: 'Eine Zeile je Ergebnis, für Excel, Numbers oder eine andere App.',
      warning:
        'Die Datei enthält Ihre Gesundheitsdaten und ist nicht verschlüsselt. Bewahren Sie sie sicher auf.',
      failed: 'Die Datei konnte nicht geteilt werden. Versuchen Sie es erneut.',
    },
    contents: {
      title: 'In Ihrem Konto',
      draws: 'Blutabnahmen',
      results: 'Ergebnisse',
      contextEntries: 'Kontexteinträge',
    },
    deletion: {
      title: 'Konto löschen',
      warning:
        'Ihr Konto wird mit Profil und allen Werten, Bereichen, Kontexteinträgen und Zusammenfassungen gelöscht. Das lässt sich nicht rückgängig machen.',
      exportFirst: 'Zuerst Daten exportieren',
      word: 'LÖSCHEN',
      wordLabel: 'Geben Sie zur Bestätigung {{word}} ein',
      submit: 'Konto endgültig löschen',
      done: 'Ihr Konto wurde gelöscht',
    },
  },
  es: {
    appearance: 'Apariencia',
    visitorTitle: 'Idioma y apariencia',
    language: 'Idioma',
    theme: { label: 'Tema', system: 'Sistema', light: 'Claro', dark: 'Oscuro' },
    yourData: 'Sus datos',
    aiFeatures: 'Funciones de IA',
    aiFeaturesHint: 'Importación de informes y resúmenes',
    privacy: 'Privacidad',
    about: 'Acerca de Venula',
    profile: {
      title: 'Perfil',
      effect:
        'Un cambio aplica los rangos de referencia correspondientes a todos sus resultados, también a los anteriores.',
      confirmed: 'Confirmado',
      unconfirmed: 'Aún sin confirmar',
    },
    signOut: {
      title: '¿Cerrar sesión?',
      message: 'Sus datos se borran de este dispositivo. Se conservan en su cuenta.',
      pendingMessage: {
        one: '{{count}} cambio no ha llegado a su cuenta. Si cierra la sesión ahora, se perderá.',
        other:
          '{{count}} cambios no han llegado a su cuenta. Si cierra la sesión ahora, se perderán.',
      },
      discard: 'Cerrar sesión igualmente',
    },
    export: {
      title: 'Exportar mis datos',
      subtitle: 'El archivo se crea en este dispositivo, también sin conexión.',
      json: 'Todos los datos (JSON)',
      jsonHint: 'Todo lo que hay en su cuenta. Venula puede volver a importar este archivo.',
      csv: 'Resultados en tabla (CSV)',
      csvHint: 'Una fila por resultado, para Excel, Numbers u otra app.',
      warning:
        'El archivo contiene sus datos de salud y no está cifrado. Guárdelo en un lugar seguro.',
      failed: 'No se ha podido compartir el archivo. Inténtelo de nuevo.',
    },
    contents: {
      title: 'En su cuenta',
      draws: 'Análisis',
      results: 'Resultados',
      contextEntries: 'Entradas de contexto',
    },
    deletion: {
      title: 'Eliminar cuenta',
      warning:
        'Se eliminará su cuenta con su perfil y todos los resultados, rangos, entradas de contexto y resúmenes. No se puede deshacer.',
      exportFirst: 'Exportar antes mis datos',
      word: 'ELIMINAR',
      wordLabel: 'Escriba {{word}} para confirmar',
      submit: 'Eliminar definitivamente',
      done: 'Su cuenta se ha eliminado',
    },
  },
});
