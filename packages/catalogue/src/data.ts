import bloodCount from '../data/lab-values/blood-count.json' with { type: 'json' };
import coagulation from '../data/lab-values/coagulation.json' with { type: 'json' };
import iron from '../data/lab-values/iron.json' with { type: 'json' };
import liverDigestion from '../data/lab-values/liver-digestion.json' with { type: 'json' };
import kidney from '../data/lab-values/kidney.json' with { type: 'json' };
import urine from '../data/lab-values/urine.json' with { type: 'json' };
import electrolytesBloodGases from '../data/lab-values/electrolytes-blood-gases.json' with { type: 'json' };
import lipids from '../data/lab-values/lipids.json' with { type: 'json' };
import bloodSugar from '../data/lab-values/blood-sugar.json' with { type: 'json' };
import heartMuscle from '../data/lab-values/heart-muscle.json' with { type: 'json' };
import thyroid from '../data/lab-values/thyroid.json' with { type: 'json' };
import hormones from '../data/lab-values/hormones.json' with { type: 'json' };
import vitaminsMinerals from '../data/lab-values/vitamins-minerals.json' with { type: 'json' };
import inflammationProteins from '../data/lab-values/inflammation-proteins.json' with { type: 'json' };
import immuneSystem from '../data/lab-values/immune-system.json' with { type: 'json' };
import tumourMarkers from '../data/lab-values/tumour-markers.json' with { type: 'json' };
import categoryData from '../data/categories.json' with { type: 'json' };
import sourceData from '../data/sources.json' with { type: 'json' };
import type { Category, LabValue, RangeSource } from './schema.ts';

export const categories: Category[] = categoryData;
export const rangeSources: RangeSource[] = sourceData;

/** In the order of `categories`. A test validates the files, so start-up does not have to. */
export const labValues = [
  bloodCount,
  coagulation,
  iron,
  liverDigestion,
  kidney,
  urine,
  electrolytesBloodGases,
  lipids,
  bloodSugar,
  heartMuscle,
  thyroid,
  hormones,
  vitaminsMinerals,
  inflammationProteins,
  immuneSystem,
  tumourMarkers,
].flat() as LabValue[];
