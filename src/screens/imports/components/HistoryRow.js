import { useNavigation } from '@react-navigation/native';
import { Chip, ChipRow, ListRow } from '../../../components';
import { IMPORT_KINDS } from '../../../domain/importKinds';
import {
  describeImportOrigin,
  formatSkippedCount,
  IMPORT_STATUS_LABELS,
  summarizeImportResult,
} from '../../../domain/importResults';

export function HistoryRow({ record }) {
  const navigation = useNavigation();
  const { id, kind, result, status } = record;
  const { icon, label } = IMPORT_KINDS[kind];
  const skippedText = formatSkippedCount(result);
  return (
    <ListRow
      icon={icon}
      title={record.fileName}
      subtitle={describeImportOrigin(record)}
      onPress={() => navigation.navigate('ImportResult', { importId: id })}
    >
      <ChipRow>
        <Chip label={label} tone="info" />
        {result ? (
          <Chip label={summarizeImportResult(kind, result)} />
        ) : (
          <Chip {...IMPORT_STATUS_LABELS[status]} />
        )}
        {skippedText && <Chip label={skippedText} tone="warning" />}
      </ChipRow>
    </ListRow>
  );
}
