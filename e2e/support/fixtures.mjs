import { test as base, expect } from '@playwright/test';
import { createConsoleGuard } from './consoleGuard.mjs';
import { createOrganization } from './organization.mjs';
import { launchApp, signInByLink } from './phone.mjs';
import { PORTAL_CONTEXT_OPTIONS, signInToPortal } from './portal.mjs';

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

  /**
   * `openPortal(user?, path?)` resolves to a page of a new browser at /portal`path`, signed in as
   * `user.email`, or signed out without `user`. `page.goto` takes paths such as '/portal/visits'.
   */
  openPortal: async ({ browser, stack, consoleGuard }, provide) => {
    const contexts = [];
    await provide(async (user, path = '') => {
      const context = await browser.newContext({
        ...PORTAL_CONTEXT_OPTIONS,
        baseURL: stack.apiUrl,
      });
      contexts.push(context);
      context.on('page', consoleGuard.watchPage);
      const page = await context.newPage();
      if (user) {
        await signInToPortal(stack, page, user.email);
      }
      if (!user || path) {
        await page.goto(`/portal${path}`);
      }
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});
