import type { Page } from '@playwright/test';
import type { AppDriver } from '../support/appDriver.ts';

/** One state of one screen, for the screenshots and the accessibility check. */
export interface Scene {
  name: string;
  /** Also captured at 320 pt and on a tablet. */
  isMain?: boolean;
  /** Reaches the state in `app.language` and waits until it shows. */
  open: (app: AppDriver) => Promise<void>;
}

export const COLOR_SCHEMES = ['light', 'dark'] as const;

/** Longer than the longest transition of the design system. */
const TRANSITION_MS = 400;

export async function applyColorScheme(page: Page, colorScheme: 'light' | 'dark'): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await page.waitForTimeout(TRANSITION_MS);
}
