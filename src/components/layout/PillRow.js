import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../theme';

/** A header's scrolling row of HeaderPills. */
export function PillRow({ children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.pills}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  pills: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
