import { StyleSheet, View } from 'react-native';
import { ProgressRing, Text } from '../../../components';
import { formatPercent } from '../../../domain/formatting';
import { spacing } from '../../../theme';

/** A ring at `progressPct` above a `title` and a `message`, centered in a scrolling body. */
export function ProgressState({ progressPct, title, message }) {
  return (
    <View style={styles.state}>
      <ProgressRing
        label={title}
        value={progressPct}
        text={formatPercent(progressPct)}
        size={120}
      />
      <Text
        aria-live="polite"
        variant="header"
        align="center"
        style={styles.title}
      >
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  title: { marginTop: spacing.md },
});
