import { readFileSync } from 'node:fs';
import Papa from 'papaparse';

export function readCsvFixture(fileName) {
  const text = readFileSync(new URL(`../fixtures/${fileName}`, import.meta.url), 'utf8');
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}
