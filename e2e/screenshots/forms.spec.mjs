import {
  captureNarrowScreen,
  captureQueryStates,
  captureScreen,
} from '../support/captureScreen.mjs';
import {
  closeScreens,
  getField,
  getRow,
  openSetup,
} from '../support/catalogSteps.mjs';
import { expect, test } from '../support/fixtures.mjs';
import {
  addField,
  chooseAudience,
  fillField,
  startForm,
} from '../support/formSteps.mjs';
import { answerYesNo } from '../support/taskSteps.mjs';
import { getButton } from '../support/visitSteps.mjs';

const DEMO_SUPERVISOR = { email: 'supervisor@demo.example.com' };
const LONG_LABEL =
  'Which competitor has the largest display near the checkouts?';

test('Form Builder', async ({ openPhone }) => {
  const { page, device } = await openPhone(DEMO_SUPERVISOR);
  await openSetup(page, 'Forms', 'Cooler check');
  await captureScreen(page, 'form-builder');
  await captureNarrowScreen(page, 'form-builder');
  await getButton(page, 'Move Temperature (°F) up').click();
  await captureScreen(page, 'form-builder-not-moved');
  await getButton(page, 'Delete Is our cooler in use?').click();
  await captureScreen(page, 'form-builder-delete-field');
  await getButton(page, 'Cancel').click();
  await getRow(page, 'Temperature (°F)').click();
  await captureScreen(page, 'form-field-number');
  await captureNarrowScreen(page, 'form-field-number');
  await getButton(page, 'Close').last().click();

  await getButton(page, 'Preview').click();
  await answerYesNo(page, 'Is our cooler in use?', 'Yes');
  await captureScreen(page, 'form-preview');
  await closeScreens(page, 1);

  await device.setAirplaneMode(true);
  await getButton(page, 'Duplicate Next delivery').click();
  await chooseAudience(page, 'Selected');
  await getButton(page, 'Delete form').scrollIntoViewIfNeeded();
  await captureScreen(page, 'form-builder-publishing');
  await captureNarrowScreen(page, 'form-builder-publishing');
  await chooseAudience(page, 'All stores');
  await getButton(page, 'Save form').click();
  await expect(getRow(page, 'Cooler check')).toContainText('Waiting to sync');
  await captureScreen(page, 'forms-offline');
});

test('a first form and its versions', async ({
  supervisor,
  openPhone,
  consoleGuard,
}) => {
  consoleGuard.allowMessage(/status of 500/);
  const phone = await openPhone(supervisor);
  const { page } = phone;
  await openSetup(page, 'Forms');
  await captureScreen(page, 'forms-empty');
  await startForm(page, '');
  await chooseAudience(page, 'Selected');
  await getButton(page, 'Publish form').click();
  await captureScreen(page, 'form-builder-errors');

  await getField(page, 'Title').fill('Competitor activity');
  await getButton(page, 'Add field').click();
  await fillField(page, {
    label: LONG_LABEL,
    type: 'Single choice',
    choices: ['Brightwater', 'Polar Pop', 'Polar Pop'],
  });
  await getButton(page, 'Add to form').click();
  await captureScreen(page, 'form-field-choices');
  await getButton(page, 'Remove choice 3').click();
  await getButton(page, 'Add to form').click();
  await chooseAudience(page, 'All stores');
  await getButton(page, 'Publish form').click();
  await expect(getRow(page, 'Competitor activity')).toContainText('Version 1');
  await getRow(page, 'Competitor activity').click();
  await addField(page, {
    label: 'Their display',
    type: 'Photo',
    showIf: [LONG_LABEL, 'Polar Pop'],
  });
  await getButton(page, 'Save form').click();
  await startForm(page, 'Summer launch');
  await addField(page, { label: 'Launch date', type: 'Date' });
  await getButton(page, 'Save draft').click();
  await expect(page.getByText('Form saved')).toBeHidden();
  await captureScreen(page, 'forms');

  await getRow(page, 'Competitor activity').click();
  await captureQueryStates(phone, 'form-versions', /\/versions$/, () =>
    getRow(page, 'Versions').click(),
  );
  await expect(getRow(page, 'Version 2')).toBeVisible();
  await captureScreen(page, 'form-versions');
  await getRow(page, 'Version 2').click();
  await captureScreen(page, 'form-version');
  await captureNarrowScreen(page, 'form-version');
});
