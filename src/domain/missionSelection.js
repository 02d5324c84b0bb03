// A selection is `{ isAll, missions }`. `missions` maps ids to the selected missions or, with
// `isAll`, to those left out of all that match the list's filter.
import { indexBy } from './collections';

export const EMPTY_SELECTION = { isAll: false, missions: new Map() };

export function selectMissions(missions) {
  return { isAll: false, missions: indexBy(missions, 'id') };
}

/** Selects all matches of the list that `page` belongs to, by id when that page holds them all. */
export function selectAllMissions(page) {
  return page.items.length === page.totalCount
    ? selectMissions(page.items)
    : { isAll: true, missions: new Map() };
}

export function toggleMission({ isAll, missions }, mission) {
  const toggledMissions = new Map(missions);
  if (!toggledMissions.delete(mission.id)) {
    toggledMissions.set(mission.id, mission);
  }
  return { isAll, missions: toggledMissions };
}

/** Forgets the missions with `missionIds`, which no longer match the list's filter. */
export function removeMissions({ isAll, missions }, missionIds) {
  const remainingMissions = new Map(missions);
  missionIds.forEach(id => remainingMissions.delete(id));
  return { isAll, missions: remainingMissions };
}

export function isMissionSelected({ isAll, missions }, missionId) {
  return missions.has(missionId) !== isAll;
}

/** Returns what an action applies to: its request `body`, the `count`, and the `storeId` if all share one. */
export function resolveSelection({ isAll, missions }, filter, totalCount) {
  const ids = [...missions.keys()];
  if (isAll) {
    return {
      body: { filter, excludedIds: ids },
      count: Math.max(0, totalCount - ids.length),
      storeId: filter.storeId,
    };
  }
  const storeIds = new Set(
    [...missions.values()].map(mission => mission.storeId),
  );
  return {
    body: { ids },
    count: ids.length,
    storeId: storeIds.size === 1 ? [...storeIds][0] : null,
  };
}
