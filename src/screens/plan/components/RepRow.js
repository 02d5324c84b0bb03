import { View } from 'react-native';
import { Avatar, IconButton, Text } from '../../../components';
import { sumValues } from '../../../domain/collections';
import { formatCount, formatNumber } from '../../../domain/formatting';
import {
  isActiveRep,
  isVisitPlanned,
  summarizeVisits,
} from '../../../domain/planning';
import { createThemedStyles, sizes, spacing } from '../../../theme';
import { describeSummary } from '../planTexts';

const EMPTY_WEEK = [0, 0, 0, 0, 0, 0, 0];
const MINIMUM_BAR_HEIGHT = 2;
const MAXIMUM_BAR_HEIGHT = 20;

/** A bar per day of the week, on a scale that all reps share. */
function WeekLoad({ counts = EMPTY_WEEK, dayIndex, maximumLoad }) {
  const styles = useStyles();
  const weekCount = sumValues(counts);
  const getHeight = count =>
    MINIMUM_BAR_HEIGHT +
    ((MAXIMUM_BAR_HEIGHT - MINIMUM_BAR_HEIGHT) * count) / maximumLoad;
  return (
    <View
      accessible
      role="img"
      aria-label={`${formatCount(weekCount, 'visit')} this week`}
      style={styles.load}
    >
      <View style={styles.bars}>
        {counts.map((count, index) => (
          <View
            key={index}
            style={[
              styles.bar,
              index === dayIndex && styles.dayBar,
              { height: getHeight(count) },
            ]}
          />
        ))}
      </View>
      <Text variant="small" allowFontScaling={false}>
        {formatNumber(weekCount)} this week
      </Text>
    </View>
  );
}

/** The heading of a rep's `visits` on one day. Without `onPlan`, the day takes no new visits. */
export function RepRow({ rep, visits, today, load, onPlan, onOpenActions }) {
  const styles = useStyles();
  const name = rep.displayName;
  const summaryText = describeSummary(summarizeVisits(visits, today));
  let action = null;
  if (visits.some(isVisitPlanned)) {
    action = {
      icon: 'dots-vertical',
      label: `Change the day of ${name}`,
      onPress: onOpenActions,
    };
  } else if (onPlan && isActiveRep(rep)) {
    action = { icon: 'plus', label: `Add visits for ${name}`, onPress: onPlan };
  }
  return (
    <View style={[styles.row, !action && styles.withoutAction]}>
      <Avatar name={name} size={36} />
      <View style={styles.texts}>
        <Text role="heading" variant="value" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption">
          {isActiveRep(rep) ? summaryText : `No longer a rep · ${summaryText}`}
        </Text>
      </View>
      <WeekLoad {...load} />
      {action && (
        <IconButton color="primary" style={styles.action} {...action} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.touchTarget + spacing.lg,
    paddingLeft: 14,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
  },
  withoutAction: { paddingRight: 14 },
  texts: { flex: 1, gap: 1 },
  action: { marginLeft: -spacing.sm },
  load: { alignItems: 'center', gap: 2 },
  bars: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 2,
    height: MAXIMUM_BAR_HEIGHT,
  },
  bar: { width: 5, borderRadius: 1.5, backgroundColor: colors.border },
  dayBar: { backgroundColor: colors.primary },
}));
