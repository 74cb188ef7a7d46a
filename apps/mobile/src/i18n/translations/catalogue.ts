import { defineTranslations } from '../defineTranslations';

export const catalogueTranslations = defineTranslations({
  en: {
    search: 'Search {{count}} lab values',
    noMatch: {
      title: 'No lab value found',
      message:
        'Nothing matches “{{query}}”. Try the abbreviation on your report, or another spelling.',
      add: 'Add as a custom value',
    },
    loincCode: 'LOINC code {{code}}',
    openTrend: 'Show my trend',
    meaning: { low: 'When it is low', high: 'When it is high' },
    unknown: {
      title: 'Lab value not found',
      message: 'It was deleted, or it is not in this version of the catalogue.',
    },
    range: {
      title: 'Your range',
      ownTitle: 'Your own range',
      default: 'Default: {{range}}',
      noDefault: 'There is no default range for you.',
      source: 'Source: {{source}}',
      generalKnowledge: 'General medical knowledge, no published source',
      missing: {
        notMeaningful:
          'No general range is meaningful for this value. If your report prints one, go by that.',
        sex: 'The catalogue has no range for your sex. You can enter the one from your laboratory.',
        age: 'The catalogue has no range for your age. You can enter the one from your laboratory.',
      },
      low: 'Lower limit',
      high: 'Upper limit',
      openBound: 'No limit',
    },
    override: {
      action: 'Override range',
      edit: 'Edit your range',
      explanation:
        'Your own range applies to all your past and future results for {{name}}. Leave a field empty for no limit on that side.',
      unit: 'Limits in {{unit}}',
      saved: 'Your own range is saved',
      restore: 'Restore default',
      restoreTitle: 'Restore the default range?',
      restoreMessage:
        'Your own range {{range}} is removed, and all your results for {{name}} are assessed again.',
      restored: 'The default range is restored',
    },
    rules: {
      title: 'Ranges by sex and age',
      children: 'Children and adolescents',
      showAll: 'Show all {{count}} ranges',
      showFewer: 'Show fewer ranges',
    },
    age: {
      days: { one: '{{count}} day', other: '{{count}} days' },
      months: { one: '{{count}} month', other: '{{count}} months' },
      all: 'All ages',
      from: '{{age}} and over',
      under: 'Under {{age}}',
      between: '{{minAge}} to under {{maxAge}}',
      yearSpan: '{{first}}–{{last}} years',
    },
    custom: {
      title: 'Your custom values',
      add: 'Add a custom value',
      emptyTitle: 'No custom values',
      emptyMessage: 'Add a value from your report that the catalogue does not have.',
      newTitle: 'New custom value',
      editTitle: 'Edit custom value',
      name: 'Name of the value',
      nameTaken: 'You already have a custom value with this name and unit.',
      unit: 'Unit',
      unitHint: 'As printed on your report. Leave it empty if there is none.',
      specimen: 'Specimen',
      range: 'Range (optional)',
      rangeHint:
        'Leave a field empty for no limit on that side. Without a range, results get no verdict.',
      deletedElsewhere: 'This value was deleted on another device. Saving adds it again.',
      delete: 'Delete custom value',
      deleteTitle: 'Delete “{{name}}”?',
      deleteWithoutResults: 'It has no results. This cannot be undone.',
      deleteWithResults: {
        one: 'Its {{count}} result is deleted with it. This cannot be undone.',
        other: 'Its {{count}} results are deleted with it. This cannot be undone.',
      },
      deleted: 'Custom value deleted',
    },
    credits: {
      review:
        'The catalogue was written by a language model and has had no clinical review. Ranges differ between laboratories.',
      ranges:
        'Some ranges are from “{{work}}”, licensed under CC BY 4.0 (creativecommons.org/licenses/by/4.0); units were converted. Canterbury ranges: Crown copyright, Health New Zealand.',
    },
  },
  de: {
    search: '{{count}} Laborwerte durchsuchen',
    noMatch: {
      title: 'Kein Laborwert gefunden',
      message:
        'Zu „{{query}}“ gibt es keinen Treffer. Versuchen Sie die Abkürzung auf Ihrem Befund oder eine andere Schreibweise.',
      add: 'Als eigenen Wert anlegen',
    },
    loincCode: 'LOINC-Code {{code}}',
    openTrend: 'Meinen Verlauf anzeigen',
    meaning: { low: 'Wenn der Wert niedrig ist', high: 'Wenn der Wert hoch ist' },
    unknown: {
      title: 'Laborwert nicht gefunden',
      message: 'Er wurde gelöscht oder ist in dieser Version des Katalogs nicht enthalten.',
    },
    range: {
      title: 'Ihr Bereich',
      ownTitle: 'Ihr eigener Bereich',
      default: 'Standard: {{range}}',
      noDefault: 'Für Sie gibt es keinen Standardbereich.',
      source: 'Quelle: {{source}}',
      generalKnowledge: 'Medizinisches Allgemeinwissen, keine veröffentlichte Quelle',
      missing: {
        notMeaningful:
          'Für diesen Wert ist kein allgemeiner Bereich sinnvoll. Steht auf Ihrem Befund einer, richten Sie sich danach.',
        sex: 'Für Ihr Geschlecht enthält der Katalog keinen Bereich. Sie können den Ihres Labors eintragen.',
        age: 'Für Ihr Alter enthält der Katalog keinen Bereich. Sie können den Ihres Labors eintragen.',
      },
      low: 'Untergrenze',
      high: 'Obergrenze',
      openBound: 'Keine',
    },
    override: {
      action: 'Eigenen Bereich festlegen',
      edit: 'Eigenen Bereich ändern',
      explanation:
        'Ihr eigener Bereich gilt für alle bisherigen und künftigen Ergebnisse für {{name}}. Lassen Sie ein Feld leer, wenn es dort keine Grenze gibt.',
      unit: 'Grenzen in {{unit}}',
      saved: 'Ihr eigener Bereich ist gespeichert',
      restore: 'Standard wiederherstellen',
      restoreTitle: 'Standardbereich wiederherstellen?',
      restoreMessage:
        'Ihr eigener Bereich {{range}} wird entfernt, und alle Ihre Ergebnisse für {{name}} werden neu bewertet.',
      restored: 'Der Standardbereich gilt wieder',
    },
    rules: {
      title: 'Nach Geschlecht und Alter',
      children: 'Kinder und Jugendliche',
      showAll: 'Alle {{count}} Bereiche anzeigen',
      showFewer: 'Weniger Bereiche anzeigen',
    },
    age: {
      days: { one: '{{count}} Tag', other: '{{count}} Tage' },
      months: { one: '{{count}} Monat', other: '{{count}} Monate' },
      all: 'Jedes Alter',
      from: '{{age}} und älter',
      under: 'Geburt bis unter {{age}}',
      between: '{{minAge}} bis unter {{maxAge}}',
      yearSpan: '{{first}}–{{last}} Jahre',
    },
    custom: {
      title: 'Ihre eigenen Werte',
      add: 'Eigenen Wert anlegen',
      emptyTitle: 'Keine eigenen Werte',
      emptyMessage: 'Legen Sie einen Wert aus Ihrem Befund an, der im Katalog fehlt.',
      newTitle: 'Neuer eigener Wert',
      editTitle: 'Eigenen Wert bearbeiten',
      name: 'Name des Werts',
      nameTaken: 'Sie haben bereits einen eigenen Wert mit diesem Namen und dieser Einheit.',
      unit: 'Einheit',
      unitHint: 'So wie auf Ihrem Befund. Ohne Einheit bleibt das Feld leer.',
      specimen: 'Probenmaterial',
      range: 'Bereich (optional)',
      rangeHint:
        'Lassen Sie ein Feld leer, wenn es dort keine Grenze gibt. Ohne Bereich werden Ergebnisse nicht bewertet.',
      deletedElsewhere:
        'Dieser Wert wurde auf einem anderen Gerät gelöscht. Beim Speichern wird er neu angelegt.',
      delete: 'Eigenen Wert löschen',
      deleteTitle: '„{{name}}“ löschen?',
      deleteWithoutResults:
        'Zu diesem Wert gibt es keine Ergebnisse. Das Löschen lässt sich nicht rückgängig machen.',
      deleteWithResults: {
        one: '{{count}} Ergebnis wird ebenfalls gelöscht. Das lässt sich nicht rückgängig machen.',
        other:
          '{{count}} Ergebnisse werden ebenfalls gelöscht. Das lässt sich nicht rückgängig machen.',
      },
      deleted: 'Eigener Wert gelöscht',
    },
    credits: {
      review:
        'Der Katalog wurde von einem Sprachmodell verfasst und nicht ärztlich geprüft. Bereiche unterscheiden sich von Labor zu Labor.',
      ranges:
        'Einige Bereiche stammen aus „{{work}}“, lizenziert unter CC BY 4.0 (creativecommons.org/licenses/by/4.0); Einheiten wurden umgerechnet. Bereiche aus Canterbury: Crown copyright, Health New Zealand.',
    },
  },
  es: {
    search: 'Buscar entre {{count}} valores',
    noMatch: {
      title: 'No se ha encontrado ningún valor',
      message:
        'Nada coincide con «{{query}}». Pruebe con la abreviatura de su informe o escríbalo de otra forma.',
      add: 'Añadir como valor propio',
    },
    loincCode: 'Código LOINC {{code}}',
    openTrend: 'Ver mi evolución',
    meaning: { low: 'Cuando está bajo', high: 'Cuando está alto' },
    unknown: {
      title: 'Valor no encontrado',
      message: 'Se ha eliminado o no figura en esta versión del catálogo.',
    },
    range: {
      title: 'Su rango',
      ownTitle: 'Su rango propio',
      default: 'Predeterminado: {{range}}',
      noDefault: 'No hay un rango predeterminado para usted.',
      source: 'Fuente: {{source}}',
      generalKnowledge: 'Conocimiento médico general, sin fuente publicada',
      missing: {
        notMeaningful:
          'Para este valor no hay un rango general que resulte útil. Si su informe indica uno, guíese por él.',
        sex: 'El catálogo no tiene un rango para su sexo. Puede introducir el de su laboratorio.',
        age: 'El catálogo no tiene un rango para su edad. Puede introducir el de su laboratorio.',
      },
      low: 'Límite inferior',
      high: 'Límite superior',
      openBound: 'Ninguno',
    },
    override: {
      action: 'Definir un rango propio',
      edit: 'Editar su rango',
      explanation:
        'Su rango propio se aplica a todos sus resultados de {{name}}, pasados y futuros. Deje un campo vacío si no hay límite por ese lado.',
      unit: 'Límites en {{unit}}',
      saved: 'Su rango propio se ha guardado',
      restore: 'Restaurar el predeterminado',
      restoreTitle: '¿Restaurar el rango predeterminado?',
      restoreMessage:
        'Se eliminará su rango propio {{range}} y se volverán a evaluar todos sus resultados de {{name}}.',
      restored: 'Se ha restaurado el rango predeterminado',
    },
    rules: {
      title: 'Rangos por sexo y edad',
      children: 'Niños y adolescentes',
      showAll: 'Mostrar los {{count}} rangos',
      showFewer: 'Mostrar menos rangos',
    },
    age: {
      days: { one: '{{count}} día', other: '{{count}} días' },
      months: { one: '{{count}} mes', other: '{{count}} meses' },
      all: 'Todas las edades',
      from: '{{age}} o más',
      under: 'Menos de {{age}}',
      between: 'De {{minAge}} a menos de {{maxAge}}',
      yearSpan: '{{first}}–{{last}} años',
    },
    custom: {
      title: 'Sus valores propios',
      add: 'Añadir un valor propio',
      emptyTitle: 'No hay valores propios',
      emptyMessage: 'Añada un valor de su informe que no figure en el catálogo.',
      newTitle: 'Nuevo valor propio',
      editTitle: 'Editar valor propio',
      name: 'Nombre del valor',
      nameTaken: 'Ya tiene un valor propio con este nombre y esta unidad.',
      unit: 'Unidad',
      unitHint: 'Tal como aparece en su informe. Déjela vacía si no tiene.',
      specimen: 'Muestra',
      range: 'Rango (opcional)',
      rangeHint:
        'Deje un campo vacío si no hay límite por ese lado. Sin rango, los resultados no se evalúan.',
      deletedElsewhere:
        'Este valor se ha eliminado en otro dispositivo. Al guardar se añadirá de nuevo.',
      delete: 'Eliminar valor propio',
      deleteTitle: '¿Eliminar «{{name}}»?',
      deleteWithoutResults: 'No tiene resultados. Esta acción no se puede deshacer.',
      deleteWithResults: {
        one: 'También se eliminará {{count}} resultado. Esta acción no se puede deshacer.',
        other: 'También se eliminarán sus {{count}} resultados. Esta acción no se puede deshacer.',
      },
      deleted: 'Valor propio eliminado',
    },
    credits: {
      review:
        'El catálogo lo ha redactado un modelo de lenguaje y no ha pasado una revisión clínica. Los rangos varían de un laboratorio a otro.',
      ranges:
        'Algunos rangos proceden de «{{work}}», con licencia CC BY 4.0 (creativecommons.org/licenses/by/4.0); las unidades se han convertido. Rangos de Canterbury: Crown copyright, Health New Zealand.',
    },
  },
});
