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

/** Returns the rows of the CSV `text` as objects by header. No cell may need quotes. */
function parseRows(text) {
  const [headers, ...rows] = text
    .trim()
    .split('\r\n')
    .map(line => line.split(','));
  return rows.map(cells =>
    Object.fromEntries(headers.map((header, index) => [header, cells[index]])),
  );
}

/** Presses the button called `buttonName`, and returns the shared file's `name` and `text`. */
export async function downloadCsv(page, buttonName) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, buttonName).click(),
  ]);
  const text = await readFile(await download.path(), 'utf8');
  return { name: download.suggestedFilename(), text };
}

/** Presses "Export CSV", and returns the shared file's `name` and `rows`. */
export async function exportCsv(page) {
  const { name, text } = await downloadCsv(page, 'Export CSV');
  return { name, rows: parseRows(text) };
}
