import type { Measurement } from '@venula/domain';
import type { MeasurementGroup } from './groupByCategory';

export type ResultListItem =
  | { type: 'category'; key: string; title: string }
  | { type: 'result'; key: string; measurement: Measurement; isFirst: boolean; isLast: boolean };

export function createResultListItems(groups: MeasurementGroup[]): ResultListItem[] {
  return groups.flatMap(({ title, measurements }): ResultListItem[] => [
    { type: 'category', key: title, title },
    ...measurements.map((measurement, index) => ({
      type: 'result' as const,
      key: measurement.result.id,
      measurement,
      isFirst: index === 0,
      isLast: index === measurements.length - 1,
    })),
  ]);
}
