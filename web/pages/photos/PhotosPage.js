import { useListReportPhotosQuery } from '../../../src/api/answerReports';
import { formatCount, formatShortDate } from '../../../src/domain/formatting';
import {
  formatPhotoLabel,
  OWNER_TYPE_LABELS,
} from '../../../src/domain/photos';
import {
  Card,
  EmptyState,
  PageHeader,
  Pagination,
  PhotoGrid,
  QueryState,
  SegmentedControl,
  Skeleton,
  useTableState,
  useUrlParams,
} from '../../components';
import { FilterBar } from '../../filter/FilterBar';
import { useReportFilter } from '../../filter/useReportFilter';
import { PhotoOrigin } from './PhotoOrigin';

const PAGE_SIZE = 60;
const TASK_OPTIONS = [
  { value: '', label: 'All tasks' },
  ...Object.entries(OWNER_TYPE_LABELS).map(([value, label]) => ({
    value,
    label,
  })),
];

const labelPhoto = photo => ({
  ...photo,
  label: formatPhotoLabel(photo.ownerType, photo.ownerName),
  caption: `${formatShortDate(photo.visit.date)} · ${photo.visit.storeName}`,
});

export function PhotosPage() {
  const { filter } = useReportFilter();
  const [params, updateParams] = useUrlParams();
  const task = Object.hasOwn(OWNER_TYPE_LABELS, params.task)
    ? params.task
    : undefined;
  const tableState = useTableState({ pageSize: PAGE_SIZE });
  const { offset, limit } = tableState.params;
  const query = useListReportPhotosQuery({ ...filter, task, offset, limit });

  return (
    <>
      <PageHeader
        title="Photos"
        subtitle={
          query.currentData &&
          formatCount(query.currentData.totalCount, 'photo')
        }
      >
        <FilterBar
          csvExport={{
            url: '/reports/photos.csv',
            name: 'photos',
            params: { task },
          }}
        />
      </PageHeader>
      <Card
        actions={
          <SegmentedControl
            label="Task"
            options={TASK_OPTIONS}
            value={task ?? ''}
            onChange={value => updateParams({ task: value })}
          />
        }
      >
        <QueryState
          query={query}
          skeleton={<Skeleton rowCount={3} rowHeight={160} />}
        >
          {({ items, totalCount }) => (
            <>
              {totalCount === 0 ? (
                <EmptyState
                  icon="image-multiple-outline"
                  title="No photos match"
                  message="Choose another task, a longer period or more stores. Photos appear once a rep submits a visit."
                />
              ) : (
                <PhotoGrid
                  photos={items.map(labelPhoto)}
                  renderDetails={({ visit }) => <PhotoOrigin visit={visit} />}
                />
              )}
              <Pagination tableState={tableState} totalCount={totalCount} />
            </>
          )}
        </QueryState>
      </Card>
    </>
  );
}
