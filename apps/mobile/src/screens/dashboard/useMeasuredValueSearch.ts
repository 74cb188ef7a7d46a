import { foldText, listLatestMeasurements, type Measurement } from '@venula/domain';
import { useMemo } from 'react';
import { useLabValueName } from '../../components/useLabValueName';
import { useLabValueSearch } from '../../components/useLabValueSearch';
import { useEvaluatedRecord } from '../../data';

interface MeasuredValueSearch {
  query: string;
  setQuery: (query: string) => void;
  appliedQuery: string;
  /** The latest measurement of each match, best first. Without a query, all of them by name. */
  measurements: Measurement[];
}

/** Searches the lab values that the user has measured. */
export function useMeasuredValueSearch(): MeasuredValueSearch {
  const record = useEvaluatedRecord();
  const getLabValueName = useLabValueName();
  const { query, setQuery, appliedQuery, options } = useLabValueSearch();

  const measurements = useMemo(() => {
    if (appliedQuery !== '') {
      return options.flatMap(({ id }) => record.histories.get(id)?.at(-1) ?? []);
    }
    return listLatestMeasurements(record)
      .map((latest) => ({ latest, sortKey: foldText(getLabValueName(latest.definition.id)) }))
      .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
      .map(({ latest }) => latest);
  }, [record, appliedQuery, options, getLabValueName]);

  return { query, setQuery, appliedQuery, measurements };
}
