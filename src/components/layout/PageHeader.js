import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  COMPACT_FONT_SCALE,
  createThemedStyles,
  sizes,
  spacing,
} from '../../theme';
import { Text } from '../base/Text';
import { PillRow } from './PillRow';

/** A tab's large header, with a `right` slot, a scrolling row of HeaderPill `filters`, then `children`. */
export function PageHeader({
  overline,
  title,
  subtitle,
  right,
  filters,
  children,
}) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const renderDetail = text =>
    text ? (
      <Text
        variant="label"
        color="onHeaderSecondary"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.detail}
      >
        {text}
      </Text>
    ) : null;
  return (
    <View style={[styles.header, { paddingTop: top + spacing.xs }]}>
      <View style={styles.titleRow}>
        <View style={styles.titles}>
          {renderDetail(overline)}
          <Text
            role="heading"
            variant="pageTitle"
            color="onHeader"
            numberOfLines={2}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {title}
          </Text>
          {renderDetail(subtitle)}
        </View>
        {right}
      </View>
      {filters ? <PillRow>{filters}</PillRow> : null}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: { paddingBottom: spacing.md, backgroundColor: colors.header },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
  },
  titles: { flex: 1, paddingVertical: spacing.xs },
  detail: { fontWeight: '400' },
}));
