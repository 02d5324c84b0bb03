import { enterNumber, SHELF_TITLE } from './support/countSteps.mjs';
import { expect, test } from './support/fixtures.mjs';
import { createStore } from './support/knownVisits.mjs';
import {
  exportCsv,
  openStoreReport,
  openVisitReport,
  showAnswers,
} from './support/reportSteps.mjs';
import {
  seedProducts,
  seedSubmittedVisit,
} from './support/seedSubmittedVisit.mjs';
import { seedVisit } from './support/seedVisit.mjs';
import {
  deliverVisit,
  finishShelfTask,
  finishTask,
} from './support/taskSteps.mjs';
import {
  checkIn,
  getButton,
  openTask,
  openVisit,
  submitVisit,
} from './support/visitSteps.mjs';

const NOTE = 'Count the Cola facings again.';
const PRODUCT_COUNT = 350;
const MAXIMUM_RENDERED_ROW_COUNT = 60;

test('acceptance 10: a rejected visit returns to its rep with the note', async ({
  supervisor,
  rep,
  openPhone,
}) => {
  const { store, visit } = await seedVisit(
    { supervisor, rep },
    { products: [{ name: 'Cola' }] },
  );
  const repPhone = await openPhone(rep);
  const repPage = repPhone.page;
  await checkIn(repPhone, store);
  await finishShelfTask(repPage, 'Cola');
  await deliverVisit(repPhone, supervisor, visit);
  await getButton(repPage, 'Back to route').click();

  const { page } = await openPhone(supervisor);
  await openStoreReport(page, store);
  await openVisitReport(page, rep.displayName);
  await getButton(page, 'Reject visit').click();
  await page.getByRole('textbox', { name: 'Note for the rep' }).fill(NOTE);
  await getButton(page, 'Reject and send back').click();
  await expect(page.getByText('Sent back to Test Rep')).toBeVisible();
  await expect(getButton(page, 'Reject visit')).toBeHidden();

  await expect(repPage.getByText('Rejected', { exact: true })).toBeVisible();
  await openVisit(repPage, store);
  await expect(repPage.getByText(NOTE).last()).toBeVisible();
  expect(await supervisor.request('GET', `/visits/${visit.id}`)).toMatchObject({
    status: 'in_progress',
    rejectionNote: NOTE,
  });

  await openTask(repPage, SHELF_TITLE);
  await enterNumber(repPage, 'Cola facings', '5');
  await finishTask(repPage);
  await getButton(repPage, 'Check out').click();
  await submitVisit(repPage);
  await expect(page.getByText('50% share · 100% available')).toBeVisible();
  await expect(page.getByText('Sent back to Test Rep')).toBeHidden();
  await expect(page.getByText(NOTE)).toBeVisible();
});

test('a visit is marked as reviewed, and the review is undone', async ({
  supervisor,
  rep,
  openPhone,
}) => {
  const store = await createStore(supervisor);
  await seedSubmittedVisit({ supervisor, rep, store }, {});
  const { page } = await openPhone(supervisor);
  await openStoreReport(page, store);
  await openVisitReport(page, rep.displayName);

  await getButton(page, 'Mark reviewed').click();
  await expect(page.getByText(/^Reviewed by /)).toBeVisible();
  await getButton(page, 'Undo review').click();

  await expect(getButton(page, 'Mark reviewed')).toBeVisible();
});

test('a form answer keeps its label in the report and the export', async ({
  supervisor,
  rep,
  openPhone,
}) => {
  const { store } = await seedVisit({ supervisor, rep });
  const field = {
    id: 'temperature',
    type: 'number',
    label: 'Temperature',
    required: false,
    options: [],
    minimum: null,
    maximum: null,
    showIf: null,
  };
  const content = { title: 'Cooler check', fields: [field] };
  const audience = { published: true, groupIds: [], storeIds: [] };
  const { id, formVersion, version } = await supervisor.createRecord('forms', {
    ...content,
    ...audience,
  });
  await seedSubmittedVisit(
    { supervisor, rep, store },
    {
      snapshot: { forms: [{ id, formVersion, ...content }] },
      answers: {
        formResponses: [
          { formId: id, formVersion, answers: { [field.id]: 4.5 } },
        ],
      },
    },
  );
  const fields = [{ ...field, label: 'Humidity' }];
  await supervisor.push([
    {
      table: 'forms',
      recordId: id,
      baseVersion: version,
      data: { ...content, ...audience, fields },
    },
  ]);
  const { page } = await openPhone(supervisor);
  await openStoreReport(page, store);

  const { rows } = await exportCsv(page);
  await openVisitReport(page, rep.displayName);
  await showAnswers(page, 'Cooler check');

  await expect(page.getByText('Temperature4.5')).toBeVisible();
  expect(rows.at(-1)).toMatchObject({
    Form: 'Cooler check',
    Item: 'Temperature',
    Answer: '4.5',
  });
});

test('a visit with 350 products renders a window of rows, and filters to its problems', async ({
  supervisor,
  rep,
  openPhone,
}) => {
  const { store } = await seedVisit({ supervisor, rep });
  const products = await seedProducts(
    supervisor,
    Array.from({ length: PRODUCT_COUNT }, (_, index) => ({
      name: `Product ${index + 1}`,
      minStock: 5,
    })),
  );
  const stockEntries = products.map(product => ({
    productId: product.id,
    units: product === products.at(-1) ? 4 : 5,
  }));
  await seedSubmittedVisit(
    { supervisor, rep, store },
    { snapshot: { products }, answers: { stockEntries } },
  );
  const { page } = await openPhone(supervisor);
  await openStoreReport(page, store);
  await openVisitReport(page, rep.displayName);
  const productNames = page.getByText(/^Product \d+$/);

  await showAnswers(page, 'Stock');
  await expect(productNames.first()).toBeVisible();
  expect(await productNames.count()).toBeLessThan(MAXIMUM_RENDERED_ROW_COUNT);

  await getButton(page, 'Show problems only').click();
  await expect(productNames).toHaveText(['Product 350']);
});
