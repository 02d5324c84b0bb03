import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Chip, ChipRow, ListRow, Text } from '../../../components';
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
  const chip = skippedText
    ? { label: skippedText, tone: 'warning', icon: 'alert' }
    : IMPORT_STATUS_LABELS[status];
  return (
    <ListRow
      icon={icon}
      title={record.fileName}
      subtitle={
        result ? `${label} · ${summarizeImportResult(kind, result)}` : label
      }
      onPress={() => navigation.navigate('ImportResult', { importId: id })}
    >
      <ChipRow>
        <Text variant="small" style={styles.origin}>
          {describeImportOrigin(record)}
        </Text>
        {chip && <Chip {...chip} />}
      </ChipRow>
    </ListRow>
  );
}

const styles = StyleSheet.create({ origin: { width: '100%' } });
