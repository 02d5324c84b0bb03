import { View } from 'react-native';
import { formatPercent } from '../../domain/formatting';
import { createThemedStyles, spacing } from '../../theme';
import { Text } from '../base/Text';
import { ProgressBar } from './ProgressBar';

/** A score's `label`, percent `value` and bar; a `target` adds a tick, and `isMet` colors the bar. */
export function ScoreBar({
  label,
  value = null,
  target = null,
  isMet = value >= target,
}) {
  const styles = useStyles();
  const hasTarget = target !== null;
  const isGraded = hasTarget && value !== null;
  const grade = isMet
    ? { color: 'targetMet', label: `${label}, target met` }
    : { color: 'targetMissed', label: `${label}, target missed` };
  return (
    <View style={styles.score}>
      <View style={styles.texts}>
        <Text style={styles.label}>{label}</Text>
        {hasTarget && (
          <Text variant="caption">Target {formatPercent(target)}</Text>
        )}
        <Text variant="value" align="right" style={styles.value}>
          {formatPercent(value)}
        </Text>
      </View>
      <View>
        <ProgressBar value={value} {...(isGraded ? grade : { label })} />
        {hasTarget && <View style={[styles.tick, { left: `${target}%` }]} />}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  score: { gap: 6, paddingBottom: 5 },
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
  },
  label: { flexGrow: 1, flexShrink: 1 },
  value: { minWidth: 52 },
  tick: {
    position: 'absolute',
    top: -3,
    bottom: -3,
    width: 2,
    marginLeft: -1,
    backgroundColor: colors.text,
  },
}));
