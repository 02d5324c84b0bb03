import {
  Banner,
  ListRow,
  RowGroup,
  Screen,
  ScrollBody,
  Text,
} from '../../../components';
import { summarizeColumns } from '../../../domain/importQuestions';
import {
  countValidRows,
  describeNoValidRows,
  formatImportedCount,
} from '../../../domain/importResults';
import { ParsedRow } from './ParsedRow';
import { ResultCounts } from './ResultCounts';
import { SampleList } from './SampleList';
import { SkippedRows } from './SkippedRows';
import { StepFooter } from './StepFooter';

/** What the import will create, update and skip. */
export function PreviewStep({
  header,
  flow,
  openColumns,
  startImport,
  chooseFile,
}) {
  const { preview, isWaiting } = flow;
  const { kind, result, parsedRows } = preview;
  const validCount = countValidRows(result);
  const importTitle = `Import ${formatImportedCount(kind, result)}`;
  return (
    <Screen
      header={header}
      footer={
        <StepFooter
          flow={flow}
          hint={validCount > 0 && 'Nothing has changed yet.'}
          action={
            validCount > 0
              ? { title: importTitle, onPress: startImport }
              : { title: 'Choose another file', onPress: chooseFile }
          }
          chooseFile={chooseFile}
        />
      }
    >
      <ScrollBody>
        {validCount === 0 && (
          <Banner
            tone="warning"
            title="No row can be imported"
            message={describeNoValidRows(result)}
          />
        )}
        <ResultCounts result={result} />
        <RowGroup>
          <ListRow
            {...summarizeColumns(preview)}
            icon="table-column"
            trailing={
              <Text variant="captionStrong" color="primary">
                Change
              </Text>
            }
            onPress={isWaiting ? undefined : openColumns}
          />
        </RowGroup>
        <SkippedRows source={preview} />
        {validCount > 0 && (
          <SampleList
            title="Rows to import"
            totalCount={validCount}
            rows={parsedRows.map((row, index) => (
              <ParsedRow key={index} row={row} preview={preview} />
            ))}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
