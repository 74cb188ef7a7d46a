import { importFailureCodeSchema } from '@venula/domain';
import { createTranslate } from '../../../i18n/translate';
import { describeFailure } from '../describeFailure';

const t = createTranslate('en');

it('has a text of its own for each failure code', () => {
  const texts = importFailureCodeSchema.options.map((code) => describeFailure(code, t));

  expect(new Set(texts).size).toBe(texts.length);
  expect(texts.join()).not.toContain('missing');
});

it.each([
  ['file_too_large', '25 MB'],
  ['too_many_pages', '50 pages'],
  ['too_many_scanned_pages', '10 pages'],
  ['image_too_large', '60 megapixels'],
])('names the limit of %s', (code, limit) => {
  expect(describeFailure(code, t)).toContain(limit);
});
