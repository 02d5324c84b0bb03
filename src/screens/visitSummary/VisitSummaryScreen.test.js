import { act, screen } from '@testing-library/react-native';
import {
  buildPhoto,
  buildPlanogramItem,
  buildProduct,
  buildVisitDocument,
} from '../../../dev/testing/records';
import { pressButton, renderVisit } from '../../../dev/testing/renderRoute';
import { calculateVisitScores } from '../../domain/scoring';

const checkOutAt = '2027-01-12T09:26:00.000Z';

async function renderSummary() {
  const visitDocument = buildVisitDocument({}, { checkOutAt });
  const phone = await renderVisit({
    visits: [{ status: 'completed', document: visitDocument }],
  });
  await pressButton('Review and submit');
  await screen.findByRole('button', { name: 'Submit visit', disabled: false });
  return phone;
}

function buildScoredVisit(date, answers) {
  const planogramItems = answers.map(() => buildPlanogramItem());
  const visitDocument = buildVisitDocument(
    { planogramItems },
    {
      checkOutAt,
      photos: [buildPhoto({ ownerType: 'planogram' })],
      planogramAnswers: answers.map((compliant, index) => ({
        itemId: planogramItems[index].id,
        compliant,
      })),
    },
  );
  const scores = calculateVisitScores(visitDocument);
  return { date, status: 'synced', document: visitDocument, scores };
}

test('a finished visit shows its change from the previous one', async () => {
  await renderVisit({
    visits: [
      buildScoredVisit('2027-01-12', [true, true]),
      buildScoredVisit('2027-01-05', [true, false]),
    ],
  });

  expect(await screen.findByText('1 of 1 target met')).toBeOnTheScreen();
  expect(screen.getByLabelText('+50 points on last visit')).toBeOnTheScreen();
});

test('a visit that was skipped after check-in shows its answers so far', async () => {
  const products = ['Cola', 'Lime'].map(name =>
    buildProduct({ name, minStock: 6 }),
  );
  const stockEntries = [{ productId: products[0].id, units: 17 }];
  await renderVisit({
    visits: [
      {
        status: 'skipped',
        skipReason: 'entry_refused',
        document: buildVisitDocument({ products }, { stockEntries }),
      },
    ],
  });

  await pressButton(/^Show Stock:/);

  expect(screen.getByText('Skipped: Entry refused')).toBeOnTheScreen();
  expect(screen.getByText(/^17/)).toBeOnTheScreen();
});

test('a submission goes from uploading to synced', async () => {
  const { api } = await renderSummary();
  const releaseSubmission = api.delay(/submit/);

  await pressButton('Submit visit');
  await screen.findByText(/Uploading/);
  expect(screen.getByText('1 pending upload')).toBeOnTheScreen();
  await act(releaseSubmission);

  expect(await screen.findByText('Synced.')).toBeOnTheScreen();
});

test('a refused submission shows the reason and reopens the answers', async () => {
  const { api } = await renderSummary();
  api.refuse(/submit/, { message: 'A price is too high.' });

  await pressButton('Submit visit');
  await pressButton('Edit answers');

  await screen.findByRole('button', { name: 'Review and submit' });
  expect(screen.getByText('A price is too high.')).toBeOnTheScreen();
});
