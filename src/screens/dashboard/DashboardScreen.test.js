import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { buildOrganization } from '../../../dev/testing/records';
import {
  DASHBOARD_ROUTE,
  renderDashboard,
} from '../../../dev/testing/renderDashboard';
import { pressButton } from '../../../dev/testing/renderRoute';
import { buildReportVisit } from '../../../dev/testing/reports';

const EXPORT_ROUTE = /^GET \/reports\/export\.csv$/;

async function choosePeriod(name) {
  await pressButton(/^Date range/);
  await userEvent.press(screen.getByRole('radio', { name }));
}

test('a preset ends on the date in the organization’s time zone', async () => {
  const organization = buildOrganization({ timeZone: 'Pacific/Kiritimati' });

  const { api } = await renderDashboard({
    organization,
    time: '2027-01-12T11:00:00Z',
  });

  expect(api.listRequests(DASHBOARD_ROUTE)[0].params).toMatchObject({
    from: '2026-12-15',
    to: '2027-01-13',
  });
});

test('the figures of the previous filter are hidden while the next ones load', async () => {
  const { api } = await renderDashboard();
  const releaseRequest = api.delay(DASHBOARD_ROUTE);

  await choosePeriod(/^Last 7 days/);

  expect(screen.queryByText('80%')).toBeNull();
  releaseRequest();
  expect(await screen.findByText('Overall trend')).toBeOnTheScreen();
});

test('a failed live update keeps the figures and says that they are old', async () => {
  const { api } = await renderDashboard();
  api.fail(DASHBOARD_ROUTE, 1);

  await act(() => api.announceChange());

  expect(await screen.findByText('Couldn’t update.')).toBeOnTheScreen();
  expect(screen.getByText('Overall trend')).toBeOnTheScreen();
});

test('the export is downloaded with the session and then shared', async () => {
  const { api, services, user } = await renderDashboard();
  api.addRoute(EXPORT_ROUTE, () => ({ data: 'Date\r\n' }));

  await pressButton('Export CSV');

  await waitFor(() => expect(services.share.sharedFiles).toHaveLength(1));
  expect(api.listRequests(EXPORT_ROUTE)[0].user.id).toBe(user.id);
});

test('a failed export is reported and shares nothing', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const { api, services } = await renderDashboard();
  api.fail(EXPORT_ROUTE, 1);

  await pressButton('Export CSV');

  expect(await screen.findByText('The export didn’t finish')).toBeOnTheScreen();
  expect(services.share.sharedFiles).toEqual([]);
  warn.mockRestore();
});

test('the visit list loads its next page, and shows a visit that is on both pages once', async () => {
  const { api } = await renderDashboard();
  const [first, second] = ['First', 'Second'].map(storeName =>
    buildReportVisit({ storeName }),
  );
  api.addRoute(/^GET \/reports\/visits$/, ({ params }) => ({
    data:
      params.offset === 0
        ? { items: [first], totalCount: 2, nextOffset: 1 }
        : { items: [first, second], totalCount: 3, nextOffset: null },
  }));

  await pressButton(/All visits/);

  expect(await screen.findByText('Second')).toBeOnTheScreen();
  expect(screen.getAllByText('First')).toHaveLength(1);
});
