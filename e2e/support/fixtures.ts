import { test as baseTest, expect } from '@playwright/test';
import type { Language } from '@venula/domain';
import { AppDriver } from './appDriver.ts';
import { startTestServer, type TestServer } from './testServer.ts';

const LOCALES: Record<Language, string> = { de: 'de-DE', en: 'en-GB', es: 'es-ES' };

interface TestFixtures {
  language: Language;
  app: AppDriver;
}

export const test = baseTest.extend<TestFixtures, { server: TestServer }>({
  language: ['en', { option: true }],
  locale: ({ language }, use) => use(LOCALES[language]),
  baseURL: process.env.PREVIEW_URL,

  server: [
    async ({}, use) => {
      const server = await startTestServer();
      await use(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  app: async ({ page, server, language }, use) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await use(new AppDriver(page, server, language));
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
