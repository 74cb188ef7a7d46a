import { categories, findLabValue, labValues } from '@venula/catalogue';
import type { Measurement } from '@venula/domain';
import type { Localization } from '../../i18n';

export interface MeasurementGroup {
  title: string;
  measurements: Measurement[];
}

const catalogueIndexById = new Map(labValues.map(({ id }, index) => [id, index]));

function getCatalogueIndex({ definition }: Measurement): number {
  return catalogueIndexById.get(definition.id) ?? labValues.length;
}

/** Groups in the order of the catalogue, so that every draw reads alike. Custom values come last. */
export function groupByCategory(
  measurements: Measurement[],
  { t, language }: Pick<Localization, 't' | 'language'>,
): MeasurementGroup[] {
  const sortedMeasurements = [...measurements].sort(
    (first, second) => getCatalogueIndex(first) - getCatalogueIndex(second),
  );
  const groups: MeasurementGroup[] = [];
  for (const measurement of sortedMeasurements) {
    const categoryId = findLabValue(measurement.definition.id)?.categoryId;
    const category = categories.find(({ id }) => id === categoryId);
    const title = category?.names[language] ?? t('draws.customCategory');
    const lastGroup = groups.at(-1);
    if (lastGroup?.title === title) lastGroup.measurements.push(measurement);
    else groups.push({ title, measurements: [measurement] });
  }
  return groups;
}
