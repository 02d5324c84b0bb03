import { StyleSheet, View } from 'react-native';
import { Switch, Text } from '../../../components';
import { spacing } from '../../../theme';

export function RequiredSwitch({ value, onChange, isConditional }) {
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Text variant="rowTitle">Required</Text>
        <Text variant="caption">
          {isConditional
            ? 'Needed for check-out, but only while it’s shown.'
            : 'The rep can’t check out without it.'}
        </Text>
      </View>
      <Switch label="Required" value={value} onChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
