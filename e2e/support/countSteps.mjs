export const SHELF_TITLE = 'Shelf Share & Availability';

/** Returns a number input of Shelf, Stock or Price Check, such as "Cola 600 ml facings". */
export const getNumberInput = (page, label) =>
  page.getByRole('textbox', { name: label, exact: true });

export const getKeypadButton = (page, name) =>
  page.getByRole('toolbar').getByRole('button', { name });

/** Types `text` over the value of the input named `label`, key by key, and closes the keypad. */
export async function enterNumber(page, label, text) {
  const input = getNumberInput(page, label);
  await input.selectText();
  await input.pressSequentially(text);
  await getKeypadButton(page, 'Done').click();
}
