import { test as baseTest, expect } from '@playwright/test';

import { api } from './api';
import { createStorageState, emulatePhone } from './phone';

export { capture, captureText } from './capture';
export { receiveEmail, receiveSignInCode } from './mailbox';
export { runManagementCommand } from './management';
export { goOffline, goOnline } from './phone';
export { api, expect };

export const test = baseTest.extend({
  api: [api, { scope: 'worker' }],

  /**
   * `openPhone(player, { path, ...contextOptions })` returns a Playwright page that shows the deep
   * link `path`, signed in as `player` or, with null, freshly installed. An uncaught error on any
   * phone fails the test.
   */
  openPhone: async ({ browser }, provide) => {
    const phones = [];
    const pageErrors = [];

    await provide(async (player, { path = '/', ...contextOptions } = {}) => {
      const storageState = player ? createStorageState(player) : undefined;
      const context = await browser.newContext({ storageState, ...contextOptions });
      const phone = await context.newPage();
      phones.push(phone);
      phone.on('pageerror', (error) => pageErrors.push(error.stack || error.message));
      await emulatePhone(phone);
      await phone.goto(path);
      return phone;
    });

    for (const phone of phones) {
      await phone.unrouteAll({ behavior: 'ignoreErrors' });
      await phone.context().close();
    }
    expect(pageErrors, 'uncaught errors in the app').toEqual([]);
  },
});
