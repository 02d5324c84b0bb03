import { useGetVisitPageQuery } from '../../../src/api/review';
import { formatNumber } from '../../../src/domain/formatting';
import { Chip } from '../../components';
import { useReportFilter } from '../../filter/useReportFilter';

/** Counts the flagged visits of the current filter that nobody has reviewed. */
export function FlaggedBadge() {
  const { filter } = useReportFilter();
  const { currentData } = useGetVisitPageQuery({
    ...filter,
    flaggedOnly: true,
    status: 'unreviewed',
    limit: 1,
  });
  return (
    currentData?.totalCount > 0 && (
      <span title="Flagged visits that are not reviewed yet">
        <Chip
          tone="warning"
          label={`${formatNumber(currentData.totalCount)} flagged`}
        />
      </span>
    )
  );
}
