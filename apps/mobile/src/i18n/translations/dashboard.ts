import { defineTranslations } from '../defineTranslations';

export const dashboardTranslations = defineTranslations({
  en: {
    empty: {
      title: 'No blood draws yet',
      message:
        'Import a lab report or type in your values. You check everything before it is saved.',
      importReport: 'Import report',
      addDraw: 'Add draw',
    },
    latestDraw: 'Latest draw',
    fasting: { yes: 'Fasting', no: 'Not fasting' },
    inRangeCount: '{{inRangeCount}} of {{totalCount}} in range',
    outOfRangeCount: { one: '{{count}} out of range', other: '{{count}} out of range' },
    notAssessedCount: { one: '{{count}} not assessed', other: '{{count}} not assessed' },
    noValues: 'No values in this draw',
    openDraw: 'Open draw',
    moreCount: { one: '+{{count}} more', other: '+{{count}} more' },
    summarise: 'Summarise',
    earlier: 'Out of range when last measured',
    showFewer: 'Show fewer',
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
      importReport: 'Befund importieren',
      addDraw: 'Blutabnahme eintragen',
    },
    latestDraw: 'Letzte Blutabnahme',
    fasting: { yes: 'Nüchtern', no: 'Nicht nüchtern' },
    inRangeCount: '{{inRangeCount}} von {{totalCount}} im Bereich',
    outOfRangeCount: { one: '{{count}} außerhalb', other: '{{count}} außerhalb' },
    notAssessedCount: { one: '{{count}} nicht bewertet', other: '{{count}} nicht bewertet' },
    noValues: 'Keine Werte eingetragen',
    openDraw: 'Blutabnahme öffnen',
    moreCount: { one: '+{{count}} weiterer', other: '+{{count}} weitere' },
    summarise: 'Zusammenfassen',
    earlier: 'Zuletzt außerhalb des Bereichs',
    showFewer: 'Weniger zeigen',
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
      importReport: 'Importar informe',
      addDraw: 'Añadir análisis',
    },
    latestDraw: 'Último análisis',
    fasting: { yes: 'En ayunas', no: 'Sin ayunar' },
    inRangeCount: '{{inRangeCount}} de {{totalCount}} en rango',
    outOfRangeCount: { one: '{{count}} fuera de rango', other: '{{count}} fuera de rango' },
    notAssessedCount: { one: '{{count}} sin evaluar', other: '{{count}} sin evaluar' },
    noValues: 'Este análisis no tiene valores',
    openDraw: 'Abrir análisis',
    moreCount: { one: '+{{count}} más', other: '+{{count}} más' },
    summarise: 'Resumir',
    earlier: 'Fuera de rango en su última medición',
    showFewer: 'Ver menos',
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
