import { expect, test } from './support/fixtures.mjs';
import { seedKnownVisits } from './support/knownVisits.mjs';
import {
  expectAccessible,
  getPageHeading,
  getTableRows,
} from './support/portal.mjs';
import { exportCsv } from './support/reportSteps.mjs';
import {
  expectOpenVisit,
  seedNumberedVisits,
  startReview,
} from './support/reviewSteps.mjs';
import { getPastDate } from './support/seedSubmittedVisit.mjs';
import { getButton } from './support/visitSteps.mjs';

const getHistory = page => page.getByRole('region', { name: 'History' });

test('portal: Visits lists flagged visits first, and filters by state', async ({
  organization,
  supervisor,
  rep,
  openPortal,
}) => {
  const { store } = await seedKnownVisits({ organization, supervisor, rep });
  await supervisor.createRecord('visits', {
    storeId: store.id,
    repId: rep.id,
    date: getPastDate(2),
  });
  const page = await openPortal(supervisor, '/visits');
  const rows = getTableRows(page, 'Visits');

  await expect(rows).toHaveText([
    /Café Harbor.*Outside store area/,
    /Northgate/,
  ]);
  await expectAccessible(page);
  await getButton(page, 'Flagged').click();
  await expect(rows).toHaveText([/Café Harbor/]);
  const { rows: exportedRows } = await exportCsv(page);
  expect(exportedRows.filter(row => row.Store !== 'Café Harbor')).toEqual([]);
  await getButton(page, 'Missed').click();
  await expect(rows).toHaveText([/Northgate.*Missed/]);
  await getButton(page, 'Skipped').click();
  await expect(page.getByText('No skipped visits')).toBeVisible();
});

test('portal: a visit shows its scores, answers and history, and its review', async ({
  organization,
  supervisor,
  rep,
  openPortal,
}) => {
  await seedKnownVisits({ organization, supervisor, rep });
  const page = await openPortal(supervisor, '/visits?flagged=true');
  await page.getByRole('link', { name: 'Café Harbor' }).click();

  await expect(page.getByRole('list', { name: 'Scores' })).toContainText(
    'Availability50%Below 95%',
  );
  await expect(page.getByRole('region', { name: /^Shelf/ })).toContainText(
    /Lime.*Not available/,
  );
  await expect(page.getByRole('region', { name: /^Price/ })).toContainText(
    /Cola.*Out of range.*\$2\.50/,
  );
  await expect(page.getByText('400 m from the store')).toBeVisible();
  await expect(page.getByRole('region', { name: 'Problems' })).toContainText(
    'Lime',
  );
  await expect(getHistory(page)).toContainText('Submitted');
  await expectAccessible(page);

  await getButton(page, 'Mark reviewed').click();
  await expect(getTableRows(page, 'Visits')).toHaveText([
    /Café Harbor.*Reviewed/,
  ]);
  await expect(
    page.getByRole('link', { name: 'Visits', exact: true }),
  ).toBeVisible();
});

test('portal: a keyboard review crosses pages and skips no visit', async ({
  supervisor,
  rep,
  openPortal,
}) => {
  const visitCount = 53;
  await seedNumberedVisits({ supervisor, rep }, visitCount);
  const page = await openPortal(supervisor, '/visits?sort=store');
  await getButton(page, 'Next page').click();
  await expect(getTableRows(page, 'Visits')).toHaveText([
    /Store 51/,
    /Store 52/,
    /Store 53/,
  ]);
  await getButton(page, 'To review').click();
  await page.getByRole('link', { name: 'Store 01' }).click();

  for (let number = 1; number <= visitCount; number += 1) {
    await expectOpenVisit(page, number);
    await expect(
      page.getByText(`${number} of ${visitCount}`, { exact: true }),
    ).toBeVisible();
    await page.keyboard.press('r');
  }

  await expect(page.getByText('No visits to review')).toBeVisible();
});

test('portal: Previous returns to a reviewed visit, whose review can be undone', async ({
  supervisor,
  rep,
  openPortal,
}) => {
  await seedNumberedVisits({ supervisor, rep }, 2);
  const page = await startReview(openPortal, supervisor);
  await page.keyboard.press('r');
  await expectOpenVisit(page, 2);

  await page.keyboard.press('k');
  await expect(getHistory(page)).toContainText('Reviewed');
  await page.keyboard.press('u');

  await expect(getButton(page, 'Mark reviewed')).toBeVisible();
  await expect(getHistory(page)).not.toContainText('Reviewed');
});

test('portal: the next visit is loaded before it is opened', async ({
  supervisor,
  rep,
  openPortal,
}) => {
  const [first, second] = await seedNumberedVisits({ supervisor, rep }, 2);
  const page = await openPortal(supervisor);
  const prefetch = page.waitForResponse(`/visits/${second.id}`);
  await page.goto(`/portal/visits/${first.id}?sort=store`);
  await (await prefetch).finished();

  await page.context().setOffline(true);
  await page.keyboard.press('ArrowRight');

  await expectOpenVisit(page, 2);
});

test('portal: a rejection by keyboard needs a note, reaches the rep and moves on', async ({
  supervisor,
  rep,
  openPortal,
}) => {
  const [visit] = await seedNumberedVisits({ supervisor, rep }, 3);
  const page = await startReview(openPortal, supervisor);
  const note = 'Retake the <b>shelf</b> photo; just the fixture.';

  await page.keyboard.press('x');
  await expect(page.getByLabel('Note for the rep')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toHaveText(
    'Tell the rep what to correct.',
  );
  await expectAccessible(page);
  await page.keyboard.type(note);
  await page.keyboard.press('Enter');

  await expectOpenVisit(page, 2);
  expect((await rep.pull()).visits).toContainEqual(
    expect.objectContaining({
      id: visit.id,
      status: 'in_progress',
      rejectionNote: note,
    }),
  );
  await page.keyboard.press('k');
  await expect(page.getByText('Sent back to Test Rep')).toBeVisible();
  await expect(getHistory(page)).toContainText(note);
});

test('portal: a rejection’s note survives Escape and a failed request', async ({
  supervisor,
  rep,
  openPortal,
}) => {
  await seedNumberedVisits({ supervisor, rep }, 1);
  const page = await startReview(openPortal, supervisor);
  await getButton(page, 'Reject').click();
  await page.getByLabel('Note for the rep').fill('Count again.');

  await page.keyboard.press('Escape');
  await getButton(page, 'Keep editing').click();
  await page.context().setOffline(true);
  await getButton(page, 'Reject and send back').click();

  await expect(page.getByRole('alert')).toContainText('Can’t reach Aislemark');
  await expect(page.getByLabel('Note for the rep')).toHaveValue('Count again.');
});

test('portal: a review that fails stays on its visit and says so', async ({
  supervisor,
  rep,
  openPortal,
}) => {
  await seedNumberedVisits({ supervisor, rep }, 2);
  const page = await startReview(openPortal, supervisor);
  await page.context().setOffline(true);

  await page.keyboard.press('r');

  await expect(page.getByText('Couldn’t save the review')).toBeVisible();
  await expectOpenVisit(page, 1);
});

test('portal: an address with a malformed visit id is not found', async ({
  supervisor,
  openPortal,
}) => {
  const page = await openPortal(supervisor, '/visits/42');

  await expect(getPageHeading(page, 'Page not found')).toBeVisible();
});
