import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, ListRow, SelectSheet, Text } from '../../../components';
import {
  describeSamples,
  listColumnOptions,
} from '../../../domain/importQuestions';
import { spacing } from '../../../theme';

/** One field with the `header` of its column (null for none, undefined while open), which a tap changes. */
export function ColumnRow({ label, header, preview, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const column = preview.columns.find(item => item.header === header);
  const emptyText = header === null ? 'No column' : 'Not chosen yet';
  return (
    <>
      <ListRow
        title={label}
        subtitle={column && describeSamples(column)}
        label={`${label}: ${header ?? emptyText}`}
        onPress={() => setIsOpen(true)}
        trailing={
          <View style={styles.choice}>
            <Text
              variant="label"
              color={column ? 'primary' : 'textSecondary'}
              align="right"
              style={styles.header}
            >
              {header ?? emptyText}
            </Text>
            <Icon name="chevron-down" size={22} />
          </View>
        }
      />
      <SelectSheet
        isOpen={isOpen}
        title={`Column for ${label}`}
        options={listColumnOptions(preview)}
        value={header}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.xs,
  },
  header: { flexShrink: 1 },
});
