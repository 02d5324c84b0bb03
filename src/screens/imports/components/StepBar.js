import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Banner, Text } from '../../../components';
import {
  IMPORT_STEP_INDEXES,
  IMPORT_STEP_LABELS,
} from '../../../domain/importFlow';
import { selectIsOffline } from '../../../store/deviceSlice';
import {
  COMPACT_FONT_SCALE,
  createThemedStyles,
  radius,
  spacing,
} from '../../../theme';

/** Shows how far the import has come, and below that the offline notice of the steps before its run. */
export function StepBar({ step }) {
  const styles = useStyles();
  const isOffline = useSelector(selectIsOffline);
  const currentIndex = IMPORT_STEP_INDEXES[step];
  return (
    <>
      <View
        accessible
        aria-label={`Step ${currentIndex + 1} of ${IMPORT_STEP_LABELS.length}: ${IMPORT_STEP_LABELS[currentIndex]}`}
        style={styles.bar}
      >
        {IMPORT_STEP_LABELS.map((label, index) => (
          <View key={label} style={styles.step}>
            <View
              style={[styles.track, index <= currentIndex && styles.fill]}
            />
            <Text
              variant={index === currentIndex ? 'chip' : 'small'}
              color={index === currentIndex ? 'primary' : 'textSecondary'}
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {label}
            </Text>
          </View>
        ))}
      </View>
      {isOffline && step !== 'run' ? (
        <Banner
          isStrip
          tone="warning"
          icon="cloud-off-outline"
          title="You’re offline."
          message="Importing needs a connection."
        />
      ) : null}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.card,
  },
  step: { flex: 1, gap: 6 },
  track: {
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.divider,
  },
  fill: { backgroundColor: colors.primary },
}));
