import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { drugSchema, type Drug } from '@venula/domain';
import debounce from 'lodash.debounce';
import { useEffect, useState } from 'react';
import { useAccountValue, useAppField } from './contexts';

const MIN_QUERY_LENGTH = 2;
const DEBOUNCE_MS = 200;
/** The field accepts free text, so a late suggestion is worth less than none. */
const SUGGESTION_TIMEOUT_MS = 3000;
const NO_DRUGS: Drug[] = [];

function useDebouncedText(text: string): string {
  const [debouncedText, setDebouncedText] = useState(text);
  const [setTextLater] = useState(() => debounce(setDebouncedText, DEBOUNCE_MS));
  useEffect(() => {
    setTextLater(text);
    return () => setTextLater.cancel();
  }, [text, setTextLater]);
  return debouncedText;
}

/** Returns the drugs that match `typedText`. The list is empty while the server is slow or down. */
export function useDrugSuggestions(typedText: string): Drug[] {
  const { client, queryClient } = useAccountValue(useAppField('account'));
  const { language } = useAppField('preferences');
  const searchText = useDebouncedText(typedText.trim());

  async function fetchDrugs({ signal }: { signal: AbortSignal }): Promise<Drug[]> {
    const response = await client.sendRequest({
      method: 'GET',
      path: '/drugs',
      query: { q: searchText, language },
      timeoutMs: SUGGESTION_TIMEOUT_MS,
      signal,
    });
    return drugSchema.array().parse(response);
  }

  const isSearchable = searchText.length >= MIN_QUERY_LENGTH;
  const { data: drugs = NO_DRUGS } = useQuery(
    {
      queryKey: ['drugs', language, searchText],
      queryFn: fetchDrugs,
      enabled: isSearchable,
      placeholderData: keepPreviousData,
      staleTime: Infinity,
    },
    queryClient,
  );
  return isSearchable && typedText.trim().length >= MIN_QUERY_LENGTH ? drugs : NO_DRUGS;
}
