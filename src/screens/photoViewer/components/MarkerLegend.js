import { useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Chip, IconButton, Text } from '../../../components';
import { MarkerSymbol } from '../../../components/photos/MarkerSymbol';
import { formatNumber } from '../../../domain/formatting';
import {
  describeChangeCount,
  describeLegendItem,
} from '../../../domain/markerOverlay';
import {
  COMPACT_FONT_SCALE,
  createThemedStyles,
  radius,
  spacing,
} from '../../../theme';

const MAXIMUM_WINDOW_SHARE = 0.22;
// In a shorter window the legend starts closed, which leaves room for the photo.
const TALL_WINDOW_HEIGHT = 700;
const TEXT_PROPS = { maxFontSizeMultiplier: COMPACT_FONT_SCALE };

/** The share, the changes by hand and the legend of `overlay`, with a button that hides its markers. */
export function MarkerLegend({ overlay, areMarkersShown, onToggleMarkers }) {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const [isOpenByChoice, setIsOpenByChoice] = useState(null);
  const isOpen = isOpenByChoice ?? height >= TALL_WINDOW_HEIGHT;
  return (
    <View style={styles.card}>
      <View style={styles.heading}>
        <View accessible style={styles.fill}>
          <Text variant="header" {...TEXT_PROPS}>
            {overlay.title}
          </Text>
          <Text variant="caption" {...TEXT_PROPS}>
            {overlay.details}
          </Text>
          {!isOpen && overlay.changes.length > 0 && (
            <Text variant="caption" color="warning" {...TEXT_PROPS}>
              {describeChangeCount(overlay.changes.length)}
            </Text>
          )}
        </View>
        <IconButton
          icon={areMarkersShown ? 'eye-off-outline' : 'eye-outline'}
          label={areMarkersShown ? 'Hide markers' : 'Show markers'}
          color="text"
          onPress={onToggleMarkers}
        />
        <IconButton
          icon={isOpen ? 'chevron-down' : 'chevron-up'}
          label={isOpen ? 'Hide legend' : 'Show legend'}
          color="text"
          onPress={() => setIsOpenByChoice(!isOpen)}
        />
      </View>
      {isOpen && (
        <ScrollView
          persistentScrollbar
          style={{ maxHeight: height * MAXIMUM_WINDOW_SHARE }}
          contentContainerStyle={styles.items}
        >
          {overlay.changes.map((change, index) => (
            <Chip key={index} {...change} />
          ))}
          {overlay.legend.map(item => (
            <View
              key={item.kind.productId}
              accessible
              role="img"
              aria-label={describeLegendItem(item)}
              style={styles.item}
            >
              <MarkerSymbol kind={item.kind} />
              <Text
                variant="caption"
                color="text"
                style={styles.name}
                {...TEXT_PROPS}
              >
                {item.kind.name}
              </Text>
              <Text variant="captionStrong" {...TEXT_PROPS}>
                {formatNumber(item.count)}
              </Text>
            </View>
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { borderRadius: radius.card, backgroundColor: colors.card },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingLeft: spacing.md,
  },
  fill: { flex: 1 },
  items: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    rowGap: 6,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
  },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
  },
  name: { flexShrink: 1 },
}));
