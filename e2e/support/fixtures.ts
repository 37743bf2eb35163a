import { test as baseTest, type BrowserContextOptions, expect } from '@playwright/test';

import { startRealServer } from '@/testing/realServer';

import { ApiAccount } from './ApiAccount';
import { type Credentials, Phone } from './Phone';
import { startPreviewServer } from './previewServer';

/** The demo agency's admin. Tests that change data use the `admin` fixture's own agency. */
export const DEMO_ADMIN: Credentials = { email: 'priya@example.com', password: 'fanlight-demo' };

/** A Thursday morning. It is in the past, because the server caps `created_at` at its own time. */
export const NOW = new Date('2027-01-07T10:52:00Z');

interface PhoneOptions extends BrowserContextOptions {
  /** Installs Playwright's clock, which then runs from this time. */
  now?: Date;
}

interface TestFixtures {
  /** Priya Shah, the admin of a new, empty agency. */
  admin: ApiAccount;
  /** Megan Cole, a negotiator in the admin's agency. */
  colleague: ApiAccount;
  /** Without credentials, the phone stays on the sign-in screen. */
  openPhone: (credentials?: Credentials, options?: PhoneOptions) => Promise<Phone>;
}

const PHONE_OPTIONS: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'Europe/London',
  reducedMotion: 'reduce',
  permissions: ['clipboard-read', 'clipboard-write'],
};

export const test = baseTest.extend<TestFixtures, { apiUrl: string; previewUrl: string }>({
  apiUrl: [
    async ({}, provide) => {
      const server = await startRealServer(['--temporary', '--demo']);
      await provide(server.apiUrl);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  previewUrl: [
    async ({}, provide) => {
      const server = await startPreviewServer();
      await provide(server.url);
      server.stop();
    },
    { scope: 'worker' },
  ],

  async admin({ apiUrl }, provide) {
    const account = await new ApiAccount(apiUrl).register('Priya Shah');
    await account.createAgency('Test Lettings');
    await provide(account);
  },

  async colleague({ apiUrl, admin }, provide) {
    const account = await new ApiAccount(apiUrl).register('Megan Cole');
    await account.joinAgency(admin.inviteCode);
    await provide(account);
  },

  async openPhone({ browser, apiUrl, previewUrl }, provide) {
    const phones: Phone[] = [];
    const uncaughtErrors: Error[] = [];

    await provide(async (credentials, { now, ...contextOptions } = {}) => {
      const context = await browser.newContext({
        ...PHONE_OPTIONS,
        baseURL: previewUrl,
        ...contextOptions,
      });
      if (now) {
        await context.clock.install({ time: now });
      }
      const phone = new Phone(await context.newPage());
      phones.push(phone);
      phone.page.on('pageerror', (error) => uncaughtErrors.push(error));
      await phone.connectTo(apiUrl);
      await phone.page.goto('/');
      if (credentials) {
        await phone.signIn(credentials);
      }
      return phone;
    });

    await Promise.all(phones.map((phone) => phone.page.context().close()));
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
