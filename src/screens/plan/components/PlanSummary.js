import { Banner } from '../../../components';
import {
  formatCount,
  formatNumber,
  formatWeekday,
} from '../../../domain/formatting';
import { formatDateRange } from '../../../domain/periods';
import {
  listPlanDates,
  MAXIMUM_PLAN_VISIT_COUNT,
} from '../../../domain/planning';

const LIMIT_TEXT = `You can plan up to ${formatNumber(MAXIMUM_PLAN_VISIT_COUNT)} visits at a time.`;

/** Says how `plan` makes `visitCount` visits, after `omittedCount` duplicates are left out. */
export function PlanSummary({ plan, visitCount, omittedCount }) {
  const dates = listPlanDates(plan);
  const datesText =
    dates.length === 1
      ? formatWeekday(dates[0])
      : formatCount(dates.length, 'date');
  const rangeText = formatDateRange({ from: dates[0], to: dates.at(-1) });
  const sentences = [
    `${formatCount(plan.storeIds.length, 'store')} on ${datesText}, ${rangeText}.`,
    omittedCount > 0 && `${formatCount(omittedCount, 'duplicate')} left out.`,
    dates.length > 1 && LIMIT_TEXT,
  ];
  return (
    <Banner
      icon="calendar-check-outline"
      title={formatCount(visitCount, 'new visit')}
      message={sentences.filter(Boolean).join('\n')}
    />
  );
}
