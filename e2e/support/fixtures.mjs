import { test as base, expect } from '@playwright/test';
import { createConsoleGuard } from './consoleGuard.mjs';
import { createOrganization } from './organization.mjs';
import { launchApp, signInByLink } from './phone.mjs';

export { expect };

// Playwright reads a fixture's dependencies from its destructured first parameter.
/* eslint-disable no-empty-pattern */
export const test = base.extend({
  stack: ({}, provide) => provide(JSON.parse(process.env.AISLEMARK_STACK)),

  organization: async ({ stack }, provide) =>
    provide(await createOrganization(stack)),
  supervisor: ({ organization }, provide) => provide(organization.supervisor),
  rep: async ({ organization }, provide) =>
    provide(await organization.inviteUser()),

  consoleGuard: async ({}, provide) => {
    const guard = createConsoleGuard();
    await provide(guard);
    expect(guard.getUnexpectedMessages(), 'console messages').toEqual([]);
  },

  /**
   * `openPhone(user?)` resolves to `{ page, device }` on a new phone with its own storage, signed
   * in as `user.email`, or signed out without `user`.
   */
  openPhone: async ({ browser, stack, consoleGuard }, provide) => {
    const contexts = [];
    await provide(async user => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      consoleGuard.watchPage(page);
      const phone = { page, device: await launchApp(stack, page) };
      if (user) {
        await signInByLink(stack, phone, user.email);
      }
      return phone;
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});
