import type { ContextKind, Fasting } from '@venula/domain';

/** Five years of a woman of about 40 with recurring iron deficiency and a rising TSH. */
export const DEMO_AGE_DAYS = 14_760;

export const DEMO_DRAWS: { daysAgo: number; reason: string; fasting: Fasting }[] = [
  { daysAgo: 1850, reason: 'Annual check-up', fasting: 'yes' },
  { daysAgo: 1420, reason: 'Annual check-up', fasting: 'yes' },
  { daysAgo: 1097, reason: '', fasting: 'unknown' },
  { daysAgo: 940, reason: 'Tiredness', fasting: 'no' },
  { daysAgo: 707, reason: 'After iron course', fasting: 'no' },
  { daysAgo: 446, reason: 'Annual check-up', fasting: 'yes' },
  { daysAgo: 279, reason: 'Thyroid follow-up', fasting: 'no' },
  { daysAgo: 53, reason: 'Annual check-up', fasting: 'yes' },
];

/** One cell per entry of `DEMO_DRAWS`, in the catalogue unit unless it names one. `-` is not measured. */
// prettier-ignore
export const DEMO_RESULTS: Record<string, string[]> = {
  haemoglobin:              ['13.6', '13.4', '12.9', '11.1', '13.2', '12.6', '-',    '11.4'],
  haematocrit:              ['41',   '40.2', '39',   '34.1', '39.8', '38.5', '-',    '36.4'],
  erythrocytes:             ['4.6',  '4.5',  '4.5',  '4.2',  '4.5',  '4.4',  '-',    '4.3'],
  mcv:                      ['89',   '89',   '87',   '81',   '88',   '87',   '-',    '84'],
  leukocytes:               ['6.1',  '5.8',  '7.2',  '6.4',  '5.9',  '6.6',  '-',    '6.2'],
  platelets:                ['248',  '255',  '261',  '298',  '244',  '252',  '-',    '264'],
  ferritin:                 ['71',   '62',   '41',   '8',    '84',   '58',   '27',   '9'],
  iron:                     ['-',    '-',    '-',    '28',   '96',   '-',    '-',    '54'],
  'transferrin-saturation': ['-',    '-',    '-',    '7',    '29',   '-',    '-',    '-'],
  alt:                      ['19',   '22',   '18',   '17',   '-',    '21',   '-',    '20'],
  ggt:                      ['16',   '18',   '15',   '-',    '-',    '19',   '-',    '17'],
  creatinine:               ['0.74', '0.78', '0.76', '0.72', '-',    '0.79', '-',    '0.77'],
  egfr:                     ['>90',  '>90',  '>90',  '>90',  '-',    '96',   '-',    '98'],
  'uric-acid':              ['4.1',  '4.3',  '-',    '-',    '-',    '4.4',  '-',    '4.2'],
  sodium:                   ['139',  '141',  '-',    '140',  '-',    '138',  '-',    '140'],
  potassium:                ['4.2',  '4.4',  '-',    '4.1',  '-',    '4.3',  '-',    '4.2'],
  'total-cholesterol':      ['178',  '184',  '-',    '-',    '-',    '188',  '-',    '182'],
  'ldl-cholesterol':        ['98',   '104',  '-',    '-',    '-',    '134',  '-',    '-'],
  'hdl-cholesterol':        ['64',   '62',   '-',    '-',    '-',    '58',   '-',    '63'],
  triglycerides:            ['82',   '90',   '-',    '-',    '-',    '101',  '-',    '88'],
  glucose:                  ['84',   '88',   '-',    '-',    '-',    '91',   '-',    '87'],
  hba1c:                    ['5.1',  '5.2',  '-',    '-',    '-',    '5.3',  '-',    '5.2'],
  tsh:                      ['1.9',  '2.2',  '2.4',  '2.9',  '2.7',  '3.4',  '3.9',  '4.9'],
  'free-t4':                ['-',    '-',    '-',    '1.24', '-',    '1.21', '1.15', '15.2 pmol/L'],
  'vitamin-d':              ['-',    '17',   '24',   '33',   '31',   '41',   '36',   '38'],
  'vitamin-b12':            ['-',    '-',    '-',    '342',  '388',  '-',    '-',    '365'],
  crp:                      ['0.8',  '<0.5', '3.1',  '1.2',  '-',    '0.9',  '-',    '<0.5'],
};

export const DEMO_PINNED_IDS = ['ferritin', 'vitamin-d', 'tsh'];

export interface DemoContextEntry {
  kind: ContextKind;
  fromDaysAgo: number;
  toDaysAgo?: number;
  text?: string;
  numberValue?: number;
  drugCode?: string;
}

export const DEMO_CONTEXT: DemoContextEntry[] = [
  { kind: 'diet', text: 'Vegetarian', fromDaysAgo: 2500 },
  { kind: 'activity', text: 'Running twice a week', fromDaysAgo: 1030 },
  { kind: 'condition', text: 'Iron deficiency', fromDaysAgo: 940, toDaysAgo: 700 },
  {
    kind: 'medication',
    text: 'Ferrous sulfate',
    drugCode: 'B03AA07',
    fromDaysAgo: 920,
    toDaysAgo: 700,
  },
  { kind: 'medication', text: 'Levothyroxine', drugCode: 'H03AA01', fromDaysAgo: 240 },
  { kind: 'weight', numberValue: 63, fromDaysAgo: 1100, toDaysAgo: 61 },
  { kind: 'weight', numberValue: 64.5, fromDaysAgo: 60 },
];
