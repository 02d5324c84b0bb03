import { StyleSheet, View } from 'react-native';

/** Lays chips out from the left and wraps them; a lone chip in a column needs one too. */
export function ChipRow({ style, children }) {
  return <View style={[styles.row, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
});
