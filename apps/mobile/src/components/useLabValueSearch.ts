import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';
import { useCustomValues } from '../data';
import { useI18n } from '../i18n';
import { findLabValueOptions, type LabValueOption } from './labValueOptions';

const SEARCH_DELAY_MS = 150;

interface LabValueSearch {
  /** The text of the search field. */
  query: string;
  setQuery: (query: string) => void;
  /** The trimmed query that `options` answer. While it is empty, `options` holds every value. */
  appliedQuery: string;
  options: LabValueOption[];
}

/** Searches the catalogue and the custom values once typing pauses. It works for visitors too. */
export function useLabValueSearch(): LabValueSearch {
  const { language } = useI18n();
  const customValues = useCustomValues();
  const [query, setTypedQuery] = useState('');
  const [appliedQuery, setAppliedQuery] = useState('');
  const scheduleSearch = useMemo(() => debounce(setAppliedQuery, SEARCH_DELAY_MS), []);
  useEffect(() => () => scheduleSearch.cancel(), [scheduleSearch]);

  function setQuery(text: string): void {
    setTypedQuery(text);
    scheduleSearch(text.trim());
    if (text === '') scheduleSearch.flush();
  }

  const options = useMemo(
    () => findLabValueOptions(appliedQuery, customValues, language),
    [appliedQuery, customValues, language],
  );
  return { query, setQuery, appliedQuery, options };
}
