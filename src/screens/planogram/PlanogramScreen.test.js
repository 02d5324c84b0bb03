import { act, screen } from '@testing-library/react-native';
import { openTaskScreen } from '../../../dev/testing/openTaskScreen';
import { buildPlanogramItem } from '../../../dev/testing/records';
import { pressButton } from '../../../dev/testing/renderRoute';

const item = buildPlanogramItem();
const snapshot = { planogramItems: [item] };

test('the last visit’s answer is a hint and is not prefilled', async () => {
  await openTaskScreen('Planogram', {
    snapshot,
    previousAnswers: {
      planogramAnswers: [{ itemId: item.id, compliant: false }],
    },
  });

  expect(await screen.findByText('Last visit: No')).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
});

test('the camera and the task both close when another phone submits the visit', async () => {
  const { api, visit } = await openTaskScreen('Planogram', { snapshot });
  await pressButton('Take photo, Planogram');
  await screen.findByRole('button', { name: 'Shutter' });

  await act(async () => {
    api.saveRecord('visits', { ...visit, status: 'synced' });
    api.announceChange();
  });

  expect(await screen.findByText('This visit is submitted')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Shutter' })).toBeNull();
});
