import { defineTranslations } from '../defineTranslations';

export const dashboardTranslations = defineTranslations({
  en: {
    empty: {
      title: 'No blood draws yet',
      message:
        'Import a lab report or type in your values. You check everything before it is saved.',
    },
    latestDraw: 'Latest draw',
    inRangeCount: '{{inRangeCount}} of {{totalCount}} in range',
    outOfRangeCount: '{{count}} out of range',
    noValues: 'No values in this draw',
    openDraw: 'Open draw',
    moreCount: { one: '+{{count}} more', other: '+{{count}} more' },
    earlier: 'Out of range when last measured',
    showFewer: 'Show fewer',
    record: 'Your record',
    pinned: 'Pinned values',
    pinHint: 'Open a value and tap the bookmark to keep its trend here.',
    allValues: {
      title: 'All values',
      search: 'Search your values',
      noMatchTitle: 'No matching value',
      noMatchMessage:
        'None of your values matches “{{query}}”. Try another name or an abbreviation.',
      emptyTitle: 'No values yet',
      emptyMessage: 'Every value that you add to a draw appears here.',
    },
  },
  de: {
    empty: {
      title: 'Noch keine Blutabnahmen',
      message:
        'Importieren Sie einen Laborbefund oder geben Sie Ihre Werte ein. Vor dem Speichern prüfen Sie alles.',
    },
    latestDraw: 'Letzte Blutabnahme',
    inRangeCount: '{{inRangeCount}} von {{totalCount}} im Bereich',
    outOfRangeCount: '{{count}} außerhalb',
    noValues: 'Keine Werte eingetragen',
    openDraw: 'Blutabnahme öffnen',
    moreCount: { one: '+{{count}} weiterer', other: '+{{count}} weitere' },
    earlier: 'Zuletzt außerhalb des Bereichs',
    showFewer: 'Weniger anzeigen',
    record: 'Ihre Werte',
    pinned: 'Angeheftete Werte',
    pinHint:
      'Öffnen Sie einen Wert und tippen Sie auf das Lesezeichen, um seinen Verlauf hier zu sehen.',
    allValues: {
      title: 'Alle Werte',
      search: 'Ihre Werte durchsuchen',
      noMatchTitle: 'Kein passender Wert',
      noMatchMessage:
        'Keiner Ihrer Werte passt zu „{{query}}“. Versuchen Sie einen anderen Namen oder eine Abkürzung.',
      emptyTitle: 'Noch keine Werte',
      emptyMessage: 'Jeder Wert, den Sie in eine Blutabnahme eintragen, erscheint hier.',
    },
  },
  es: {
    empty: {
      title: 'Aún no hay análisis',
      message: 'Importe un informe o escriba sus valores. Usted lo revisa todo antes de guardar.',
    },
    latestDraw: 'Último análisis',
    inRangeCount: '{{inRangeCount}} de {{totalCount}} en rango',
    outOfRangeCount: '{{count}} fuera de rango',
    noValues: 'Este análisis no tiene valores',
    openDraw: 'Abrir análisis',
    moreCount: { one: '+{{count}} más', other: '+{{count}} más' },
    earlier: 'Fuera de rango en su última medición',
    showFewer: 'Ver menos',
    record: 'Su historial',
    pinned: 'Valores fijados',
    pinHint: 'Abra un valor y toque el marcador para ver aquí su evolución.',
    allValues: {
      title: 'Todos los valores',
      search: 'Buscar en sus valores',
      noMatchTitle: 'Ningún valor coincide',
      noMatchMessage:
        'Ninguno de sus valores coincide con «{{query}}». Pruebe otro nombre o una abreviatura.',
      emptyTitle: 'Aún no hay valores',
      emptyMessage: 'Aquí aparecerá cada valor que añada a un análisis.',
    },
  },
});
