import type { Locator, Page } from '@playwright/test';
import { buildDemoRecord } from '@venula/dev/demo/buildDemoRecord';
import {
  addYears,
  getLocalDate,
  type DrawSet,
  type IsoDate,
  type Language,
  type ProfileChanges,
} from '@venula/domain';
import { createTranslate, type Translate } from '@venula/mobile/i18n/translate';
import { verifyEmail } from './mailCodes.ts';
import { registerAccount, type TestAccount } from './testAccount.ts';
import type { TestServer } from './testServer.ts';

const DEFAULT_AGE_YEARS = 40;

type TabName = 'Dashboard' | 'Draws' | 'Catalogue' | 'Context' | 'Settings';

export interface AccountSetup {
  /** Changes to the default profile: female, 40, never asked for AI consent. Null skips the set-up. */
  profile?: ProfileChanges | null;
  drawSet?: Partial<DrawSet>;
  isEmailVerified?: boolean;
}

/** Drives the preview as a user would, with data set up through the API. */
export class AppDriver {
  readonly page: Page;
  readonly server: TestServer;
  readonly language: Language;
  readonly t: Translate;
  readonly today: IsoDate = getLocalDate(new Date());

  constructor(page: Page, server: TestServer, language: Language) {
    this.page = page;
    this.server = server;
    this.language = language;
    this.t = createTranslate(language);
  }

  async openAsVisitor(): Promise<void> {
    await this.page.addInitScript(`globalThis.VENULA_API_URL = ${JSON.stringify(this.server.url)}`);
    await this.page.goto('/');
  }

  async createAccount({
    profile = {},
    drawSet,
    isEmailVerified = true,
  }: AccountSetup = {}): Promise<TestAccount> {
    const account = await registerAccount(this.server.url);
    if (isEmailVerified) await verifyEmail(this.server, account);
    const defaults = { birthDate: addYears(this.today, -DEFAULT_AGE_YEARS), sex: 'female' };
    const fields = profile === null ? {} : { ...defaults, ...profile };
    await account.sendRequest('PUT', '/profile', { language: this.language, ...fields });
    if (drawSet) await account.sendRequest('POST', '/draw-sets', drawSet);
    return account;
  }

  /** Opens the app with the session of `account` already in secure storage. */
  async openAs({ token, userId, email }: TestAccount): Promise<void> {
    // The marker keeps a reload after a sign-out from signing in again.
    await this.page.addInitScript((session) => {
      if (localStorage.getItem('isSessionSeeded') !== null) return;
      localStorage.setItem('isSessionSeeded', 'true');
      localStorage.setItem('venula.session', session);
    }, JSON.stringify({ token, userId, email }));
    await this.openAsVisitor();
  }

  async openSignedIn(setup?: AccountSetup): Promise<TestAccount> {
    const account = await this.createAccount(setup);
    await this.openAs(account);
    return account;
  }

  /** Opens a new account that has the demo history and AI consent. */
  openWithDemoRecord(): Promise<TestAccount> {
    return this.openSignedIn(buildDemoRecord(this.today));
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Screens below the top one stay mounted, so only visible text counts. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getField(label: string): Locator {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true });
  }

  async pressButton(name: string | RegExp): Promise<void> {
    await this.getButton(name).click();
  }

  async openTab(name: TabName): Promise<void> {
    await this.page.getByRole('tab', { name: this.t(`common.tabs.${name}`), exact: true }).click();
  }

  async setOffline(isOffline: boolean): Promise<void> {
    await this.page.context().setOffline(isOffline);
  }
}
