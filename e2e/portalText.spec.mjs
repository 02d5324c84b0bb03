import { expect, test } from './support/fixtures.mjs';
import {
  seedProducts,
  seedSubmittedVisit,
} from './support/seedSubmittedVisit.mjs';
import { STORE } from './support/seedVisit.mjs';

const createMarkup = text => `<i data-injected>${text}</i> &amp;`;

test('portal: markup in names and answers shows as text', async ({
  supervisor,
  rep,
  openPortal,
}) => {
  const store = await supervisor.createRecord('stores', {
    ...STORE,
    groupId: null,
    name: createMarkup('Store'),
  });
  const products = await seedProducts(supervisor, [
    { name: createMarkup('Product') },
  ]);
  const form = await supervisor.createRecord('forms', {
    title: createMarkup('Form'),
    published: true,
    groupIds: [],
    storeIds: [],
    fields: [
      {
        id: 'note',
        type: 'text',
        label: createMarkup('Label'),
        required: false,
        options: [],
        minimum: null,
        maximum: null,
        showIf: null,
      },
    ],
  });
  const answers = { note: createMarkup('Answer') };
  const visit = await seedSubmittedVisit(
    { supervisor, rep, store },
    {
      snapshot: { products, forms: [form] },
      answers: {
        formResponses: [{ formId: form.id, formVersion: 1, answers }],
      },
    },
  );
  const page = await openPortal(supervisor, '/');

  for (const [path, texts] of Object.entries({
    '/visits': ['Store'],
    [`/visits/${visit.id}`]: ['Store', 'Product', 'Form', 'Label', 'Answer'],
    '/stores': ['Store'],
    '/products': ['Product'],
    '/forms': ['Form', 'Label', 'Answer'],
  })) {
    await page.goto(new URL(`/portal${path}`, page.url()).href);

    for (const text of texts) {
      await expect(page.getByRole('main')).toContainText(createMarkup(text));
    }
    await expect(page.locator('[data-injected]')).toHaveCount(0);
  }
});

test('portal: the browser refuses an inline script', async ({
  supervisor,
  openPortal,
  consoleGuard,
}) => {
  consoleGuard.allowMessage(/Content Security Policy/);
  const page = await openPortal(supervisor, '/');

  const hasRun = await page.evaluate(() => {
    const script = document.createElement('script');
    script.textContent = 'window.hasRun = true';
    document.head.append(script);
    return window.hasRun === true;
  });

  expect(hasRun).toBe(false);
});
