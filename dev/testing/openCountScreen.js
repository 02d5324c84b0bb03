import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import {
  buildStore,
  buildUser,
  buildVisit,
  buildVisitDocument,
} from './records';
import { renderApp } from './renderApp';

export const pressButton = name =>
  userEvent.press(screen.getByRole('button', { name }));

/** Focuses the input named `label` and types `text` over its value, one character at a time, without leaving it. */
export async function typeDigits(label, text) {
  const input = screen.getByLabelText(label);
  await fireEvent(input, 'focus');
  for (let length = 1; length <= text.length; length += 1) {
    await fireEvent.changeText(input, text.slice(0, length));
  }
}

export const leaveInput = label =>
  fireEvent(screen.getByLabelText(label), 'blur');

/**
 * Opens the task called `title` of a started visit that lists `products` and holds `answers`.
 * `previousAnswers` adds an earlier submitted visit to the same store.
 */
export async function openCountScreen(
  title,
  { products, answers, previousAnswers },
) {
  const user = buildUser();
  const store = buildStore();
  const createVisit = (fields, visitAnswers) =>
    buildVisit({
      storeId: store.id,
      repId: user.id,
      document: buildVisitDocument({ products }, visitAnswers),
      ...fields,
    });
  const visits = [createVisit({ status: 'in_progress' }, answers)];
  if (previousAnswers) {
    visits.push(
      createVisit({ status: 'synced', date: '2027-01-05' }, previousAnswers),
    );
  }
  const phone = await renderApp({ user, records: { stores: [store], visits } });
  await userEvent.press(
    await screen.findByRole('button', { name: /^Continue visit/ }),
  );
  await pressButton(new RegExp(`^${title}, `));
  await screen.findByRole('button', { name: 'Search' });
  return { ...phone, visitId: visits[0].id };
}
