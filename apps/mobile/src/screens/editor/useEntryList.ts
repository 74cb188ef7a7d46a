import type { Result } from '@venula/domain';
import { useCallback, useEffect, useRef, useState, type ComponentRef } from 'react';
import { useFieldArray, type FieldArrayWithId } from 'react-hook-form';
import type { TextInput } from 'react-native';
import { MOTION_DURATION_MS } from '../../design-system';
import type { DrawForm, DrawFormValues } from './drawForm';
import { createRepeatedEntries, getEntryLabValueId, type ValueEntry } from './valueEntry';

/** A closing sheet dismisses the keyboard, so a field takes the focus only after it has gone. */
const FOCUS_DELAY_MS = MOTION_DURATION_MS + 50;

export type EntryInput = ComponentRef<typeof TextInput>;

export interface EntryList {
  /** Their `text` and `unit` are stale: each row reads its own from the form. */
  fields: FieldArrayWithId<DrawFormValues, 'entries'>[];
  /** The row that was focused last. It shows the keys. */
  activeIndex: number | null;
  setActiveIndex: (index: number | null) => void;
  isPickerOpen: boolean;
  setIsPickerOpen: (isOpen: boolean) => void;
  /** Adds `entry` unless its lab value is listed, and focuses the field of that lab value. */
  addEntry: (entry: ValueEntry) => void;
  repeatResults: (results: Result[]) => void;
  replaceEntry: (index: number, entry: ValueEntry) => void;
  removeEntry: (index: number) => void;
  registerInput: (index: number, input: EntryInput | null) => void;
  /** Focuses the row at `index` once a closing sheet has gone. */
  requestFocus: (index: number) => void;
  /** Focuses the row after `index`, or opens the picker after the last row. */
  focusNextEntry: (index: number) => void;
}

export function useEntryList({ control, getValues, setValue, setFocus }: DrawForm): EntryList {
  const { fields, append, remove } = useFieldArray({ control, name: 'entries' });
  const [activeIndex, setActiveIndex] = useState<number | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [focusRequest, setFocusRequest] = useState<{ index: number } | null>(null);
  const inputsRef = useRef<(EntryInput | null)[]>([]);

  useEffect(() => {
    if (focusRequest === null) return;
    const timer = setTimeout(() => setFocus(`entries.${focusRequest.index}.text`), FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [focusRequest, setFocus]);

  function requestFocus(index: number): void {
    setFocusRequest({ index });
  }

  function addEntry(entry: ValueEntry): void {
    const listedIds = getValues('entries').map(getEntryLabValueId);
    const listedIndex = listedIds.indexOf(getEntryLabValueId(entry));
    if (listedIndex === -1) append(entry, { shouldFocus: false });
    setIsPickerOpen(false);
    requestFocus(listedIndex === -1 ? listedIds.length : listedIndex);
  }

  function repeatResults(results: Result[]): void {
    const entries = getValues('entries');
    append(createRepeatedEntries(results, entries), { shouldFocus: false });
    requestFocus(entries.length);
  }

  // The rows are memoised, so the functions that they receive keep their identity.
  const replaceEntry = useCallback(
    (index: number, entry: ValueEntry) =>
      setValue(`entries.${index}`, entry, { shouldDirty: true }),
    [setValue],
  );

  const removeEntry = useCallback(
    (index: number) => {
      setActiveIndex(null);
      remove(index);
    },
    [remove],
  );

  const registerInput = useCallback((index: number, input: EntryInput | null) => {
    inputsRef.current[index] = input;
  }, []);

  // `setFocus` waits for a timer, and a keystroke before that timer would miss the next row.
  const focusNextEntry = useCallback(
    (index: number) => {
      const isLast = index === getValues('entries').length - 1;
      if (isLast) setIsPickerOpen(true);
      else inputsRef.current[index + 1]?.focus();
    },
    [getValues],
  );

  return {
    fields,
    activeIndex,
    setActiveIndex,
    isPickerOpen,
    setIsPickerOpen,
    addEntry,
    repeatResults,
    replaceEntry,
    removeEntry,
    registerInput,
    requestFocus,
    focusNextEntry,
  };
}
