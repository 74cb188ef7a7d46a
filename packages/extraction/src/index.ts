export { detectFileType } from './detectFileType.ts';
export { ExtractionError } from './ExtractionError.ts';
export { extractReport, warmUpExtraction, type ExtractionOptions } from './extractReport.ts';
export { shutDownOcr } from './ocr/index.ts';
