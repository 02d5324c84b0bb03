import {
  isMissionSelected,
  removeMissions,
  resolveSelection,
  selectAllMissions,
  selectMissions,
  toggleMission,
} from './missionSelection';

const filter = { status: 'suggested', storeId: null };
const first = { id: 'first', storeId: 'north' };
const second = { id: 'second', storeId: 'south' };

test('a list of one page is selected by id', () => {
  const selection = selectAllMissions({ items: [first], totalCount: 1 });

  expect(resolveSelection(selection, filter, 1)).toEqual({
    body: { ids: ['first'] },
    count: 1,
    storeId: 'north',
  });
});

test('a longer list is selected by its filter, without the cleared missions', () => {
  const selection = toggleMission(
    selectAllMissions({ items: [first, second], totalCount: 20_000 }),
    first,
  );

  expect(isMissionSelected(selection, 'first')).toBe(false);
  expect(isMissionSelected(selection, 'unloaded')).toBe(true);
  expect(resolveSelection(selection, filter, 20_000)).toEqual({
    body: { filter, excludedIds: ['first'] },
    count: 19_999,
    storeId: null,
  });
});

test('missions of two stores share no store until one leaves the list', () => {
  const selection = selectMissions([first, second]);

  expect(resolveSelection(selection).storeId).toBeNull();
  expect(resolveSelection(removeMissions(selection, ['first'])).storeId).toBe(
    'south',
  );
});
