import { expect, test } from './support/fixtures.mjs';
import { seedVisit } from './support/seedVisit.mjs';
import {
  answerYesNo,
  chooseOption,
  deliverVisit,
  finishTask,
  takePhoto,
} from './support/taskSteps.mjs';
import { checkIn, getButton, openTask } from './support/visitSteps.mjs';

const COMMENT = 'Door is "loose" <b>again</b> 🧊\nCall José';

const buildField = (type, label, overrides) => ({
  id: type,
  type,
  label,
  required: true,
  options: [],
  minimum: null,
  maximum: null,
  showIf: null,
  ...overrides,
});

const FORM = {
  title: 'Cooler check',
  published: true,
  groupIds: [],
  storeIds: [],
  fields: [
    buildField('yes_no', 'Is the door closed?'),
    buildField('number', 'Temperature', {
      minimum: -10,
      maximum: 30,
      showIf: { fieldId: 'yes_no', value: false },
    }),
    buildField('single_choice', 'Shelves', { options: ['3', '4'] }),
    buildField('date', 'Next service'),
    buildField('photo', 'The cooler'),
    buildField('text', 'Comment'),
  ],
};

test('a form with all six field types reaches the server intact', async ({
  supervisor,
  rep,
  openPhone,
}) => {
  const { store, visit } = await seedVisit({ supervisor, rep });
  const form = await supervisor.createRecord('forms', FORM);
  const phone = await openPhone(rep);
  const { page } = phone;
  await checkIn(phone, store);
  await openTask(page, 'Cooler check');

  await answerYesNo(page, 'Is the door closed?', 'No');
  await page.getByRole('textbox', { name: 'Temperature' }).fill('-2,5');
  await chooseOption(page, 'Shelves', '4');
  await page.getByRole('button', { name: /^Next service/ }).click();
  await page.getByLabel('Selected date').fill('2027-03-01');
  await getButton(page, 'OK').click();
  await takePhoto(page, 'Form: The cooler');
  await getButton(page, 'Done').click();
  await expect(page.getByText('Enter an answer.')).toBeInViewport();
  await page.getByRole('textbox', { name: 'Comment' }).fill(COMMENT);
  await finishTask(page);

  const report = await deliverVisit(phone, supervisor, visit);
  expect(report.document.formResponses).toEqual([
    {
      formId: form.id,
      formVersion: 1,
      answers: {
        yes_no: false,
        number: -2.5,
        single_choice: '4',
        date: '2027-03-01',
        text: COMMENT,
      },
    },
  ]);
  expect(report.photos).toMatchObject([
    { ownerId: form.id, ownerKey: 'photo', state: 'uploaded' },
  ]);
});
