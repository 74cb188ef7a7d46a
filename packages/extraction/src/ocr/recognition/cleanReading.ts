import { getWidth } from '../image/grayImage.ts';
import { isGlyphSized, type Segment } from '../segmentation/segments.ts';

/** Quotation marks and underscores at the ends of a word come from specks, not from the report. */
const STRAY_MARKS = /^[‚„‘’“”'"_«»]+|[‚„‘’“”'_«»]+$/g;

/** Removes the characters that Tesseract adds at the ends of a word although there is no ink for them. */
export function cleanReading(text: string, { components, textHeight }: Segment): string {
  const [first, last] = [components[0], components.at(-1)];
  if (first === undefined || last === undefined) return '';

  let cleanText = text.replace(STRAY_MARKS, '').replaceAll('ı', 'i');
  if (isGlyphSized(last, textHeight))
    cleanText = cleanText.replace(/(?<=[\p{L}\d)\]%])[.,:;-]+$/u, '');
  if (isGlyphSized(first, textHeight)) cleanText = cleanText.replace(/^[:;—-]+(?=\p{L})/u, '');
  // A single glyph is often read twice: "S" as "Ss".
  const isOneGlyph = first === last && getWidth(first) < 0.9 * textHeight;
  return isOneGlyph
    ? cleanText.replace(/^([^\d])\1$/iu, '$1')
    : cleanText.replace(/^[—–-]{2}(?=\d)/, '-');
}
