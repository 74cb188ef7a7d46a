import { removeFloatError } from '@venula/domain';

const BUILT_IN_PERCENTAGE_FORMAT_IDS = ['9', '10'];
const NUMBER_FORMAT_TAG = /<(?:\w+:)?numFmt\s(?:"[^"<]*"|[^<>"])*>/g;
const CELL_STYLE_LIST_TAG = /<\/?(?:\w+:)?cellXfs\b/;
const CELL_STYLE_TAG = /<(?:\w+:)?xf\b[^<>]*>/g;
/** Quoted or escaped text in a format code. A percent sign in it does not scale the number. */
const FORMAT_LITERAL = /&quot;.*?&quot;|"[^"]*"|\\./g;
/** A cell from its tag, past its formula if it has one, to its stored value. */
const CELL_WITH_VALUE =
  /<(\w+:)?c(\s[^<>]*)>\s*(?:<(?:\w+:)?f\b[^<>]*>[^<]*(?:<\/(?:\w+:)?f>\s*)?)?<(?:\w+:)?v>([^<]+)/g;

function readAttribute(tag: string, name: string): string | undefined {
  return new RegExp(String.raw`\s${name}\s*=\s*(["'])(.*?)\1`).exec(tag)?.[2];
}

/** Returns the indexes of the cell styles that show a number multiplied by 100. */
export function findPercentageStyles(stylesXml: string): Set<number> {
  const formatIds = new Set<string | undefined>(BUILT_IN_PERCENTAGE_FORMAT_IDS);
  for (const tag of stylesXml.match(NUMBER_FORMAT_TAG) ?? []) {
    const formatCode = readAttribute(tag, 'formatCode') ?? '';
    const isPercentage = formatCode.replace(FORMAT_LITERAL, '').includes('%');
    if (isPercentage) formatIds.add(readAttribute(tag, 'numFmtId'));
  }

  const [, styleListXml = ''] = stylesXml.split(CELL_STYLE_LIST_TAG);
  const styleIndexes = new Set<number>();
  for (const [index, tag] of (styleListXml.match(CELL_STYLE_TAG) ?? []).entries()) {
    if (formatIds.has(readAttribute(tag, 'numFmtId'))) styleIndexes.add(index);
  }
  return styleIndexes;
}

/**
 * Replaces the stored fraction of each cell in one of `styleIndexes` by the text that the user
 * sees: 0.054 becomes "5.4%". The workbook reader does not report a cell's format.
 */
export function spellOutPercentages(sheetXml: string, styleIndexes: Set<number>): string {
  return sheetXml.replace(
    CELL_WITH_VALUE,
    (cellXml, prefix: string = '', attributes: string, storedValue: string) => {
      const isNumber = (readAttribute(attributes, 't') ?? 'n') === 'n';
      const styleIndex = Number(readAttribute(attributes, 's') ?? 0);
      if (!isNumber || !styleIndexes.has(styleIndex)) return cellXml;

      const untypedAttributes = attributes.replace(/\st\s*=\s*["']n["']/, '');
      const percentage = removeFloatError(Number(storedValue) * 100);
      return `<${prefix}c${untypedAttributes} t="str"><${prefix}v>${percentage}%`;
    },
  );
}
