import { expect } from '@playwright/test';
import { getField } from './catalogSteps.mjs';
import { chooseOption } from './taskSteps.mjs';
import { getButton } from './visitSteps.mjs';

/** Opens the Form Builder from Forms, and enters `title`. */
export async function startForm(page, title) {
  await getButton(page, 'Add form').click();
  await getField(page, 'Title').fill(title);
}

/** Fills the open field sheet. `showIf` is `[label of an earlier field, its answer]`. */
export async function fillField(
  page,
  { label, type, isRequired, minimum, maximum, choices = [], showIf },
) {
  await getField(page, 'Label').fill(label);
  await chooseOption(page, 'Type', type);
  if (minimum) {
    await getField(page, 'Minimum').fill(minimum);
  }
  if (maximum) {
    await getField(page, 'Maximum').fill(maximum);
  }
  for (const [index, choice] of choices.entries()) {
    if (index > 0) {
      await getButton(page, 'Add choice').click();
    }
    await getField(page, `Choice ${index + 1}`).fill(choice);
  }
  if (isRequired) {
    await page.getByRole('switch', { name: 'Required' }).click();
  }
  if (showIf) {
    await chooseOption(page, 'Show', showIf[0]);
    await chooseOption(page, 'Is answered', showIf[1]);
  }
}

export async function addField(page, field) {
  await getButton(page, 'Add field').click();
  await fillField(page, field);
  await getButton(page, 'Add to form').click();
  await expect(getButton(page, `Delete ${field.label}`)).toBeVisible();
}

/** Chooses 'No one', 'All stores' or 'Selected'. */
export function chooseAudience(page, name) {
  return page.getByRole('radio', { name }).click();
}
