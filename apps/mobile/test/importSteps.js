import { buildAccountSnapshot, buildProfile } from '@venula/domain/testing';
import { openTab } from './openTab';
import { pressButton } from './pressButton';
import { renderApp } from './renderApp';

export function renderWithConsent() {
  const profile = buildProfile({ aiConsent: true, aiConsentAt: '2026-01-01T00:00:00.000Z' });
  return renderApp(buildAccountSnapshot({ profile }));
}

export async function openAddSheet() {
  await openTab('Draws');
  await pressButton('Add results');
}

/** `title` is that of a row of the "Add results" sheet. */
export async function startImport(title) {
  await openAddSheet();
  await pressButton(new RegExp(title));
}

/** Makes every import end with `fields` in its status. Returns the undo. */
export function stubImportStatus({ apiClient }, fields) {
  return apiClient.stubRoute('GET /imports', async (_request, getDefaultResponse) => ({
    ...(await getDefaultResponse()),
    ...fields,
  }));
}

export function listRequests({ apiClient }) {
  return apiClient.requests.map(({ method, path }) => `${method} ${path.split('/')[1]}`);
}
