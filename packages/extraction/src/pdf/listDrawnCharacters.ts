import { AnnotationMode, OPS, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

/** One UTF-16 code unit of a page's text, other than whitespace. */
export interface DrawnCharacter {
  text: string;
  isVisible: boolean;
  /** In font sizes. Infinite after a space glyph and at the start of a drawing operation. */
  gapBefore: number;
}

interface TextState {
  renderingMode: number;
  fillOpacity: unknown;
  fontSize: number;
  characterSpacing: number;
}

/** A number moves the next glyph to the left, in thousandths of the font size. */
type Glyph = number | { unicode: string } | null;

const GLYPH_UNITS_PER_FONT_SIZE = 1000;
/** The text rendering modes that neither fill nor stroke. */
const INVISIBLE_RENDERING_MODES = [3, 7];

function convertGlyphs(glyphs: Glyph[], state: TextState): DrawnCharacter[] {
  const isVisible =
    !INVISIBLE_RENDERING_MODES.includes(state.renderingMode) && state.fillOpacity !== 0;
  const characters: DrawnCharacter[] = [];
  let gapBefore = Infinity;
  for (const glyph of glyphs) {
    if (typeof glyph === 'number') {
      gapBefore -= glyph / GLYPH_UNITS_PER_FONT_SIZE;
      continue;
    }
    const texts = glyph?.unicode.match(/\S/g) ?? [];
    characters.push(...texts.map((text) => ({ text, isVisible, gapBefore })));
    gapBefore = texts.length === 0 ? Infinity : state.characterSpacing / state.fontSize;
  }
  return characters;
}

function applyOperator(state: TextState, operator: number, [first, second]: unknown[]): TextState {
  switch (operator) {
    case OPS.setTextRenderingMode:
      return { ...state, renderingMode: first as number };
    case OPS.setFont:
      return { ...state, fontSize: second as number };
    case OPS.setCharSpacing:
      return { ...state, characterSpacing: first as number };
    case OPS.setGState: {
      const fillOpacity = new Map(first as [string, unknown][]).get('ca');
      return { ...state, fillOpacity: fillOpacity ?? state.fillOpacity };
    }
    default:
      return state;
  }
}

/** Lists the characters of `page` in drawing order, with what its text content does not tell. */
export async function listDrawnCharacters(page: PDFPageProxy): Promise<DrawnCharacter[]> {
  const operators = await page.getOperatorList({ annotationMode: AnnotationMode.DISABLE });
  const savedStates: TextState[] = [];
  let state: TextState = { renderingMode: 0, fillOpacity: 1, fontSize: 1, characterSpacing: 0 };
  const characterGroups: DrawnCharacter[][] = [];

  for (const [index, operator] of operators.fnArray.entries()) {
    const operands = (operators.argsArray[index] as unknown[] | null) ?? [];
    if (operator === OPS.save || operator === OPS.paintFormXObjectBegin) {
      savedStates.push(state);
    } else if (operator === OPS.restore || operator === OPS.paintFormXObjectEnd) {
      state = savedStates.pop() ?? state;
    } else if (operator === OPS.showText) {
      characterGroups.push(convertGlyphs(operands[0] as Glyph[], state));
    } else {
      state = applyOperator(state, operator, operands);
    }
  }
  return characterGroups.flat();
}
