import { getSkippedRowsDownload } from '../../../api/imports';
import { Button, Icon, ListRow, useFileDownload } from '../../../components';
import { describeSkippedCell } from '../../../domain/importResults';
import { SampleList } from './SampleList';

/** The first skipped rows of `source`, a preview or a finished import, and the download of all. */
export function SkippedRows({ source }) {
  const [downloadRows, isDownloading] = useFileDownload(
    getSkippedRowsDownload(source),
  );
  const { skippedCount, skippedRows } = source.result;
  return skippedCount > 0 ? (
    <>
      <SampleList
        title="Skipped rows"
        totalCount={skippedCount}
        rows={skippedRows.map(row => (
          <ListRow
            key={row.rowNumber}
            leading={<Icon name="alert" color="warning" size={20} />}
            title={describeSkippedCell(row)}
            subtitle={row.reason}
          />
        ))}
      />
      <Button
        variant="text"
        icon="tray-arrow-down"
        title="Download all skipped rows"
        isLoading={isDownloading}
        onPress={downloadRows}
      />
    </>
  ) : null;
}
