import { screen, userEvent } from '@testing-library/react-native';
import { buildStore, buildUser, buildVisit } from './records';
import { renderApp } from './renderApp';

export async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

/**
 * Renders a rep's Route with `visits`, given as overrides, to one store. Returns the phone with
 * `store`, and the first of the visits as `visit`.
 */
export async function renderRoute({
  visits: visitOverrides = [{}],
  store = buildStore(),
  records,
} = {}) {
  const user = buildUser();
  const visits = visitOverrides.map(overrides =>
    buildVisit({ storeId: store.id, repId: user.id, ...overrides }),
  );
  const phone = await renderApp({
    user,
    records: { stores: [store], visits, ...records },
  });
  return { ...phone, store, visit: visits[0] };
}

/** Like `renderRoute`, and then opens the first card. */
export async function renderVisit(options) {
  const phone = await renderRoute(options);
  const [card] = await screen.findAllByRole('button', {
    name: new RegExp(phone.store.name),
  });
  await userEvent.press(card);
  return phone;
}
