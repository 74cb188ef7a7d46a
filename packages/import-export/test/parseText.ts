import { readFileSync } from 'node:fs';
import { strToU8 } from 'fflate';
import { parseImportFile } from '../src/index.ts';

export const LONG_HEADER = 'Date;Name;Value;Unit';

export function readFixture(path) {
  return readFileSync(new URL(`../fixtures/${path}`, import.meta.url));
}

export function parseText(text, options = {}) {
  return parseImportFile(strToU8(text), 'results.csv', { today: '2027-01-10', ...options });
}

export function parseLines(lines, options = {}) {
  return parseText(lines.join('\n'), options);
}

export function parseObject(json) {
  return parseImportFile(strToU8(JSON.stringify(json)), 'export.json');
}

/** Formats each row as "2024-03-04 TSH <0.01 mU/l". */
export function formatRows({ rows }) {
  return rows.map(({ drawDate, rawName, comparator, value, unit }) =>
    `${drawDate} ${rawName} ${comparator ?? ''}${value} ${unit}`.trim(),
  );
}
