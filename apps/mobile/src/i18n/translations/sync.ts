import { defineTranslations } from '../defineTranslations';

export const syncTranslations = defineTranslations({
  en: {
    offline: 'Offline',
    pending: {
      one: '{{count}} edit waiting to be sent',
      other: '{{count}} edits waiting to be sent',
    },
    expired: {
      title: 'Your session has ended',
      message: 'Your results are still here. Edits wait on this device until you sign in.',
      action: 'Sign in again',
    },
    unreadable: {
      message: {
        one: '{{count}} saved edit could not be read and was not sent. Check your latest entries.',
        other:
          '{{count}} saved edits could not be read and were not sent. Check your latest entries.',
      },
      discard: 'Discard',
      discardTitle: 'Discard what cannot be read?',
      discardMessage:
        'These edits are removed from this device. The rest of your record stays as it is.',
    },
    rejected: {
      summary: { one: '{{count}} edit was not applied', other: '{{count}} edits were not applied' },
      toast: 'An edit was not applied',
      summaryMessage: 'What you entered is kept on this device.',
      show: 'Show what I entered',
      title: 'Edits not applied',
      subtitle: 'Your account does not have these edits. Enter again what you still need.',
      action: { create: 'Not added', update: 'Not changed', delete: 'Not deleted' },
      conflict: 'This entry was changed on another device, and that version was kept.',
      refused: 'The server did not accept this edit.',
      dismiss: 'Dismiss',
      dismissTitle: 'Dismiss this edit?',
      dismissMessage: 'The values shown here are removed from this device.',
    },
    subject: {
      draw: 'Blood draw of {{date}}',
      customValue: 'Custom value {{name}}',
      override: 'Your own range for {{name}}',
    },
    field: {
      reason: 'Reason',
      fasting: 'Fasting',
      entry: 'Entry',
      note: 'Note',
      validFrom: 'From',
      validTo: 'Until',
      unit: 'Unit',
      specimen: 'Specimen',
      range: 'Range',
      pinned: 'Pinned values',
      deletedValue: 'Deleted custom value',
      yes: 'Yes',
      no: 'No',
      none: 'None',
    },
  },
  de: {
    offline: 'Keine Verbindung',
    pending: { one: '{{count}} Änderung ausstehend', other: '{{count}} Änderungen ausstehend' },
    expired: {
      title: 'Ihre Sitzung ist abgelaufen',
      message:
        'Ihre Werte sind noch da. Änderungen warten auf diesem Gerät, bis Sie sich anmelden.',
      action: 'Erneut anmelden',
    },
    unreadable: {
      message: {
        one: '{{count}} gespeicherte Änderung war nicht lesbar und wurde nicht gesendet. Prüfen Sie Ihre letzten Einträge.',
        other:
          '{{count}} gespeicherte Änderungen waren nicht lesbar und wurden nicht gesendet. Prüfen Sie Ihre letzten Einträge.',
      },
      discard: 'Verwerfen',
      discardTitle: 'Unlesbare Änderungen verwerfen?',
      discardMessage:
        'Diese Änderungen werden vom Gerät entfernt. Ihre übrigen Daten bleiben, wie sie sind.',
    },
    rejected: {
      summary: {
        one: '{{count}} Änderung wurde nicht übernommen',
        other: '{{count}} Änderungen wurden nicht übernommen',
      },
      toast: 'Änderung nicht übernommen',
      summaryMessage: 'Ihre Eingaben bleiben auf diesem Gerät erhalten.',
      show: 'Meine Eingaben anzeigen',
      title: 'Nicht übernommen',
      subtitle:
        'Diese Änderungen fehlen in Ihrem Konto. Geben Sie erneut ein, was Sie noch brauchen.',
      action: { create: 'Nicht hinzugefügt', update: 'Nicht geändert', delete: 'Nicht gelöscht' },
      conflict:
        'Dieser Eintrag wurde auf einem anderen Gerät geändert. Die dortige Fassung bleibt erhalten.',
      refused: 'Der Server hat diese Änderung nicht angenommen.',
      dismiss: 'Verwerfen',
      dismissTitle: 'Diese Änderung verwerfen?',
      dismissMessage: 'Die hier gezeigten Angaben werden vom Gerät entfernt.',
    },
    subject: {
      draw: 'Blutabnahme vom {{date}}',
      customValue: 'Eigener Wert {{name}}',
      override: 'Ihr eigener Bereich für {{name}}',
    },
    field: {
      reason: 'Anlass',
      fasting: 'Nüchtern',
      entry: 'Eintrag',
      note: 'Notiz',
      validFrom: 'Von',
      validTo: 'Bis',
      unit: 'Einheit',
      specimen: 'Probenmaterial',
      range: 'Bereich',
      pinned: 'Angeheftete Werte',
      deletedValue: 'Gelöschter eigener Wert',
      yes: 'Ja',
      no: 'Nein',
      none: 'Keine',
    },
  },
  es: {
    offline: 'Sin conexión',
    pending: { one: '{{count}} cambio pendiente', other: '{{count}} cambios pendientes' },
    expired: {
      title: 'Su sesión ha caducado',
      message:
        'Sus resultados siguen aquí. Los cambios esperan en este dispositivo hasta que inicie sesión.',
      action: 'Volver a iniciar sesión',
    },
    unreadable: {
      message: {
        one: '{{count}} cambio guardado no se ha podido leer y no se ha enviado. Revise sus últimas entradas.',
        other:
          '{{count}} cambios guardados no se han podido leer y no se han enviado. Revise sus últimas entradas.',
      },
      discard: 'Descartar',
      discardTitle: '¿Descartar lo que no se puede leer?',
      discardMessage:
        'Estos cambios se borran de este dispositivo. El resto de sus datos no cambia.',
    },
    rejected: {
      summary: {
        one: '{{count}} cambio no se ha aplicado',
        other: '{{count}} cambios no se han aplicado',
      },
      toast: 'Un cambio no se ha aplicado',
      summaryMessage: 'Lo que introdujo se conserva en este dispositivo.',
      show: 'Ver lo que introduje',
      title: 'Cambios no aplicados',
      subtitle: 'Estos cambios no están en su cuenta. Vuelva a introducir lo que aún necesite.',
      action: { create: 'Sin añadir', update: 'Sin modificar', delete: 'Sin eliminar' },
      conflict: 'Esta entrada se ha modificado en otro dispositivo y se ha conservado esa versión.',
      refused: 'El servidor no ha aceptado este cambio.',
      dismiss: 'Descartar',
      dismissTitle: '¿Descartar este cambio?',
      dismissMessage: 'Los datos que se muestran aquí se borran de este dispositivo.',
    },
    subject: {
      draw: 'Análisis del {{date}}',
      customValue: 'Valor propio {{name}}',
      override: 'Su rango propio de {{name}}',
    },
    field: {
      reason: 'Motivo',
      fasting: 'En ayunas',
      entry: 'Entrada',
      note: 'Nota',
      validFrom: 'Desde',
      validTo: 'Hasta',
      unit: 'Unidad',
      specimen: 'Muestra',
      range: 'Rango',
      pinned: 'Valores fijados',
      deletedValue: 'Valor propio eliminado',
      yes: 'Sí',
      no: 'No',
      none: 'Ninguno',
    },
  },
});
