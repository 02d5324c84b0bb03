import { screen, userEvent } from '@testing-library/react-native';
import {
  buildImportRecord,
  buildSalesPreview,
} from '../../../dev/testing/imports';
import { buildUser } from '../../../dev/testing/records';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressButton } from '../../../dev/testing/renderRoute';

const UPLOAD = /^POST \/imports$/;
const RUN = /^POST \/imports\/.+\/run$/;
const RUNNING = { status: 'running', progressPct: 40, result: null };

/** Opens the sales import. The API reports `server.record`, and a run makes it a running one. */
async function renderImport(file = new File(['rows'], 'week-02.csv')) {
  const phone = await renderApp({ user: buildUser({ role: 'supervisor' }) });
  const { api, services } = phone;
  const server = { record: null };
  api.addRoute(UPLOAD, () => ({ data: buildSalesPreview() }));
  api.addRoute(RUN, () => {
    server.record = buildImportRecord(RUNNING);
    return { data: server.record };
  });
  api.addRoute(/^GET \/imports$/, () => ({
    data: server.record ? [server.record] : [],
  }));
  api.addRoute(/^GET \/imports\/.+$/, () => ({
    data:
      server.record ?? buildImportRecord({ status: 'uploaded', result: null }),
  }));
  services.documentPicker.queueFile(file);

  await userEvent.press(screen.getByRole('tab', { name: /^Setup/ }));
  await pressButton(/Imports/);
  await pressButton('Import a file');
  await pressButton(/Turn sales/);
  return { api, server };
}

test('refuses a file past the size limit without uploading it', async () => {
  const { api } = await renderImport({
    name: 'year.csv',
    size: 100 * 1024 * 1024 + 1,
  });
  await pressButton('Choose a file');

  expect(await screen.findByText(/larger than 100 MB/)).toBeOnTheScreen();
  expect(api.listRequests(UPLOAD)).toEqual([]);
});

test('retries a failed upload with the same file', async () => {
  const { api } = await renderImport();
  api.fail(UPLOAD, 1);
  await pressButton('Choose a file');
  await pressButton('Retry');

  expect(await screen.findByText('Import 1 row')).toBeOnTheScreen();
});

test('a cancelled upload returns to the first step', async () => {
  const { api } = await renderImport();
  const releaseUpload = api.delay(UPLOAD);
  await pressButton('Choose a file');
  await pressButton('Cancel');
  releaseUpload();

  await pressButton('Back');
  expect(await screen.findByText('No imports yet')).toBeOnTheScreen();
});

test('does not show rows that fail the schema of their kind', async () => {
  const { api } = await renderImport();
  const visitRow = { repEmail: 'a@b.c', storeCode: '1', date: '2027-01-12' };
  api.addRoute(UPLOAD, () => ({
    data: buildSalesPreview({ parsedRows: [visitRow] }),
  }));
  await pressButton('Choose a file');

  expect(await screen.findByText('The upload didn’t finish')).toBeOnTheScreen();
});

test('follows a running import to its result after leaving it', async () => {
  const { server } = await renderImport();
  await pressButton('Choose a file');
  await pressButton('Import 1 row');
  await screen.findByText('40%');
  await pressButton('Back');
  await pressButton(/week-02\.csv/);
  await screen.findByText('Importing…');

  server.record = buildImportRecord();
  expect(await screen.findByText('1 row imported')).toBeOnTheScreen();
});

test('retries a start that never reached the server', async () => {
  const { api } = await renderImport();
  api.fail(RUN, 1);
  await pressButton('Choose a file');
  await pressButton('Import 1 row');
  await screen.findByText('Nothing was imported');
  await pressButton('Retry');

  expect(await screen.findByText('Importing…')).toBeOnTheScreen();
  const [firstRun, secondRun] = api.listRequests(RUN);
  expect(secondRun.body).toEqual(firstRun.body);
});
