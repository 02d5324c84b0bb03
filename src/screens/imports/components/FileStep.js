import { useSelector } from 'react-redux';
import { getTemplateDownload } from '../../../api/imports';
import {
  Button,
  Card,
  Chip,
  ChipRow,
  Footer,
  LatestImportBanner,
  ListRow,
  RowGroup,
  Screen,
  ScrollBody,
  SectionTitle,
  Text,
  useFileDownload,
} from '../../../components';
import { FILE_LIMIT_TEXT, IMPORT_KINDS } from '../../../domain/importKinds';
import { selectIsOffline } from '../../../store/deviceSlice';

function ColumnChips({ title, labels = [], tone }) {
  return labels.length > 0 ? (
    <>
      <Text variant="label">{title}</Text>
      <ChipRow>
        {labels.map(label => (
          <Chip key={label} label={label} tone={tone} />
        ))}
      </ChipRow>
    </>
  ) : null;
}

/** Explains the columns of `kind`, and offers its template and the file picker. */
export function FileStep({ kind, header, chooseFile }) {
  const isOffline = useSelector(selectIsOffline);
  const [downloadTemplate, isDownloading] = useFileDownload(
    getTemplateDownload(kind),
  );
  const definition = IMPORT_KINDS[kind];
  return (
    <Screen
      header={header}
      footer={
        <Footer hint={FILE_LIMIT_TEXT}>
          <Button
            icon="file-upload-outline"
            title="Choose a file"
            isDisabled={isOffline}
            onPress={chooseFile}
          />
        </Footer>
      }
    >
      <ScrollBody>
        <LatestImportBanner kind={kind} />
        <RowGroup>
          <ListRow
            icon={definition.icon}
            title={definition.summary}
            subtitle={definition.rule}
          />
        </RowGroup>
        <SectionTitle title="Columns" />
        <Card>
          <ColumnChips
            title="Required"
            labels={definition.requiredColumns}
            tone="info"
          />
          <ColumnChips
            title="At least one of"
            labels={definition.alternativeColumns}
            tone="info"
          />
          <ColumnChips title="Optional" labels={definition.optionalColumns} />
          <Text variant="caption">
            Use the file as you received it. Its columns can have other names
            and any order, and you see a preview before anything changes.
          </Text>
        </Card>
        <Button
          variant="text"
          icon="tray-arrow-down"
          title="Get the template"
          isLoading={isDownloading}
          onPress={downloadTemplate}
        />
      </ScrollBody>
    </Screen>
  );
}
