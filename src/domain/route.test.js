import { buildMission, buildVisit, TODAY } from '../../dev/testing/records';
import { countRouteProgress, listRouteSections } from './route';

const YESTERDAY = '2027-01-11';
const TOMORROW = '2027-01-13';

test.each([
  ['in_progress', TODAY, ['current']],
  ['completed', TODAY, ['current']],
  ['in_progress', YESTERDAY, ['unfinished']],
  ['planned', TODAY, ['upcoming']],
  ['submitted', TODAY, ['done']],
  ['synced', TODAY, ['done']],
  ['skipped', TODAY, ['skipped']],
  ['planned', YESTERDAY, ['missed']],
  ['planned', TOMORROW, []],
  ['synced', YESTERDAY, []],
  ['skipped', YESTERDAY, []],
])('a %s visit dated %s is listed in %j', (status, date, expectedKeys) => {
  const sections = listRouteSections([buildVisit({ status, date })], TODAY);

  expect(sections.map(section => section.key)).toEqual(expectedKeys);
});

test('progress counts only today, unplanned visits apart, and a skipped visit as not done', () => {
  const missions = [buildMission()];
  const visits = [
    buildVisit({ status: 'synced', missions }),
    buildVisit({ status: 'skipped' }),
    buildVisit({ status: 'synced', isUnplanned: true }),
    buildVisit({ date: YESTERDAY, missions }),
  ];

  expect(countRouteProgress(visits, TODAY)).toEqual({
    visitCount: 2,
    doneCount: 1,
    unplannedCount: 1,
    missionCount: 1,
  });
});
