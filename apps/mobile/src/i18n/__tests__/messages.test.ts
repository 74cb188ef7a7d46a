import { apiErrorCodeSchema, importFailureCodeSchema } from '@venula/domain';
import { messagesByLanguage } from '../messages';

/** Words that are spelled as in English. A text made only of these needs no translation. */
const SHARED_WORDS = ['Venula', 'No', 'Serum', 'Plasma', 'PDF', 'CSV', 'JSON', 'FHIR', 'kg'];

function flattenMessages(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(messages) {
  return messages.map(([key, text]) => [key, (text.match(/{{\w+}}/g) ?? []).sort()]);
}

function needsTranslation(text) {
  const words = text.replace(/{{\w+}}/g, '').match(/\p{L}{2,}/gu) ?? [];
  return words.some((word) => !SHARED_WORDS.includes(word));
}

const englishMessages = flattenMessages(messagesByLanguage.en);

describe.each(['de', 'es'])('%s', (language) => {
  const messages = flattenMessages(messagesByLanguage[language]);

  it('has the keys and placeholders of English', () => {
    expect(Object.fromEntries(listPlaceholders(messages))).toEqual(
      Object.fromEntries(listPlaceholders(englishMessages)),
    );
  });

  it('leaves no text in English', () => {
    const englishTexts = new Map(englishMessages);

    const untranslated = messages.filter(
      ([key, text]) => text === englishTexts.get(key) && needsTranslation(text),
    );

    expect(untranslated).toEqual([]);
  });

  it('has no empty text', () => {
    expect(messages.filter(([, text]) => text.trim() === '')).toEqual([]);
  });
});

it('words every API error code that is not an import failure', () => {
  const codes = apiErrorCodeSchema.exclude(importFailureCodeSchema.options).options;

  expect(Object.keys(messagesByLanguage.en.errors)).toEqual(expect.arrayContaining(codes));
});
