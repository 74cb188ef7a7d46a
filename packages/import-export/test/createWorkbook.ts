import { strToU8, zipSync } from 'fflate';

interface FormattedNumber {
  value: number;
  format: keyof typeof STYLE_INDEXES;
  formula?: string;
}

type WorkbookCell = string | number | Date | FormattedNumber | null;

const RELATIONSHIPS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const SERIAL_NUMBER_OF_1970 = 25_569;
const MS_PER_DAY = 86_400_000;
const STYLE_INDEXES = { date: 1, '0.00%': 2, '0.0 %': 3, '0.0"%"': 4 };
/** The formats 14 (a date) and 10 (`0.00%`) are built in. */
const STYLES = `<styleSheet>
  <numFmts>
    <numFmt numFmtId="164" formatCode="0.0\\ %"/><numFmt numFmtId="165" formatCode="0.0&quot;%&quot;"/>
  </numFmts>
  <cellStyleXfs><xf numFmtId="0"/></cellStyleXfs>
  <cellXfs>${[0, 14, 10, 164, 165].map((id) => `<xf numFmtId="${id}"/>`).join('')}</cellXfs>
</styleSheet>`;

function createCellXml(cell: WorkbookCell, address: string): string {
  if (cell === null) return '';
  if (typeof cell === 'number') return `<c r="${address}"><v>${cell}</v></c>`;
  if (cell instanceof Date) {
    const serialNumber = cell.getTime() / MS_PER_DAY + SERIAL_NUMBER_OF_1970;
    return createCellXml({ value: serialNumber, format: 'date' }, address);
  }
  if (typeof cell === 'object') {
    const formulaXml = cell.formula === undefined ? '' : `<f>${cell.formula}</f>`;
    return `<c r="${address}" s="${STYLE_INDEXES[cell.format]}" t="n">${formulaXml}<v>${cell.value}</v></c>`;
  }
  const text = cell.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  return `<c r="${address}" t="inlineStr"><is><t>${text}</t></is></c>`;
}

function createSheetXml(rows: WorkbookCell[][]): string {
  const rowsXml = rows.map((row, rowIndex) => {
    const cellsXml = row.map((cell, columnIndex) =>
      createCellXml(cell, `${String.fromCharCode(65 + columnIndex)}${rowIndex + 1}`),
    );
    return `<row r="${rowIndex + 1}">${cellsXml.join('')}</row>`;
  });
  return `<worksheet><sheetData>${rowsXml.join('')}</sheetData></worksheet>`;
}

/** Creates a minimal XLSX file of up to 26 columns. A sheet given as a string is its raw XML. */
export function createWorkbook(sheets: Record<string, WorkbookCell[][] | string>): Uint8Array {
  const parts: Record<string, Uint8Array> = { 'xl/styles.xml': strToU8(STYLES) };
  let sheetTags = '';
  let relationshipTags = `<Relationship Id="styles" Type="${RELATIONSHIPS}/styles" Target="styles.xml"/>`;
  for (const [index, [name, sheet]] of Object.entries(sheets).entries()) {
    const path = `worksheets/sheet${index + 1}.xml`;
    parts[`xl/${path}`] = strToU8(typeof sheet === 'string' ? sheet : createSheetXml(sheet));
    sheetTags += `<sheet name="${name}" sheetId="${index + 1}" r:id="rId${index}"/>`;
    relationshipTags += `<Relationship Id="rId${index}" Type="${RELATIONSHIPS}/worksheet" Target="${path}"/>`;
  }
  parts['xl/workbook.xml'] = strToU8(
    `<workbook xmlns:r="${RELATIONSHIPS}"><sheets>${sheetTags}</sheets></workbook>`,
  );
  parts['xl/_rels/workbook.xml.rels'] = strToU8(
    `<Relationships>${relationshipTags}</Relationships>`,
  );
  return zipSync(parts);
}
