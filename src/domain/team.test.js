import { buildUser, buildVisit, TODAY } from '../../dev/testing/records';
import { countPlannedVisits, groupMembers } from './team';

test('a deactivated member is listed apart, and an empty section is omitted', () => {
  const supervisor = buildUser({ role: 'supervisor' });
  const formerRep = buildUser({ active: false });

  expect(groupMembers([formerRep, supervisor])).toEqual([
    { title: 'Supervisors', members: [supervisor] },
    { title: 'Deactivated', members: [formerRep] },
  ]);
});

test('only a rep’s own planned visits from today on are counted', () => {
  const visits = [
    {},
    { date: '2027-02-01' },
    { date: '2027-01-11' },
    { status: 'synced' },
    { repId: 'other' },
  ].map(overrides => buildVisit({ repId: 'rep', ...overrides }));

  expect(countPlannedVisits(visits, 'rep', TODAY)).toBe(2);
});
