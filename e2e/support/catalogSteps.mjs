import { expect } from '@playwright/test';
import { getButton, goBack, openTab } from './visitSteps.mjs';

export const getField = (page, label) =>
  page.getByRole('textbox', { name: label, exact: true });

/** Returns the list or menu row that has a text equal to `title`. */
export const getRow = (page, title) =>
  page
    .getByRole('button')
    .filter({ has: page.getByText(title, { exact: true }) });

/** Opens the Setup tab from any tab, and then the row of each of `titles` in turn. */
export async function openSetup(page, ...titles) {
  await openTab(page, 'Setup');
  for (const title of titles) {
    await getRow(page, title).click();
  }
}

/** Goes back `screenCount` screens, waiting for each to close. */
export async function closeScreens(page, screenCount) {
  for (let count = 0; count < screenCount; count += 1) {
    const backButton = await getButton(page, 'Back').last().elementHandle();
    await goBack(page);
    await backButton.waitForElementState('hidden');
  }
}

/** Fills the text fields in `textsByLabel`, such as `{ Name: 'Harbor Foods' }`. */
export async function fillFields(page, textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await getField(page, label).fill(text);
  }
}

/** Saves the open editor of a `noun`, and waits until it closes. */
export async function saveRecord(page, noun) {
  await getButton(page, `Save ${noun}`).click();
  await expect(getButton(page, `Save ${noun}`)).toBeHidden();
}

/** Adds a `noun` from its list screen, with the fields in `textsByLabel`. */
export async function createRecord(page, noun, textsByLabel) {
  await getButton(page, `Add ${noun}`).click();
  await fillFields(page, textsByLabel);
  await saveRecord(page, noun);
}

/** Adds a store from the Stores screen. */
export function createStore(page, { name, code, lat = '', lng = '' }) {
  return createRecord(page, 'store', {
    Name: name,
    'Store code': code,
    Latitude: String(lat),
    Longitude: String(lng),
  });
}

/** Adds a product from the Products screen. */
export function createProduct(
  page,
  { name, sku, category = '', suggestedPrice = '', minStock = 0 },
) {
  return createRecord(page, 'product', {
    Name: name,
    SKU: sku,
    Category: category,
    'Suggested price': suggestedPrice,
    'Minimum stock': String(minStock),
  });
}

/** Ticks `names` in the open sheet and presses its `action`. */
export async function chooseInSheet(page, names, action) {
  for (const name of names) {
    await page.getByRole('checkbox', { name }).click();
  }
  await getButton(page, action).click();
}

/** Takes a reference image in the open editor of a planogram item or POP material. */
export async function takeReferenceImage(page) {
  await getButton(page, 'Take photo').click();
  await getButton(page, 'Shutter').click();
  await getButton(page, 'Use photo').click();
  await expect(getButton(page, 'Replace image')).toBeVisible();
}
