import {
  chooseInSheet,
  getField,
  getRow,
  openSetup,
} from './support/catalogSteps.mjs';
import { expect, test } from './support/fixtures.mjs';
import { addField, chooseAudience, startForm } from './support/formSteps.mjs';
import { seedVisit } from './support/seedVisit.mjs';
import {
  answerYesNo,
  chooseOption,
  deliverVisit,
  finishTask,
} from './support/taskSteps.mjs';
import { checkIn, getButton, goBack, openTask } from './support/visitSteps.mjs';

const TITLE = 'Cooler check';

async function openBuilder(openPhone, supervisor) {
  const phone = await openPhone(supervisor);
  await openSetup(phone.page, 'Forms');
  await startForm(phone.page, TITLE);
  return phone;
}

const getFormRow = page => getRow(page, TITLE);

test('acceptance 8: a rep cannot finish a published form while its required number is empty', async ({
  supervisor,
  rep,
  openPhone,
}) => {
  const { store, group, visit } = await seedVisit({ supervisor, rep });
  const { page: builder } = await openBuilder(openPhone, supervisor);
  await addField(builder, {
    label: 'Temperature',
    type: 'Number',
    isRequired: true,
    minimum: '-10',
    maximum: '30',
  });
  await chooseAudience(builder, 'Selected');
  await builder.getByRole('button', { name: 'Groups: None' }).click();
  await chooseInSheet(builder, [group.name], 'Done');
  await getButton(builder, 'Publish form').click();
  await expect(getFormRow(builder)).toContainText(
    /Version 1.*Published.*Supermarkets/,
  );

  const phone = await openPhone(rep);
  const { page } = phone;
  await checkIn(phone, store);
  await getButton(page, 'Check out').click();
  await expect(getButton(page, 'Submit visit')).toHaveCount(0);
  await openTask(page, TITLE);
  await getButton(page, 'Done').click();
  await expect(page.getByText('Enter a number.')).toBeVisible();
  await getField(page, 'Temperature').fill('31');
  await getButton(page, 'Done').click();
  await expect(page.getByText('Enter 30 or less.')).toBeVisible();
  await getField(page, 'Temperature').fill('0');
  await finishTask(page);

  const report = await deliverVisit(phone, supervisor, visit);
  const [response] = report.document.formResponses;
  expect(Object.values(response.answers)).toEqual([0]);
});

test('a rep who is offline answers the old version, and both versions stay readable', async ({
  supervisor,
  rep,
  openPhone,
}) => {
  const { store, visit } = await seedVisit({ supervisor, rep });
  const { page: builder } = await openBuilder(openPhone, supervisor);
  await addField(builder, {
    label: 'State',
    type: 'Single choice',
    choices: ['Working', 'Broken'],
    isRequired: true,
  });
  await addField(builder, {
    label: 'Fault',
    type: 'Text',
    isRequired: true,
    showIf: ['State', 'Broken'],
  });
  await chooseAudience(builder, 'All stores');
  await getButton(builder, 'Publish form').click();
  await expect(getFormRow(builder)).toContainText('Version 1');
  const phone = await openPhone(rep);
  const { page, device } = phone;
  await expect(page.getByText(store.name)).toBeVisible();
  await device.setAirplaneMode(true);

  await getFormRow(builder).click();
  await getRow(builder, 'State').click();
  await getField(builder, 'Choice 2').fill('Out of order');
  await getButton(builder, 'Update field').click();
  await expect(builder.getByText('If “State” is Out of order')).toBeVisible();
  await expect(builder.getByText('Saving makes a new version.')).toBeVisible();
  await getButton(builder, 'Save form').click();
  await expect(getFormRow(builder)).toContainText('Version 2');

  await checkIn(phone, store);
  await openTask(page, TITLE);
  await expect(getField(page, 'Fault')).toHaveCount(0);
  await chooseOption(page, 'State', 'Broken');
  await getField(page, 'Fault').fill('No power');
  await finishTask(page);
  await device.setAirplaneMode(false);
  const report = await deliverVisit(phone, supervisor, visit);

  // The field ids of version 2 still key the answers to version 1.
  const [stateField, faultField] = (await supervisor.pull()).forms[0].fields;
  expect(report.document.formResponses).toMatchObject([
    {
      formVersion: 1,
      answers: { [stateField.id]: 'Broken', [faultField.id]: 'No power' },
    },
  ]);
  await getFormRow(builder).click();
  await getRow(builder, 'Versions').click();
  await builder.getByRole('button', { name: /^Version 1/ }).click();
  await expect(builder.getByText('If “State” is Broken')).toBeVisible();
});

test('a form is built and previewed offline, and syncs after a restart', async ({
  supervisor,
  openPhone,
}) => {
  const { page, device } = await openBuilder(openPhone, supervisor);
  await device.setAirplaneMode(true);
  await addField(page, { label: 'Is it on?', type: 'Yes or no' });
  await addField(page, {
    label: 'The plug',
    type: 'Photo',
    isRequired: true,
    showIf: ['Is it on?', 'No'],
  });

  await getButton(page, 'Preview').click();
  await answerYesNo(page, 'Is it on?', 'No');
  await getButton(page, 'Done').click();
  await expect(page.getByText('Take a photo.')).toBeVisible();
  await answerYesNo(page, 'Is it on?', 'Yes');
  await finishTask(page);
  await getButton(page, 'Save draft').click();
  await expect(getFormRow(page)).toContainText('Waiting to sync');
  await device.restartApp();
  await openSetup(page, 'Forms');
  await device.setAirplaneMode(false);

  await expect(getFormRow(page)).toContainText(/2 fields · Version 1.*Draft/);
});

test('unpublishing makes no version, and a deleted form leaves the list', async ({
  supervisor,
  openPhone,
}) => {
  const { page } = await openBuilder(openPhone, supervisor);
  await addField(page, { label: 'Next service', type: 'Date' });
  await chooseAudience(page, 'All stores');
  await getButton(page, 'Publish form').click();
  await expect(getFormRow(page)).toContainText(/Version 1.*All stores/);

  await getFormRow(page).click();
  await chooseAudience(page, 'No one');
  await getButton(page, 'Unpublish form').click();
  await expect(getFormRow(page)).toContainText(/Version 1.*Draft/);
  await getFormRow(page).click();
  await getButton(page, 'Delete form').click();
  await getButton(page, 'Delete').click();
  await expect(page.getByText('No forms yet')).toBeVisible();

  await goBack(page);
  await expect(page.getByRole('button', { name: /^Forms .* 0/ })).toBeVisible();
});
