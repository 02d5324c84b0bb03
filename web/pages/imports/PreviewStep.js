import { summarizeColumns } from '../../../src/domain/importQuestions';
import {
  countValidRows,
  describeNoValidRows,
  formatImportedCount,
  formatParsedValue,
} from '../../../src/domain/importResults';
import { Button, Card, DataTable, Notice } from '../../components';
import { useSession } from '../../session/SessionContext';
import { formatSampleTitle, ResultCards } from './ResultCards';
import { StepFooter } from './StepFooter';

function ParsedRows({ preview: { fields, parsedRows }, totalCount }) {
  const { currency } = useSession().organization;
  const columns = fields
    .filter(({ field }) => parsedRows.some(row => row[field] !== null))
    .map(({ field, label }) => ({
      id: field,
      header: label,
      renderCell: row =>
        row[field] !== null && formatParsedValue(field, row[field], currency),
    }));
  return (
    <Card
      isFlush
      title={formatSampleTitle('Rows to import', parsedRows.length, totalCount)}
    >
      <DataTable
        label="Rows to import"
        columns={columns}
        rows={parsedRows}
        getRowId={(_row, index) => String(index)}
      />
    </Card>
  );
}

/** What the import will create, update and skip. */
export function PreviewStep({ flow, openColumns, startImport, resetFlow }) {
  const { preview, isWaiting } = flow;
  const { kind, result } = preview;
  const validCount = countValidRows(result);
  const columnSummary = summarizeColumns(preview);

  return (
    <>
      {validCount === 0 && (
        <Notice tone="warning">
          No row can be imported. {describeNoValidRows(result)}
        </Notice>
      )}
      <Notice
        icon="table-column"
        action={
          <Button disabled={isWaiting} onClick={openColumns}>
            Change columns
          </Button>
        }
      >
        {columnSummary.title}. {columnSummary.subtitle}
      </Notice>
      <ResultCards source={preview} />
      {validCount > 0 && (
        <ParsedRows preview={preview} totalCount={validCount} />
      )}
      <StepFooter
        flow={flow}
        hint="Nothing has changed yet."
        resetFlow={resetFlow}
      >
        {validCount > 0 && (
          <Button variant="primary" isBusy={isWaiting} onClick={startImport}>
            Import {formatImportedCount(kind, result)}
          </Button>
        )}
      </StepFooter>
    </>
  );
}
