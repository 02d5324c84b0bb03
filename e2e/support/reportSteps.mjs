import { readFile } from 'node:fs/promises';
import { getButton } from './visitSteps.mjs';

/** Opens the Store Report of `store` from the Dashboard. */
export async function openStoreReport(page, store) {
  await page.getByRole('button', { name: 'All store reports' }).click();
  await page.getByRole('searchbox').fill(store.name);
  await page.getByRole('button', { name: store.name }).last().click();
}

/** Opens the newest visit of the rep called `repName` from a Store Report. */
export async function openVisitReport(page, repName) {
  await page.getByText('Past visits').scrollIntoViewIfNeeded();
  await page.getByRole('button', { name: repName }).first().click();
}

/** Opens the section called `title` of a visit's answers. */
export function showAnswers(page, title) {
  return page.getByRole('button', { name: `Show ${title}:` }).click();
}

/** Chooses `optionName` in the sheet of the header pill called `filterName`. */
export async function chooseFilter(page, filterName, optionName) {
  await page.getByRole('button', { name: `${filterName}: ` }).click();
  await page.getByRole('radio', { name: optionName }).click();
}

/** Presses "Export CSV", and returns the shared file's `name` and `text`. */
export async function exportCsv(page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Export CSV').click(),
  ]);
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}
