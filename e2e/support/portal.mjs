import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { requestSignInMail } from '../../dev/mail/mailClient.mjs';
import { captureScreen } from './captureScreen.mjs';

export const PORTAL_CONTEXT_OPTIONS = {
  viewport: { width: 1440, height: 900 },
  deviceScaleFactor: 1,
};

const BLOCKING_IMPACTS = ['serious', 'critical'];

/** Signs `email` in through the mailed link, which must lead to the portal at `stack.apiUrl`. */
export async function signInToPortal(stack, page, email) {
  const { token } = await requestSignInMail(stack, email);
  await page.goto(`${stack.apiUrl}/sign-in?${new URLSearchParams({ token })}`);
  await page.getByRole('button', { name: 'Open the portal' }).click();
  await expect(page.getByRole('navigation', { name: 'Pages' })).toBeVisible();
}

async function waitUntilLoaded(page) {
  await expect(page.locator('[aria-busy="true"]')).toHaveCount(0);
  await page.evaluate(() => document.fonts.ready);
}

/** Fails on a serious or critical axe violation in the loaded page, light or dark. */
export async function expectAccessible(page) {
  await waitUntilLoaded(page);
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    const { violations } = await new AxeBuilder({ page }).analyze();
    const problems = violations
      .filter(({ impact }) => BLOCKING_IMPACTS.includes(impact))
      .map(({ id, nodes }) => ({ id, elements: nodes.map(node => node.html) }));
    expect(problems, `axe violations (${colorScheme})`).toEqual([]);
  }
}

/** Writes portal-`name`-light.png and portal-`name`-dark.png once the page has loaded. */
export async function capturePortalPage(page, name) {
  await waitUntilLoaded(page);
  await captureScreen(page, `portal-${name}`);
}

export const getPageHeading = (page, name) =>
  page.getByRole('heading', { name, level: 1 });

/** Returns the body rows of the table called `name`. */
export const getTableRows = (page, name) =>
  page.getByRole('table', { name, exact: true }).locator('tbody tr');

export function openPortalPage(page, name) {
  return page
    .getByRole('navigation', { name: 'Pages' })
    .getByRole('link', { name })
    .click();
}

/** Chooses `optionName` in the filter bar's control called `filterName`. */
export async function choosePortalFilter(page, filterName, optionName) {
  await page.getByRole('button', { name: `${filterName}: ` }).click();
  await page
    .getByRole('group', { name: filterName, exact: true })
    .getByRole('button', { name: optionName })
    .click();
}
