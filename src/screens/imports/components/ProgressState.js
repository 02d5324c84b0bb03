import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { ProgressRing, Text } from '../../../components';
import { formatPercent } from '../../../domain/formatting';
import { spacing, useTheme } from '../../../theme';

const RING_SIZE = 120;

/** A ring at `progressPct`, or a spinner for null, above a `title` and a `message`. */
export function ProgressState({ progressPct, title, message }) {
  const { colors } = useTheme();
  return (
    <View style={styles.state}>
      {progressPct === null ? (
        <ActivityIndicator
          aria-label={title}
          size="large"
          color={colors.primary}
          style={styles.spinner}
        />
      ) : (
        <ProgressRing
          label={title}
          value={progressPct}
          text={formatPercent(progressPct)}
          size={RING_SIZE}
        />
      )}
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
  spinner: { height: RING_SIZE },
  title: { marginTop: spacing.md },
});
