import { countWhere } from './collections';
import { formatCount, formatRelativeTime } from './formatting';

const SECTIONS = [
  { title: 'Field reps', isListed: user => user.active && user.role === 'rep' },
  {
    title: 'Supervisors',
    isListed: user => user.active && user.role === 'supervisor',
  },
  { title: 'Deactivated', isListed: user => !user.active },
];

/** Returns the sections of the Team list that have members, as `{ title, members }`. */
export function groupMembers(members) {
  return SECTIONS.map(({ title, isListed }) => ({
    title,
    members: members.filter(isListed),
  })).filter(section => section.members.length > 0);
}

export function describeLastSync({ lastSyncAt }, now) {
  return lastSyncAt === null
    ? 'Not signed in yet'
    : `Synced ${formatRelativeTime(lastSyncAt, now)}`;
}

export function countPlannedVisits(visits, repId, today) {
  return countWhere(
    visits,
    visit =>
      visit.repId === repId &&
      visit.status === 'planned' &&
      visit.date >= today,
  );
}

function describePlannedVisits(plannedVisitCount) {
  return plannedVisitCount === 0
    ? ''
    : ` They still have ${formatCount(plannedVisitCount, 'planned visit')}, which you can reassign in Plan.`;
}

/** Returns the confirmation's texts. */
export function describeDeactivation({ displayName }, plannedVisitCount) {
  return {
    title: `Deactivate ${displayName}?`,
    message: `They’re signed out at once, and work that hasn’t synced waits on their phone until you reactivate them.${describePlannedVisits(plannedVisitCount)}`,
    confirmLabel: 'Deactivate',
  };
}

/** Returns the confirmation's texts for giving `member` the other role. */
export function describeRoleChange(member, isSelf, plannedVisitCount) {
  const { displayName, role } = member;
  const confirmLabel = 'Change role';
  if (role === 'rep') {
    return {
      title: `Make ${displayName} a supervisor?`,
      message: `They can then change everything and no longer have a route, so let them submit their open visits first.${describePlannedVisits(plannedVisitCount)}`,
      confirmLabel,
    };
  }
  return {
    title: isSelf ? 'Become a field rep?' : `Make ${displayName} a field rep?`,
    message: isSelf
      ? 'You’ll see only your own visits. Only another supervisor can undo this.'
      : 'They’ll see only their own visits.',
    confirmLabel,
  };
}
