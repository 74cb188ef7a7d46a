import { AnnotationMode, OPS, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

/** The text rendering modes that neither fill nor stroke. */
const INVISIBLE_RENDERING_MODES = [3, 7];

interface PaintState {
  renderingMode: number;
  fillOpacity: unknown;
}

type Glyph = number | { unicode: string } | null;

function removeWhitespace(text: string): string {
  return text.replace(/\s/g, '');
}

/** Returns the page's characters in drawing order, and for each whether it leaves a mark. */
async function listDrawnCharacters(page: PDFPageProxy) {
  const operators = await page.getOperatorList({ annotationMode: AnnotationMode.DISABLE });
  const savedStates: PaintState[] = [];
  let state: PaintState = { renderingMode: 0, fillOpacity: 1 };
  let characters = '';
  const visibilities: boolean[] = [];

  for (const [index, operator] of operators.fnArray.entries()) {
    const argument = (operators.argsArray[index] as unknown[] | null)?.[0];
    if (operator === OPS.save || operator === OPS.paintFormXObjectBegin) {
      savedStates.push(state);
    } else if (operator === OPS.restore || operator === OPS.paintFormXObjectEnd) {
      state = savedStates.pop() ?? state;
    } else if (operator === OPS.setTextRenderingMode) {
      state = { ...state, renderingMode: argument as number };
    } else if (operator === OPS.setGState) {
      const fillOpacity = new Map(argument as [string, unknown][]).get('ca');
      state = { ...state, fillOpacity: fillOpacity ?? state.fillOpacity };
    } else if (operator === OPS.showText) {
      const glyphs = (argument as Glyph[]).filter((glyph) => typeof glyph === 'object');
      characters += removeWhitespace(glyphs.map((glyph) => glyph?.unicode).join(''));
      const isVisible =
        !INVISIBLE_RENDERING_MODES.includes(state.renderingMode) && state.fillOpacity !== 0;
      while (visibilities.length < characters.length) visibilities.push(isVisible);
    }
  }
  return { characters, visibilities };
}

/**
 * Removes the items that the page draws without a mark. That includes a scanner's OCR layer, whose
 * errors would otherwise pass as exact text. `items` must be in drawing order.
 */
export async function removeInvisibleText<Item extends { str: string }>(
  page: PDFPageProxy,
  items: Item[],
): Promise<Item[]> {
  const { characters, visibilities } = await listDrawnCharacters(page);
  if (!visibilities.includes(false)) return items;

  let cursor = 0;
  return items.filter((item) => {
    const text = removeWhitespace(item.str);
    const index = characters.indexOf(text, cursor);
    if (index === -1) return true;
    cursor = index + text.length;
    return visibilities[index];
  });
}
