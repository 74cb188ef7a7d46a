import { findColumnRole, type ColumnRole } from './columnRoles.ts';
import { getText, type Row } from './sheet.ts';
import { splitNameAndUnit } from './splitNameAndUnit.ts';

export interface LongColumns {
  header: Row;
  roles: (ColumnRole | null)[];
  date: number;
  name: number;
  value: number;
  /** From a title such as "Result (mg/dL)". */
  titleUnit: string;
}

/** "Name" may be the patient's, so any other title of a name column is preferred. */
function findNameColumn(header: Row, roles: (ColumnRole | null)[]): number {
  const specificIndex = roles.findIndex(
    (role, index) => role === 'name' && !/^(?:name|nombre)$/i.test(String(header[index])),
  );
  return specificIndex === -1 ? roles.indexOf('name') : specificIndex;
}

/** Returns the columns if `header` names a date, a lab value and a result. */
export function findLongColumns(header: Row): LongColumns | null {
  const roles = header.map(findColumnRole);
  const date = roles.includes('date') ? roles.indexOf('date') : roles.indexOf('reportDate');
  let name = findNameColumn(header, roles);
  let value = roles.indexOf('value');
  // In "Datum;Wert;Ergebnis", the first word for a value means the lab value.
  if (name === -1 && value !== roles.lastIndexOf('value')) {
    name = value;
    value = roles.lastIndexOf('value');
  }
  if ([date, name, value].includes(-1)) return null;
  const titleUnit = splitNameAndUnit(getText(header, value)).unit;
  return { header, roles, date, name, value, titleUnit };
}
