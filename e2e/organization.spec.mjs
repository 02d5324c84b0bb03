import { expect, test } from './support/fixtures.mjs';
import { getField, openSetup } from './support/catalogSteps.mjs';
import { seedVisit } from './support/seedVisit.mjs';
import {
  checkIn,
  getButton,
  openTab,
  openTask,
} from './support/visitSteps.mjs';

async function chooseSetting(page, label, searchText) {
  await page.getByRole('button', { name: `${label}: ` }).click();
  await page.getByRole('searchbox').fill(searchText);
  await page.getByRole('radio', { name: searchText }).click();
}

test('saving asks before it replaces a colleague’s newer setting', async ({
  supervisor,
  openPhone,
}) => {
  const { organization } = await supervisor.request('GET', '/sync');
  const { page } = await openPhone(supervisor);
  await openSetup(page, 'Organization');
  await getField(page, 'POP').fill('70');
  await supervisor.request('PUT', '/organization', {
    ...organization,
    name: 'Solvera Drinks',
    scoreTargets: { ...organization.scoreTargets, popCompliancePct: 80 },
  });
  // The Setup tab beneath the form shows the pulled name.
  await expect(page.getByText('Solvera Drinks').first()).toBeAttached();

  await getButton(page, 'Save settings').click();
  await getButton(page, 'Save mine').click();

  await expect
    .poll(async () => (await supervisor.request('GET', '/sync')).organization)
    .toMatchObject({
      name: 'Solvera Drinks',
      scoreTargets: { popCompliancePct: 70 },
    });
});

test('organization settings reach a rep’s open app and next visit', async ({
  supervisor,
  rep,
  openPhone,
}) => {
  const { store, visit } = await seedVisit(
    { supervisor, rep },
    { products: [{ name: 'Cola', suggestedPrice: '20.00' }] },
  );
  const repPhone = await openPhone(rep);
  await openTab(repPhone.page, 'Settings');
  const { page } = await openPhone(supervisor);
  await openSetup(page, 'Organization');

  await getField(page, 'Name').fill('Solvera Drinks');
  await chooseSetting(page, 'Time zone', 'Reykjavik');
  await chooseSetting(page, 'Currency', 'British Pound');
  await getField(page, 'Share of shelf').fill('125');
  await getField(page, 'POP').fill('');
  await getButton(page, 'Save settings').click();
  await expect(page.getByText('Enter 100 or less.')).toBeVisible();
  await getField(page, 'Share of shelf').fill('27,5');
  await getButton(page, 'Save settings').click();

  await expect(repPhone.page.getByText('Solvera Drinks')).toBeVisible();
  await openTab(repPhone.page, 'Route');
  await checkIn(repPhone, store);
  await openTask(repPhone.page, 'Price check');
  await expect(repPhone.page.getByText('£20.00')).toBeVisible();
  await expect
    .poll(() => supervisor.request('GET', `/visits/${visit.id}`))
    .toMatchObject({
      document: {
        configSnapshot: {
          scoreTargets: {
            shareOfShelfPct: 27.5,
            availabilityPct: 95,
            popCompliancePct: null,
          },
        },
      },
    });
  const { organization } = await rep.request('GET', '/sync');
  expect(organization.timeZone).toBe('Atlantic/Reykjavik');
});
