import sharp from 'sharp';
import { afterAll, describe, expect, it } from 'vitest';
import { drawImage, drawTable, TABLE_ROWS } from '../../../test/drawImage.ts';
import { groupTokensIntoLines } from '../../layout/groupTokensIntoLines.ts';
import { recognizePage, shutDownOcr } from '../index.ts';
import { enqueuePage } from '../pageQueue.ts';

afterAll(shutDownOcr);

function openImage({ pixels, width, height }) {
  return sharp(pixels, { raw: { width, height, channels: 1 } });
}

async function readNamesAndValues(bytes) {
  const lines = groupTokensIntoLines(await recognizePage(bytes));
  return lines.map((tokens) => tokens.slice(0, 2).map(({ text }) => text));
}

const NAMES_AND_VALUES = TABLE_ROWS.map((row) => row.slice(0, 2));

describe('recognizePage', () => {
  it.each([4, 95, 186])(
    'reads the rows of a page that is turned by %i degrees',
    async (degrees) => {
      const bytes = await openImage(drawTable({ degrees })).jpeg().toBuffer();

      expect(await readNamesAndValues(bytes)).toEqual(NAMES_AND_VALUES);
    },
  );

  it('returns no tokens for a blank page', async () => {
    const bytes = await openImage(drawImage(800, 1100, () => {}))
      .webp()
      .toBuffer();

    expect(await recognizePage(bytes)).toEqual([]);
  });

  it('refuses a blurred photo', async () => {
    const bytes = await openImage(drawTable()).blur(5).jpeg().toBuffer();

    await expect(recognizePage(bytes)).rejects.toMatchObject({ code: 'image_blurred' });
  });

  it('refuses text that is too small', async () => {
    const bytes = await openImage(drawTable()).resize(280).png().toBuffer();

    await expect(recognizePage(bytes)).rejects.toMatchObject({ code: 'image_too_small' });
  });

  it('refuses a thumbnail', async () => {
    const bytes = await openImage(drawImage(120, 160, () => {}))
      .png()
      .toBuffer();

    await expect(recognizePage(bytes)).rejects.toMatchObject({ code: 'image_too_small' });
  });

  it('refuses more than 60 megapixels from the header alone', async () => {
    const bytes = await openImage(drawImage(300, 300, () => {}))
      .jpeg()
      .toBuffer();
    const frameHeaderOffset = bytes.indexOf(Buffer.from([0xff, 0xc0]));
    bytes.writeUInt16BE(8000, frameHeaderOffset + 5);
    bytes.writeUInt16BE(8000, frameHeaderOffset + 7);

    await expect(recognizePage(bytes)).rejects.toMatchObject({ code: 'image_too_large' });
  });

  it('refuses a truncated file', async () => {
    const bytes = await openImage(drawTable()).jpeg().toBuffer();

    await expect(recognizePage(bytes.subarray(0, bytes.length / 2))).rejects.toMatchObject({
      code: 'corrupt_file',
    });
  });
});

describe('enqueuePage', () => {
  it('starts a third page only when one of two has failed or finished', async () => {
    const startedPages = [];
    const pages = [0, 1, 2].map(() => Promise.withResolvers());
    const outcomes = pages.map(({ promise }, index) =>
      enqueuePage(() => {
        startedPages.push(index);
        return promise;
      }),
    );
    expect(startedPages).toEqual([0, 1]);

    pages[0].reject(new Error('unreadable'));
    pages.slice(1).forEach((page) => page.resolve(undefined));
    await Promise.allSettled(outcomes);

    expect(startedPages).toEqual([0, 1, 2]);
  });
});
