import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import uuid from 'react-native-uuid';
import {
  buildMission,
  buildStore,
  buildVisitDocument,
} from '../../../dev/testing/records';
import { renderDashboard } from '../../../dev/testing/renderDashboard';
import { pressButton } from '../../../dev/testing/renderRoute';
import { buildDashboard, buildReportVisit } from '../../../dev/testing/reports';

const VISIT_ROUTE = /^GET \/visits\//;
const REJECT_ROUTE = /^POST \/visits\/.+\/reject$/;
const NOTE = 'Retake the shelf photo.';

async function renderVisitReport(overrides) {
  const visit = buildReportVisit(overrides);
  const dashboard = buildDashboard({ flaggedVisits: [visit] });
  const { api } = await renderDashboard({ dashboard });
  api.addRoute(VISIT_ROUTE, () => ({ data: visit }));
  await pressButton(/Northgate Market/);
  await screen.findByText('History');
  return { api, visit };
}

/** Renders the report of a visit with the `checkIn` overrides, to a store without a position. */
async function renderUnlocatedStoreVisit(checkIn) {
  const store = buildStore({ lat: null, lng: null });
  const { document: visitDocument } = buildReportVisit();
  const { api } = await renderVisitReport({
    storeId: store.id,
    document: {
      ...visitDocument,
      checkIn: { ...visitDocument.checkIn, distanceM: null, ...checkIn },
    },
  });
  api.saveRecord('stores', store);
  await act(() => api.announceChange());
  return { api, store };
}

async function enterNote(note) {
  await pressButton('Reject visit');
  await fireEvent.changeText(screen.getByLabelText('Note for the rep'), note);
}

test('a rejection needs a note that is not blank', async () => {
  const { api } = await renderVisitReport();
  await enterNote('  ');

  await pressButton('Reject and send back');

  expect(await screen.findByText(/what to correct/)).toBeOnTheScreen();
  expect(api.listRequests(REJECT_ROUTE)).toEqual([]);
});

test('a failed rejection shows its cause and keeps the note', async () => {
  const { api } = await renderVisitReport();
  api.fail(REJECT_ROUTE, 1);
  await enterNote(NOTE);

  await pressButton('Reject and send back');

  expect(await screen.findByText(/went wrong on the server/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Note for the rep')).toHaveDisplayValue(NOTE);
});

test('a rejection names the reviewed revision, not one that arrived since', async () => {
  const { api, visit } = await renderVisitReport();
  await enterNote(NOTE);
  api.addRoute(VISIT_ROUTE, () => ({
    data: { ...visit, submissionRevision: 1, flags: ['short_visit'] },
  }));
  await act(() => api.announceChange());
  await screen.findByText('Short visit', { includeHiddenElements: true });
  api.refuse(REJECT_ROUTE, { status: 409, message: 'Submitted again.' });

  await pressButton('Reject and send back');

  expect(await screen.findByText('Submitted again.')).toBeOnTheScreen();
  expect(api.listRequests(REJECT_ROUTE)[0].body.submissionRevision).toBe(0);
});

test('a failed review shows its cause', async () => {
  const { api } = await renderVisitReport();
  api.fail(/^POST \/visits\/.+\/review$/, 1);

  await pressButton('Mark reviewed');

  expect(await screen.findByText('Couldn’t save the review')).toBeOnTheScreen();
});

test('a store without a position can take that of a check-in', async () => {
  const { api, store } = await renderUnlocatedStoreVisit({
    lat: 20.5,
    lng: -100.3,
  });

  await pressButton(/Use as the store’s position/);
  await pressButton('Set position');

  await waitFor(() =>
    expect(api.listRequests(/sync\/push/)[0].body.items).toMatchObject([
      { recordId: store.id, data: { lat: 20.5, lng: -100.3 } },
    ]),
  );
  expect(screen.queryByText('Use as the store’s position')).toBeNull();
});

test('a skipped visit shows its reason and cannot be rejected', async () => {
  await renderVisitReport({
    status: 'skipped',
    skipReason: 'closed',
    scores: null,
    document: null,
    checkOutAt: null,
  });

  expect(screen.getByText('Skipped: Store closed')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Reject visit' })).toBeNull();
});

test('the history opens the answers of a second phone', async () => {
  const entry = {
    id: uuid.v4(),
    status: 'submitted',
    submissionRevision: 0,
    userName: 'Test Rep',
    note: null,
    createdAt: '2027-01-12T10:00:00Z',
    unscoredDocument: buildVisitDocument({ missions: [buildMission()] }),
    unscoredPhotos: [],
  };
  await renderVisitReport({ history: [entry] });

  await pressButton(/Second submission/);
  await pressButton(/^Show Missions/);

  expect(screen.getByText('Restock Cola 600 ml')).toBeOnTheScreen();
});
