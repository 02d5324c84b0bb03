import { readFile } from 'node:fs/promises';

/** Presses the first button called `buttonName`, and opens the saved file in a new page. */
export async function openPrintablePage(page, buttonName) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: buttonName }).first().click(),
  ]);
  const printablePage = await page.context().newPage();
  await printablePage.setContent(await readFile(await download.path(), 'utf8'));
  return printablePage;
}
