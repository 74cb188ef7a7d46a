import type { en } from './en.ts';

export const es: typeof en = {
  standsOutHeading: 'Qué destaca',
  measuresHeading: 'Qué se puede hacer en general',
  overviewHeading: 'Visión general',
  changesHeading: 'Qué ha cambiado',
  notAssessedHeading: 'Sin evaluar',
  questionsHeading: 'Preguntas para la consulta',
  contextHeading: 'Contexto en esa fecha',
  influencesHeading: 'Posibles influencias',

  noValues: 'Este análisis aún no tiene valores, así que no hay nada que resumir.',
  allInRange: {
    one: 'El único valor de este análisis está dentro del rango.',
    two: 'Los dos valores de este análisis están dentro del rango.',
    other: 'Los {count} valores de este análisis están dentro del rango.',
  },
  allOutOfRange: {
    one: 'Este análisis tiene un solo valor.',
    two: 'Los dos valores de este análisis están fuera de rango.',
    other: 'Los {count} valores de este análisis están fuera de rango.',
  },
  noneAssessed: {
    one: 'No se pudo evaluar el único valor de este análisis.',
    two: 'No se pudo evaluar ninguno de los dos valores de este análisis.',
    other: 'No se pudo evaluar ninguno de los {count} valores de este análisis.',
  },
  mixedCounts: 'Este análisis incluye {count} valores: {parts}.',
  inRangeCount: { one: 'uno está dentro del rango', other: '{count} están dentro del rango' },
  outOfRangeCount: { one: 'uno queda fuera de rango', other: '{count} quedan fuera de rango' },
  notAssessedCount: { one: 'uno no se pudo evaluar', other: '{count} no se pudieron evaluar' },
  notAssessedCaveat: 'Sin evaluar no significa normal, solo que no fue posible comparar.',
  inRangeCaveat: 'Tenga en cuenta que esto solo abarca lo que se midió.',
  childNote:
    'En niños y adolescentes los valores habituales cambian con la edad, así que quien mejor puede interpretarlos es su pediatra.',
  critical: {
    one: '{subject} está en un nivel que no debería esperar a una cita rutinaria. Si ningún médico ha visto aún este resultado, consulte hoy mismo.',
    other:
      '{subject} están en niveles que no deberían esperar a una cita rutinaria. Si ningún médico ha visto aún estos resultados, consulte hoy mismo.',
  },

  customSubject: 'el valor {text}',
  quotation: '«{text}»',
  catalogueRange: 'del rango',
  ownRange: 'del rango que fijó usted',
  low: {
    slight: 'ligeramente por debajo {range}',
    moderate: 'por debajo {range}',
    far: 'muy por debajo {range}',
  },
  high: {
    slight: 'ligeramente por encima {range}',
    moderate: 'por encima {range}',
    far: 'muy por encima {range}',
  },
  isAt: { one: '{subject} está {position}', other: '{subject} están {position}' },
  sinceMonth: 'desde {date}',
  sinceDate: 'desde el {date}',
  fell: { one: '{clause} y ha bajado {since}', other: '{clause} y han bajado {since}' },
  rose: { one: '{clause} y ha subido {since}', other: '{clause} y han subido {since}' },
  approached: {
    one: '{clause}, aunque se ha acercado a él {since}',
    other: '{clause}, aunque se han acercado a él {since}',
  },
  stayed: {
    one: '{clause} y apenas ha cambiado {since}',
    other: '{clause} y apenas han cambiado {since}',
  },
  returned: {
    one: 'La buena noticia es que {subject} vuelve a estar dentro del rango.',
    other: 'La buena noticia es que {subject} vuelven a estar dentro del rango.',
  },
  inOwnRange: {
    one: '{subject} está dentro del rango que fijó usted.',
    other: '{subject} están dentro de los rangos que fijó usted.',
  },
  furtherFindings: {
    one: 'Hay otro valor fuera de rango; lo encontrará en el resumen explicativo.',
    other: 'Hay otros {count} valores fuera de rango; los encontrará en el resumen explicativo.',
  },

  firstResult: {
    one: '{subject} está en {result}, {position} ({bounds}).',
    other: '{subject} están en {result}, {position} ({bounds}).',
  },
  nextResult: {
    one: 'Con {result}, {subject} queda {position} ({bounds}).',
    other: 'Con {result}, {subject} quedan {position} ({bounds}).',
  },
  resultItem: '{label}: {result}, {position} ({bounds})',
  previousSuffix: '{clause}; antes {previous}',
  wasInRange: 'El {date} el resultado aún estaba dentro del rango, con {previous}.',
  wasCloser: 'La distancia ha aumentado desde el {date}, cuando el resultado fue de {previous}.',
  wasFarther: 'La cifra está más cerca del rango que el {date}, cuando fue de {previous}.',
  wasSimilar: 'Apenas hay cambios desde el {date} ({previous}).',
  wasOther: 'El resultado anterior, del {date}, fue de {previous}.',
  wasOnSameDate: 'La vez anterior fue de {previous}.',
  generalNote:
    'Las explicaciones que siguen dicen qué pueden significar estos resultados en general. Solo su médico puede decir qué se aplica en su caso.',
  alsoOutOfRange: 'También fuera de rango en este grupo:',
  returnedItem: {
    one: '{subject} vuelve al rango con {result}, frente a {previous} el {date}.',
    other: '{subject} vuelven al rango con {result}, frente a {previous} el {date}.',
  },
  shiftedItem: {
    one: '{subject} sigue dentro del rango, pero ha pasado de {previous} a {result} {since}.',
    other: '{subject} siguen dentro del rango, pero han pasado de {previous} a {result} {since}.',
  },
  notAssessedReasons: {
    no_range: 'no hay un rango disponible',
    unit_differs: 'la unidad no coincide con la del rango',
    indeterminate: 'solo consta un límite, así que puede estar dentro o fuera del rango',
  },

  wasFasting: 'La extracción se hizo en ayunas, así que la causa no es una comida reciente.',
  wasNotFasting: {
    one: 'La extracción no se hizo en ayunas, y {subject} suele subir después de comer.',
    other: 'La extracción no se hizo en ayunas, y {subject} suelen subir después de comer.',
  },
  fastingUnknown: {
    one: 'No consta si la extracción se hizo en ayunas; {subject} suele subir después de comer.',
    other: 'No consta si la extracción se hizo en ayunas; {subject} suelen subir después de comer.',
  },
  fastingMeasure:
    'Pregunte si la próxima extracción debe hacerse en ayunas, para poder interpretarla mejor.',
  firstContext: 'Para esa fecha anotó {entries}.',
  nextContext: 'También anotó {entries}.',
  medicationMeasure:
    'Consulte antes con su médico cualquier cambio de medicamentos o suplementos, sean cuales sean los resultados.',
  symptomMeasure: 'Anote cualquier síntoma y cuándo empezó, y enseñe este análisis a su médico.',
  routineMeasure:
    'Comer variado, moverse con regularidad y dormir lo suficiente siempre merece la pena. Si nota molestias, consulte, digan lo que digan los resultados.',
  questionPrompt: 'En la consulta podría preguntar: {question}',
  notAssessedQuestion: '¿Qué rangos se aplican a los valores que aquí no se pudieron evaluar?',
  routineQuestion: '¿Cuándo conviene hacer el próximo control?',

  sexes: { female: 'sexo femenino', male: 'sexo masculino' },
  age: { one: '1 año', other: '{count} años' },
  infantAge: 'menos de 1 año',
  drawnOn: 'extracción del {date}',
  fastingLabels: { yes: 'en ayunas', no: 'sin ayuno', unknown: 'ayuno no registrado' },
  clinicalCounts: 'En rango: {inRange}. Fuera de rango: {outOfRange}. Sin evaluar: {notAssessed}.',
  criticalLabel: 'Revisar sin demora',
  returnedLabel: 'De nuevo en rango',
  verdicts: {
    low: 'valor bajo',
    high: 'valor alto',
    in_range: 'en rango',
    no_range: 'sin evaluar, sin rango',
    unit_differs: 'sin evaluar, unidad distinta',
    indeterminate: 'sin evaluar, solo un límite',
  },
  referenceBounds: 'ref. {bounds}',
  ownBounds: 'rango propio {bounds}',
  clinicalChange: '{difference} respecto a {previous} el {date}',
  previousVerdict: '{clause}, entonces {verdict}',
  contextKinds: {
    medication: 'Medicación',
    condition: 'Enfermedades',
    diet: 'Dieta',
    activity: 'Actividad',
    weight: 'Peso',
  },
};
