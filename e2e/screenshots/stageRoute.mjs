import { createApiClient } from '../support/apiClient.mjs';
import { signInByLink } from '../support/phone.mjs';
import { getToday } from '../support/seedVisit.mjs';

export const DEMO_REP_EMAIL = 'rep@demo.example.com';
export const SYNC_URL_PATTERN = /\/sync(\?|$)/;
const MINUTES_IN_STORE = 23;

/** Returns the changes, by visit id, that put the demo rep in the middle of a working day. */
function createVisitChanges({ stores, visits }) {
  const listVisits = storeName =>
    visits
      .filter(
        ({ storeId, date }) =>
          date <= getToday() &&
          storeId === stores.find(store => store.name === storeName).id,
      )
      .sort((a, b) => b.date.localeCompare(a.date));
  const findSyncedVisit = storeName =>
    listVisits(storeName).findLast(visit => visit.status === 'synced');
  const getTodayId = storeName => listVisits(storeName)[0].id;

  const startedDocument = findSyncedVisit('Northgate Market').document;
  const doneVisit = findSyncedVisit('Valley Grocer');
  const checkInTime = new Date(Date.now() - MINUTES_IN_STORE * 60_000);
  return {
    [getTodayId('Northgate Market')]: {
      status: 'in_progress',
      document: {
        ...startedDocument,
        checkIn: { ...startedDocument.checkIn, at: checkInTime.toISOString() },
        checkOutAt: null,
        photos: startedDocument.photos.filter(
          photo => photo.ownerType !== 'planogram',
        ),
      },
    },
    [getTodayId('Valley Grocer')]: {
      status: 'synced',
      document: doneVisit.document,
      scores: doneVisit.scores,
    },
    [findSyncedVisit('Corner Pantry').id]: {
      status: 'in_progress',
      rejectionNote: 'The shelf photo is blurred. Please take it again.',
    },
    [findSyncedVisit('Eastside Mart').id]: {
      status: 'planned',
      document: null,
      scores: null,
      flags: [],
    },
  };
}

/** Stores the server's copy of each of `photos` on the phone, as if its camera had taken them. */
async function copyPhotosToPhone(stack, rep, { page }, photos) {
  for (const { id } of photos) {
    const { url } = await rep.request('GET', `/photos/${id}`);
    const response = await page.request.get(`${stack.apiUrl}${url}`);
    await page.evaluate(
      ({ path, bytes }) =>
        window.device.services.files.writeBlob(
          path,
          new Blob([bytes], { type: 'image/jpeg' }),
        ),
      {
        path: `users/${rep.id}/photos/${id}.jpg`,
        bytes: new Uint8Array(await response.body()),
      },
    );
  }
}

/**
 * Signs the demo rep in on a signed-out `phone`, whose pulls then show a started, a done, a
 * rejected and a missed visit. The server's data stays as it is.
 */
export async function stageRoute(stack, phone) {
  const rep = await createApiClient(stack, DEMO_REP_EMAIL);
  const changes = createVisitChanges(await rep.pull());
  const [startedVisit] = Object.values(changes);
  await copyPhotosToPhone(stack, rep, phone, startedVisit.document.photos);
  await phone.page.route(SYNC_URL_PATTERN, async route => {
    const response = await route.fetch();
    const json = await response.json();
    json.records.visits?.forEach(visit =>
      Object.assign(visit, changes[visit.id]),
    );
    await route.fulfill({ response, json });
  });
  await signInByLink(stack, phone, DEMO_REP_EMAIL);
}
