import { PDFDocument, PDFHexString, StandardFonts, type PDFPage } from 'pdf-lib';

export function drawRow(page: PDFPage, y: number, cells: string[]): void {
  for (const [index, text] of cells.entries()) page.drawText(text, { x: 50 + 120 * index, y });
}

/** Builds a PDF with one A4 page for each function in `pagePainters`. */
export async function buildPdf(...pagePainters: ((page: PDFPage) => void)[]): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  for (const paintPage of pagePainters) {
    const page = pdf.addPage();
    page.setFont(font);
    page.setFontSize(10);
    paintPage(page);
  }
  return pdf.save({ useObjectStreams: false });
}

/** Builds a PDF whose encryption dictionary rejects the empty password. */
export async function buildEncryptedPdf(): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  pdf.addPage();
  const { context } = pdf;
  const createHash = () => PDFHexString.of('ab'.repeat(32));
  const encryption = { Filter: 'Standard', V: 1, R: 2, P: -4, O: createHash(), U: createHash() };
  context.trailerInfo.Encrypt = context.register(context.obj(encryption));
  context.trailerInfo.ID = context.obj([createHash(), createHash()]);
  return pdf.save({ useObjectStreams: false });
}
