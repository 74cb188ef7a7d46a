/** `text` is to be written as UTF-8. */
export interface ExportFile {
  fileName: string;
  mimeType: string;
  text: string;
}
