export const en = {
  standsOutHeading: 'What stands out',
  measuresHeading: 'What can generally be done',
  overviewHeading: 'Overview',
  changesHeading: 'What has changed',
  notAssessedHeading: 'Not assessed',
  questionsHeading: 'Questions for your doctor',
  contextHeading: 'Context on that date',
  influencesHeading: 'Possible influences',

  noValues: 'This draw has no values yet, so there is nothing to summarise.',
  allInRange: {
    one: 'The only value in this draw is in range.',
    two: 'Both values in this draw are in range.',
    other: 'All {count} values in this draw are in range.',
  },
  allOutOfRange: {
    one: 'This draw has a single value.',
    two: 'Both values in this draw are out of range.',
    other: 'All {count} values in this draw are out of range.',
  },
  noneAssessed: {
    one: 'The only value in this draw could not be assessed.',
    two: 'Neither value in this draw could be assessed.',
    other: 'None of the {count} values in this draw could be assessed.',
  },
  mixedCounts: 'This draw has {count} values: {parts}.',
  inRangeCount: { one: 'one is in range', other: '{count} are in range' },
  outOfRangeCount: { one: 'one is out of range', other: '{count} are out of range' },
  notAssessedCount: { one: 'one could not be assessed', other: '{count} could not be assessed' },
  notAssessedCaveat: 'Not assessed does not mean normal, only that no comparison was possible.',
  inRangeCaveat: 'Bear in mind that this covers only what was measured.',
  childNote:
    'In children and teenagers, what is usual changes with age, so the paediatrician is the best judge.',
  critical: {
    one: '{subject} is at a level that should not wait for a routine appointment. If no doctor has seen this result yet, get medical advice today.',
    other:
      '{subject} are at levels that should not wait for a routine appointment. If no doctor has seen these results yet, get medical advice today.',
  },

  customSubject: 'the value {text}',
  quotation: '“{text}”',
  catalogueRange: 'the range',
  ownRange: 'the range you set yourself',
  low: { slight: 'slightly below {range}', moderate: 'below {range}', far: 'well below {range}' },
  high: { slight: 'slightly above {range}', moderate: 'above {range}', far: 'well above {range}' },
  isAt: { one: '{subject} is {position}', other: '{subject} are {position}' },
  sinceMonth: 'since {date}',
  sinceDate: 'since {date}',
  fell: { one: '{clause} and has fallen {since}', other: '{clause} and have fallen {since}' },
  rose: { one: '{clause} and has risen {since}', other: '{clause} and have risen {since}' },
  approached: {
    one: '{clause} but has moved closer to it {since}',
    other: '{clause} but have moved closer to it {since}',
  },
  stayed: {
    one: '{clause} and has hardly changed {since}',
    other: '{clause} and have hardly changed {since}',
  },
  returned: {
    one: 'Encouragingly, {subject} is back in range.',
    other: 'Encouragingly, {subject} are back in range.',
  },
  inOwnRange: {
    one: '{subject} is within the range you set yourself.',
    other: '{subject} are within the ranges you set yourself.',
  },
  furtherFindings: {
    one: 'One more value is out of range; you will find it in the explanatory summary.',
    other:
      'Another {count} values are out of range; you will find them in the explanatory summary.',
  },

  firstResult: {
    one: 'At {result}, {subject} is {position} ({bounds}).',
    other: 'At {result}, {subject} are {position} ({bounds}).',
  },
  nextResult: {
    one: '{subject} is {position} ({bounds}), at {result}.',
    other: '{subject} are {position} ({bounds}), at {result}.',
  },
  resultItem: '{label}: {result}, {position} ({bounds})',
  previousSuffix: '{clause}; previously {previous}',
  wasInRange: 'On {date} the result was still in range, at {previous}.',
  wasCloser: 'The gap has widened since {date}, when the result was {previous}.',
  wasFarther: 'That is closer to the range than on {date}, when it was {previous}.',
  wasSimilar: 'Little has changed since {date} ({previous}).',
  wasOther: 'The previous result, on {date}, was {previous}.',
  wasOnSameDate: 'The previous result was {previous}.',
  generalNote:
    'The explanations below say what such results can mean in general. Only your doctor can tell what applies to you.',
  alsoOutOfRange: 'Also out of range in this group:',
  returnedItem: {
    one: '{subject} is back in range at {result}, after {previous} on {date}.',
    other: '{subject} are back in range at {result}, after {previous} on {date}.',
  },
  shiftedItem: {
    one: '{subject} is still in range but has gone from {previous} to {result} {since}.',
    other: '{subject} are still in range but have gone from {previous} to {result} {since}.',
  },
  notAssessedReasons: {
    no_range: 'no range is available',
    unit_differs: 'the unit differs from that of the range',
    indeterminate: 'reported only as a limit, so it may be in or out of range',
  },

  wasFasting: 'The sample was taken fasting, so a recent meal is not the reason.',
  wasNotFasting: {
    one: 'The sample was not taken fasting, and {subject} is often higher after a meal.',
    other: 'The sample was not taken fasting, and {subject} are often higher after a meal.',
  },
  fastingUnknown: {
    one: 'It is not recorded whether the sample was taken fasting; {subject} is often higher after a meal.',
    other:
      'It is not recorded whether the sample was taken fasting; {subject} are often higher after a meal.',
  },
  fastingMeasure: 'Ask whether the next draw should be taken fasting, to make it easier to judge.',
  firstContext: 'For this date you noted {entries}.',
  nextContext: 'You also recorded {entries}.',
  medicationMeasure:
    'Discuss any change to medicines or supplements with your doctor first, whatever the results.',
  symptomMeasure: 'Note down any symptoms and when they began, and show this draw to your doctor.',
  routineMeasure:
    'A varied diet, regular exercise and enough sleep are always worthwhile. If something feels wrong, see a doctor whatever the results say.',
  questionPrompt: 'You could ask your doctor: {question}',
  notAssessedQuestion: 'Which ranges apply to the values that could not be assessed here?',
  routineQuestion: 'When does the next check make sense?',

  sexes: { female: 'female', male: 'male' },
  age: { one: '1 year', other: '{count} years' },
  infantAge: 'under 1 year',
  drawnOn: 'drawn {date}',
  fastingLabels: { yes: 'fasting', no: 'not fasting', unknown: 'fasting not recorded' },
  clinicalCounts: 'In range: {inRange}. Out of range: {outOfRange}. Not assessed: {notAssessed}.',
  criticalLabel: 'For prompt review',
  returnedLabel: 'Back in range',
  verdicts: {
    low: 'low',
    high: 'high',
    in_range: 'in range',
    no_range: 'not assessed, no range',
    unit_differs: 'not assessed, unit differs',
    indeterminate: 'not assessed, limit only',
  },
  referenceBounds: 'ref. {bounds}',
  ownBounds: 'patient’s own range {bounds}',
  clinicalChange: '{difference} from {previous} on {date}',
  previousVerdict: '{clause}, which was {verdict}',
  contextKinds: {
    medication: 'Medication',
    condition: 'Conditions',
    diet: 'Diet',
    activity: 'Activity',
    weight: 'Weight',
  },
};
