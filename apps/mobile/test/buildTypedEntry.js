import { findLabValue } from '@venula/catalogue';
import { createBlankEntry } from '../src/screens/editor/valueEntry';

/** Builds a row that the user added to the draw editor and typed `text` into. */
export function buildTypedEntry(labValueId, text, unit = findLabValue(labValueId).unit) {
  return { ...createBlankEntry({ labValueId, customLabValueId: null }, unit), text };
}
