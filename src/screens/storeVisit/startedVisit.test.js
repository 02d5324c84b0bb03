import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { buildProduct, buildVisitDocument } from '../../../dev/testing/records';
import { pressButton, renderVisit } from '../../../dev/testing/renderRoute';

async function renderStartedVisit(snapshot) {
  const visitDocument = buildVisitDocument(snapshot);
  const phone = await renderVisit({
    visits: [{ status: 'in_progress', document: visitDocument }],
  });
  phone.services.clock.set(visitDocument.checkIn.at);
  return phone;
}

test('check-out points at the first missing task', async () => {
  const { services } = await renderStartedVisit({
    products: [buildProduct({ minStock: 6 })],
  });

  await pressButton('Check out');

  expect(screen.getByRole('button', { name: /Missing$/ })).toHaveTextContent(
    /Shelf Share & Availability/,
  );
  expect(services.haptics.triggered).toEqual(['warning']);
});

test('a short visit warns, then checks out flagged', async () => {
  const { services } = await renderStartedVisit();
  services.clock.advance(45_000);

  await pressButton('Check out');
  await screen.findByText('Check out after 45 s?');
  await pressButton('Check out anyway');

  await screen.findByText('Visit Summary');
  expect(screen.getByText('Short visit')).toBeOnTheScreen();
});

test('a visit cannot be skipped after check-out', async () => {
  const { services } = await renderStartedVisit();
  services.clock.advance(180_000);
  await pressButton('Check out');
  await screen.findByText('Visit Summary');

  await pressButton('Back');

  await waitFor(() =>
    expect(
      screen.queryByText('Visit Summary', { includeHiddenElements: true }),
    ).toBeNull(),
  );
  expect(screen.getByText('Review and submit')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Can’t visit' })).toBeNull();
});

test('the tasks do not render again until their screen has focus', async () => {
  await renderStartedVisit({ products: [buildProduct({ minStock: 6 })] });
  await pressButton(/^Stock, /);
  const input = await screen.findByLabelText('Cola 600 ml units');

  await userEvent.paste(input, '2');

  expect(
    screen.getByLabelText('Stock, 1 product left to count', {
      includeHiddenElements: true,
    }),
  ).toBeOnTheScreen();
  await pressButton('Back');
  expect(await screen.findByText('1 of 1 below minimum')).toBeOnTheScreen();
});
