export const SHELF_TITLE = 'Shelf Share & Availability';

/** Returns a number input of Shelf, Stock or Price Check, such as "Cola 600 ml facings". */
export const getNumberInput = (page, label) =>
  page.getByRole('textbox', { name: label, exact: true });

export const getKeypadButton = (page, name) =>
  page.getByRole('toolbar').getByRole('button', { name });

/** Types `text` over the value of the input that just took the focus, key by key. */
export async function typeOverValue(page, text) {
  // react-native-web selects the value in a zero-delay timer, which a keystroke can overtake.
  await page.evaluate(() => new Promise(resolve => setTimeout(resolve)));
  await page.keyboard.type(text);
}

/** Types `text` over the value of the input named `label`, and closes the keypad. */
export async function enterNumber(page, label, text) {
  await getNumberInput(page, label).click();
  await typeOverValue(page, text);
  await getKeypadButton(page, 'Done').click();
}
