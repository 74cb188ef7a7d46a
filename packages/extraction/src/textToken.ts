/** A bounding box on an upright, deskewed page. `y` grows downwards; the scale is arbitrary. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** One word of a page, from a PDF's text layer or from OCR. */
export interface TextToken extends Box {
  text: string;
  /** From 0 to 1. Present exactly if the token comes from OCR. */
  confidence?: number;
  /** The text of an independent OCR reading of a numeric cell. */
  secondReading?: string;
}

export interface TokenPage {
  /** From 1, counted across the uploaded files. */
  pageNumber: number;
  tokens: TextToken[];
}
