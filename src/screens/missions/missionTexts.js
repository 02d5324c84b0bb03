import { formatShortDate } from '../../domain/formatting';

/** Words a mission's visit: "Ana Silva, Jan 12". */
export function describeMissionVisit({ repName, date }) {
  return `${repName}, ${formatShortDate(date)}`;
}
