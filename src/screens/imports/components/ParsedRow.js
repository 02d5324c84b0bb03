import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Text } from '../../../components';
import { describeParsedRow } from '../../../domain/importResults';
import { selectOrganization } from '../../../store/sessionSlice';
import { spacing } from '../../../theme';

/** One row of the file, with each value as the server understood it. */
export function ParsedRow({ row, preview }) {
  const { currency } = useSelector(selectOrganization);
  const { title, values } = describeParsedRow(row, preview, currency);
  return (
    <View accessible style={styles.row}>
      {title ? <Text variant="rowTitle">{title}</Text> : null}
      <View style={styles.values}>
        {values.map(({ label, text }) => (
          <View key={label} style={styles.value}>
            <Text variant="small">{label}</Text>
            <Text variant="label">{text}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, paddingHorizontal: 14, paddingVertical: spacing.md },
  values: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 6,
  },
  value: { minWidth: '33.3%', maxWidth: '100%', paddingRight: spacing.lg },
});
