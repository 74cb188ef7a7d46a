import { expect, it } from 'vitest';
import { readLanguageModelSettings } from '../languageModelSettings.ts';

const LLM_BASE_URL = 'http://127.0.0.1:8000/v1';

it('reads the address, the model and the key', () => {
  expect(readLanguageModelSettings({ LLM_BASE_URL, LLM_MODEL: 'm', LLM_API_KEY: 'k' })).toEqual({
    baseUrl: LLM_BASE_URL,
    model: 'm',
    apiKey: 'k',
  });
});

it.each([{}, { LLM_BASE_URL: '', LLM_MODEL: '' }, { OPENAI_BASE_URL: LLM_BASE_URL }])(
  'configures no model for %o',
  (environment) => {
    expect(readLanguageModelSettings(environment)).toBeNull();
  },
);

it.each([
  ['LLM_BASE_URL', { LLM_MODEL: 'm' }],
  ['LLM_BASE_URL', { LLM_BASE_URL: '127.0.0.1:8000', LLM_MODEL: 'm' }],
  ['LLM_MODEL', { LLM_BASE_URL }],
])('names %s as the fault in %o', (name, environment) => {
  expect(() => readLanguageModelSettings(environment)).toThrow(`${name}: `);
});
