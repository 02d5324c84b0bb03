import { expect } from '@playwright/test';
import { createStore, describeAudit } from './knownVisits.mjs';
import { getPageHeading } from './portal.mjs';
import { seedProducts, seedSubmittedVisit } from './seedSubmittedVisit.mjs';
import { getButton } from './visitSteps.mjs';

const getStoreName = number => `Store ${String(number).padStart(2, '0')}`;

/** Submits one visit to each of `count` stores, which sort by name in the order of their numbers. */
export async function seedNumberedVisits({ supervisor, rep }, count) {
  const products = await seedProducts(supervisor, [
    { name: 'Cola', suggestedPrice: '2.00' },
  ]);
  const visits = [];
  for (let number = 1; number <= count; number += 1) {
    const store = await createStore(supervisor, {
      code: `S${number}`,
      name: getStoreName(number),
    });
    visits.push(
      await seedSubmittedVisit(
        { supervisor, rep, store },
        describeAudit(products, { facings: [10], price: '2.00' }),
      ),
    );
  }
  return visits;
}

export async function expectOpenVisit(page, number) {
  await expect(getPageHeading(page, getStoreName(number))).toBeVisible();
  await expect(getButton(page, 'Reject')).toBeEnabled();
}

export async function startReview(openPortal, supervisor) {
  const page = await openPortal(
    supervisor,
    '/visits?status=unreviewed&sort=store',
  );
  await page.getByRole('link', { name: 'Start reviewing' }).click();
  await expectOpenVisit(page, 1);
  return page;
}
