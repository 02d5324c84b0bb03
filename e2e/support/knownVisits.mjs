import {
  getPastDate,
  seedProducts,
  seedSubmittedVisit,
} from './seedSubmittedVisit.mjs';
import { seedVisit, STORE } from './seedVisit.mjs';

export function createStore(supervisor, overrides) {
  return supervisor.createRecord('stores', {
    ...STORE,
    groupId: null,
    ...overrides,
  });
}

/** Returns the lists and answers of a visit with a shelf of 40 facings and a price for Cola. */
export function describeAudit(products, { facings, price }) {
  return {
    snapshot: { products },
    answers: {
      shelfEntries: products.map(({ id }, index) => ({
        productId: id,
        facings: facings[index],
        available: facings[index] > 0,
      })),
      shelfTotals: [{ category: 'Soft drinks', totalFacings: 40 }],
      priceEntries: [{ productId: products[0].id, price }],
    },
  };
}

/**
 * Seeds these visits, and one to Northgate that stays planned:
 *
 *   store, rep         days ago   share   availability   price   overall   targets met
 *   Northgate, Test    0          25      100            100     75        2 of 2
 *   Café Harbor, Ana   10         10      50             0       20        0 of 2, flagged
 *   Northgate, Test    40         20      50             100     56.7      1 of 2
 */
export async function seedKnownVisits({ organization, supervisor, rep }) {
  const { store } = await seedVisit({ supervisor, rep });
  const harbor = await createStore(supervisor, {
    code: 'S2',
    name: 'Café Harbor',
  });
  const otherRep = await organization.inviteUser({ displayName: 'Ana Ruiz' });
  const products = await seedProducts(supervisor, [
    { name: 'Cola', suggestedPrice: '2.00' },
    { name: 'Lime' },
  ]);
  await seedSubmittedVisit(
    { supervisor, rep, store },
    describeAudit(products, { facings: [6, 4], price: '2.00' }),
  );
  await seedSubmittedVisit(
    { supervisor, rep: otherRep, store: harbor },
    {
      date: getPastDate(10),
      distanceM: 400,
      ...describeAudit(products, { facings: [4, 0], price: '2.50' }),
    },
  );
  await seedSubmittedVisit(
    { supervisor, rep, store },
    {
      date: getPastDate(40),
      ...describeAudit(products, { facings: [8, 0], price: '2.10' }),
    },
  );
  return { store, harbor, products };
}
