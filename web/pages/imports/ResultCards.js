import { getSkippedRowsDownload } from '../../../src/api/imports';
import { formatNumber } from '../../../src/domain/formatting';
import {
  formatNewMissions,
  listImportCounts,
  listMissionCounts,
} from '../../../src/domain/importResults';
import {
  Button,
  Card,
  DataTable,
  Figures,
  useDownload,
} from '../../components';
import styles from './imports.module.css';

const SKIPPED_ROW_COLUMNS = [
  ['rowNumber', 'Row'],
  ['column', 'Column'],
  ['value', 'Value'],
  ['reason', 'Reason'],
].map(([id, header]) => ({ id, header, renderCell: row => row[id] }));

/** Adds "first 20 of 1,590" to `title` when only some rows are shown. */
export function formatSampleTitle(title, shownCount, totalCount) {
  return shownCount < totalCount
    ? `${title} · first ${shownCount} of ${formatNumber(totalCount)}`
    : title;
}

function CountCard({ title, counts }) {
  const figures = counts.map(({ label, count, color, tone = color }) => ({
    label,
    text: formatNumber(count),
    color: count > 0 ? tone : 'text-secondary',
  }));
  return (
    <Card title={title}>
      <Figures figures={figures} />
    </Card>
  );
}

/** The counts and the skipped rows of `source`, a preview or a finished import. */
export function ResultCards({ source }) {
  const [download, isDownloading] = useDownload();
  const { missionCounts, skippedCount, skippedRows } = source.result;
  return (
    <>
      <div className={styles.counts}>
        <CountCard title="Rows" counts={listImportCounts(source.result)} />
        {missionCounts && (
          <CountCard
            title={formatNewMissions(missionCounts)}
            counts={listMissionCounts(missionCounts)}
          />
        )}
      </div>
      {skippedCount > 0 && (
        <Card
          isFlush
          title={formatSampleTitle(
            'Skipped rows',
            skippedRows.length,
            skippedCount,
          )}
          actions={
            <Button
              icon="tray-arrow-down"
              isBusy={isDownloading}
              onClick={() => download(getSkippedRowsDownload(source))}
            >
              Download all skipped rows
            </Button>
          }
        >
          <DataTable
            label="Skipped rows"
            columns={SKIPPED_ROW_COLUMNS}
            rows={skippedRows}
            getRowId={(_row, index) => String(index)}
          />
        </Card>
      )}
    </>
  );
}
