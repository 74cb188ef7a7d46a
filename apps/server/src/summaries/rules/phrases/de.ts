import type { en } from './en.ts';

export const de: typeof en = {
  standsOutHeading: 'Was auffällt',
  measuresHeading: 'Was sich allgemein tun lässt',
  overviewHeading: 'Überblick',
  changesHeading: 'Was sich verändert hat',
  notAssessedHeading: 'Nicht bewertet',
  questionsHeading: 'Fragen für das Arztgespräch',
  contextHeading: 'Kontext an diesem Tag',
  influencesHeading: 'Mögliche Einflüsse',

  noValues: 'Diese Blutabnahme enthält noch keine Werte, die sich zusammenfassen ließen.',
  allInRange: {
    one: 'Der einzige Wert dieser Blutabnahme liegt im Bereich.',
    two: 'Beide Werte dieser Blutabnahme liegen im Bereich.',
    other: 'Alle {count} Werte dieser Blutabnahme liegen im Bereich.',
  },
  allOutOfRange: {
    one: 'Diese Blutabnahme enthält nur einen Wert.',
    two: 'Beide Werte dieser Blutabnahme liegen außerhalb des Bereichs.',
    other: 'Alle {count} Werte dieser Blutabnahme liegen außerhalb des Bereichs.',
  },
  noneAssessed: {
    one: 'Der einzige Wert dieser Blutabnahme ließ sich nicht bewerten.',
    two: 'Keiner der beiden Werte dieser Blutabnahme ließ sich bewerten.',
    other: 'Keiner der {count} Werte dieser Blutabnahme ließ sich bewerten.',
  },
  mixedCounts: 'Diese Blutabnahme umfasst {count} Werte: {parts}.',
  inRangeCount: { one: 'einer liegt im Bereich', other: '{count} liegen im Bereich' },
  outOfRangeCount: { one: 'einer ist auffällig', other: '{count} sind auffällig' },
  notAssessedCount: {
    one: 'einer ließ sich nicht bewerten',
    other: '{count} ließen sich nicht bewerten',
  },
  notAssessedCaveat:
    'Nicht bewertet heißt nicht unauffällig, sondern nur, dass kein Vergleich möglich war.',
  inRangeCaveat: 'Das gilt allerdings nur für das, was gemessen wurde.',
  childNote:
    'Bei Kindern und Jugendlichen ändern sich die üblichen Werte mit dem Alter; am besten ordnet sie die Kinderarztpraxis ein.',
  critical: {
    one: '{subject} liegt auf einem Niveau, bei dem Sie nicht auf einen Routinetermin warten sollten. Wurde das Ergebnis noch nicht ärztlich gesehen, holen Sie bitte heute Rat ein.',
    other:
      '{subject} liegen auf einem Niveau, bei dem Sie nicht auf einen Routinetermin warten sollten. Wurden die Ergebnisse noch nicht ärztlich gesehen, holen Sie bitte heute Rat ein.',
  },

  customSubject: 'der Wert {text}',
  quotation: '„{text}“',
  catalogueRange: 'dem Referenzbereich',
  ownRange: 'Ihrem selbst festgelegten Bereich',
  low: { slight: 'leicht unter {range}', moderate: 'unter {range}', far: 'deutlich unter {range}' },
  high: { slight: 'leicht über {range}', moderate: 'über {range}', far: 'deutlich über {range}' },
  isAt: { one: '{subject} liegt {position}', other: '{subject} liegen {position}' },
  sinceMonth: 'seit {date}',
  sinceDate: 'seit dem {date}',
  fell: { one: '{clause} und ist {since} gesunken', other: '{clause} und sind {since} gesunken' },
  rose: { one: '{clause} und ist {since} gestiegen', other: '{clause} und sind {since} gestiegen' },
  approached: {
    one: '{clause}, hat sich ihm aber {since} genähert',
    other: '{clause}, haben sich ihm aber {since} genähert',
  },
  stayed: {
    one: '{clause} und hat sich {since} kaum verändert',
    other: '{clause} und haben sich {since} kaum verändert',
  },
  returned: {
    one: 'Erfreulicherweise liegt {subject} wieder im Bereich.',
    other: 'Erfreulicherweise liegen {subject} wieder im Bereich.',
  },
  inOwnRange: {
    one: '{subject} liegt in Ihrem selbst festgelegten Bereich.',
    other: '{subject} liegen in Ihren selbst festgelegten Bereichen.',
  },
  furtherFindings: {
    one: 'Auffällig ist noch ein weiterer Wert; Sie finden ihn in der erklärenden Fassung.',
    other: 'Auffällig sind noch {count} weitere Werte; Sie finden sie in der erklärenden Fassung.',
  },

  firstResult: {
    one: '{subject} liegt mit {result} {position} ({bounds}).',
    other: '{subject} liegen mit {result} {position} ({bounds}).',
  },
  nextResult: {
    one: 'Mit {result} liegt {subject} {position} ({bounds}).',
    other: 'Mit {result} liegen {subject} {position} ({bounds}).',
  },
  resultItem: '{label}: {result}, {position} ({bounds})',
  previousSuffix: '{clause}; zuvor {previous}',
  wasInRange: 'Am {date} lag der Wert mit {previous} noch im Bereich.',
  wasCloser: 'Seit dem {date} ist der Abstand größer geworden, damals waren es {previous}.',
  wasFarther: 'Das ist näher am Bereich als am {date}, damals waren es {previous}.',
  wasSimilar: 'Seit dem {date} ({previous}) hat sich wenig verändert.',
  wasOther: 'Bei der vorigen Messung am {date} waren es {previous}.',
  wasOnSameDate: 'Zuvor waren es {previous}.',
  generalNote:
    'Die folgenden Erklärungen sagen, was solche Werte im Allgemeinen bedeuten können. Was davon auf Sie zutrifft, lässt sich nur ärztlich klären.',
  alsoOutOfRange: 'Ebenfalls auffällig in dieser Gruppe:',
  returnedItem: {
    one: '{subject} liegt mit {result} wieder im Bereich, nach {previous} am {date}.',
    other: '{subject} liegen mit {result} wieder im Bereich, nach {previous} am {date}.',
  },
  shiftedItem: {
    one: '{subject} liegt weiter im Bereich, hat sich {since} aber von {previous} auf {result} verändert.',
    other:
      '{subject} liegen weiter im Bereich, haben sich {since} aber von {previous} auf {result} verändert.',
  },
  notAssessedReasons: {
    no_range: 'es ist kein Bereich hinterlegt',
    unit_differs: 'die Einheit weicht von der des Bereichs ab',
    indeterminate: 'nur als Grenze angegeben, kann also im Bereich oder außerhalb liegen',
  },

  wasFasting: 'Die Abnahme erfolgte nüchtern, an einer Mahlzeit kurz davor liegt es also nicht.',
  wasNotFasting: {
    one: 'Die Abnahme erfolgte nicht nüchtern, und nach dem Essen fällt {subject} oft höher aus.',
    other:
      'Die Abnahme erfolgte nicht nüchtern, und nach dem Essen fallen {subject} oft höher aus.',
  },
  fastingUnknown: {
    one: 'Ob die Abnahme nüchtern erfolgte, ist nicht vermerkt; nach dem Essen fällt {subject} oft höher aus.',
    other:
      'Ob die Abnahme nüchtern erfolgte, ist nicht vermerkt; nach dem Essen fallen {subject} oft höher aus.',
  },
  fastingMeasure:
    'Fragen Sie, ob die nächste Abnahme nüchtern erfolgen soll; dann lässt sie sich besser beurteilen.',
  firstContext: 'Für diesen Tag haben Sie {entries} vermerkt.',
  nextContext: 'Außerdem haben Sie {entries} eingetragen.',
  medicationMeasure:
    'Besprechen Sie jede Änderung an Medikamenten oder Präparaten vorher ärztlich, wie auch immer die Werte ausfallen.',
  symptomMeasure:
    'Notieren Sie Beschwerden und ihren Beginn, und zeigen Sie diese Werte in Ihrer Praxis.',
  routineMeasure:
    'Abwechslungsreiches Essen, regelmäßige Bewegung und genug Schlaf lohnen sich immer. Beschwerden sollten Sie unabhängig von den Werten ärztlich ansprechen.',
  questionPrompt: 'In der Praxis könnten Sie fragen: {question}',
  notAssessedQuestion: 'Welche Bereiche gelten für die Werte, die sich hier nicht bewerten ließen?',
  routineQuestion: 'Wann ist die nächste Kontrolle sinnvoll?',

  sexes: { female: 'weiblich', male: 'männlich' },
  age: { one: '1 Jahr', other: '{count} Jahre' },
  infantAge: 'unter 1 Jahr',
  drawnOn: 'Abnahme am {date}',
  fastingLabels: { yes: 'nüchtern', no: 'nicht nüchtern', unknown: 'Nüchternstatus unbekannt' },
  clinicalCounts: 'Im Bereich: {inRange}. Außerhalb: {outOfRange}. Nicht bewertet: {notAssessed}.',
  criticalLabel: 'Zeitnah zu prüfen',
  returnedLabel: 'Wieder im Bereich',
  verdicts: {
    low: 'erniedrigt',
    high: 'erhöht',
    in_range: 'im Bereich',
    no_range: 'nicht bewertet, kein Bereich',
    unit_differs: 'nicht bewertet, Einheit abweichend',
    indeterminate: 'nicht bewertet, nur Grenzangabe',
  },
  referenceBounds: 'Ref. {bounds}',
  ownBounds: 'selbst festgelegter Bereich {bounds}',
  clinicalChange: '{difference} gegenüber {previous} am {date}',
  previousVerdict: '{clause}, damals {verdict}',
  contextKinds: {
    medication: 'Medikation',
    condition: 'Erkrankungen',
    diet: 'Ernährung',
    activity: 'Aktivität',
    weight: 'Gewicht',
  },
};
