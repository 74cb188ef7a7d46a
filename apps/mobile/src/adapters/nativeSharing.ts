import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { Sharing } from '../ports';
import { deleteIfPresent, SHARING_DIRECTORY_NAME } from './nativeFileSystem';

/** In points. The default is US Letter. */
const A4_PAGE = { width: 595, height: 842 };
/** Only iOS reads these. Android takes its margins from the document's `@page` rule. */
const IOS_MARGINS = { top: 40, right: 40, bottom: 40, left: 40 };

/**
 * Deletes the previously shared file. A file is not deleted when its sheet closes, because on
 * Android the receiving app reads it only then.
 */
function prepareSharedFile(name: string): File {
  const directory = new Directory(Paths.cache, SHARING_DIRECTORY_NAME);
  deleteIfPresent(directory);
  directory.create();
  return new File(directory, name);
}

export const nativeSharing: Sharing = {
  async shareTextFile({ name, mimeType, text }) {
    const file = prepareSharedFile(name);
    await file.write(text);
    await shareAsync(file.uri, { mimeType });
  },

  async sharePdf({ name, html }) {
    const { uri } = await printToFileAsync({ html, ...A4_PAGE, margins: IOS_MARGINS });
    const file = prepareSharedFile(name);
    await new File(uri).move(file);
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};
