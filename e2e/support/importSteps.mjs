import { expect } from '@playwright/test';
import { openSetup } from './catalogSteps.mjs';
import { chooseDate, getPickerField } from './planSteps.mjs';
import { getButton } from './visitSteps.mjs';

export const createCsvFile = (name, lines) => ({
  name,
  mimeType: 'text/csv',
  buffer: Buffer.from(lines.join('\n')),
});

export const getImportButton = page =>
  page.getByRole('button', { name: /^Import [\d,]+ / });

/** Opens the import of the kind called `label`, such as "Stores", from Imports. */
export async function openImport(page, label) {
  await getButton(page, 'Import a file').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: new RegExp(`^${label}`) })
    .click();
}

/** Opens a new phone of `supervisor` on the import of the kind called `label`. */
export async function openPhoneOnImport(openPhone, supervisor, label) {
  const phone = await openPhone(supervisor);
  await openSetup(phone.page, 'Imports');
  await openImport(phone.page, label);
  return phone;
}

/** Picks `file`, a path or `{ name, mimeType, buffer }`, on Import. */
export async function chooseFile(page, file) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: /^Choose (a|another) file$/ }).click(),
  ]);
  await chooser.setFiles(file);
}

/** Reads the field called `label` from the column `header`, on the Columns step. */
export async function chooseColumn(page, label, header) {
  await getPickerField(page, label).click();
  await page
    .getByRole('dialog')
    .getByRole('radio', { name: new RegExp(`^${header}(,|$)`) })
    .click();
}

export function choosePeriodEnd(page, date) {
  return chooseDate(page, 'Last day of the period', date);
}

/** Starts the previewed import, and waits for its result. */
export async function runImport(page) {
  await getImportButton(page).click();
  await expect(page.getByText(/^[\d,]+ \w+ imported$/)).toBeVisible();
}

/** Checks the figures of a preview or a result, given by label: `{ New: 3, 'Out of stock': 1 }`. */
export async function expectCounts(page, counts) {
  for (const [label, count] of Object.entries(counts)) {
    const name = `${label}: ${count.toLocaleString('en-US')}`;
    await expect(page.getByLabel(name, { exact: true }).last()).toBeVisible();
  }
}
