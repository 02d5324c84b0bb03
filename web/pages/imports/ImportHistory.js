import { Link } from 'react-router';
import { useImportHistoryQuery } from '../../../src/api/imports';
import { indexBy } from '../../../src/domain/collections';
import { IMPORT_KINDS } from '../../../src/domain/importKinds';
import {
  describeImportOrigin,
  formatSkippedCount,
  IMPORT_STATUS_LABELS,
  summarizeImportResult,
} from '../../../src/domain/importResults';
import {
  Button,
  Card,
  Chip,
  DataTable,
  EmptyState,
  QueryState,
} from '../../components';
import styles from './imports.module.css';

function Outcome({ record: { kind, status, result } }) {
  if (!result) {
    return <Chip {...IMPORT_STATUS_LABELS[status]} />;
  }
  const skippedText = formatSkippedCount(result);
  return (
    <>
      {summarizeImportResult(kind, result)}{' '}
      {skippedText && <Chip tone="warning" label={skippedText} />}
    </>
  );
}

const COLUMNS = [
  {
    id: 'file',
    header: 'File',
    renderCell: ({ id, fileName }) => (
      <Link to={`/imports/${id}`}>{fileName}</Link>
    ),
  },
  {
    id: 'kind',
    header: 'Holds',
    renderCell: ({ kind }) => IMPORT_KINDS[kind].label,
  },
  {
    id: 'result',
    header: 'Result',
    renderCell: record => <Outcome record={record} />,
  },
  {
    id: 'origin',
    header: 'Imported by',
    renderCell: record => (
      <span className="secondary">{describeImportOrigin(record)}</span>
    ),
  },
];

/** An import that starts between two page requests moves a record into both pages. */
const listDistinctRecords = pages => [
  ...indexBy(
    pages.flatMap(page => page.items),
    'id',
  ).values(),
];

export function ImportHistory() {
  const query = useImportHistoryQuery();
  return (
    <Card isFlush title="History">
      <QueryState query={query}>
        {({ pages }) => (
          <DataTable
            label="Imports"
            columns={COLUMNS}
            rows={listDistinctRecords(pages)}
            empty={
              <EmptyState
                icon="history"
                title="No imports yet"
                message="Each file that you import is listed here with its result."
              />
            }
          />
        )}
      </QueryState>
      {query.hasNextPage && (
        <div className={styles.more}>
          <Button
            variant="text"
            isBusy={query.isFetchingNextPage}
            onClick={() => query.fetchNextPage()}
          >
            Show earlier imports
          </Button>
        </div>
      )}
    </Card>
  );
}
