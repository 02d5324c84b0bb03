import { FlashList } from '@shopify/flash-list';
import { memo, useEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { IconButton, SelectSheet, Text, Touchable } from '../../../components';
import { MarkerSymbol } from '../../../components/photos/MarkerSymbol';
import { useDocumentSelector } from '../../../components/tasks';
import { countMarkers } from '../../../domain/facingMarkers';
import { formatNumber } from '../../../domain/formatting';
import {
  describeBrand,
  describeLegendItem,
} from '../../../domain/markerOverlay';
import {
  COMPACT_FONT_SCALE,
  createThemedStyles,
  radius,
  spacing,
} from '../../../theme';

const CHIP_HEIGHT = 56;
const TEXT_PROPS = {
  numberOfLines: 1,
  maxFontSizeMultiplier: COMPACT_FONT_SCALE,
};

const getKindKey = kind => String(kind.productId);

function KindChip({ category, kind, isSelected, onSelect }) {
  const styles = useStyles();
  const count = useDocumentSelector(visitDocument =>
    countMarkers(visitDocument, category).getCount(kind.productId),
  );
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={describeLegendItem({ kind, count })}
      onPress={() => onSelect(kind)}
      style={[styles.chip, isSelected && styles.selectedChip]}
    >
      <MarkerSymbol kind={kind} />
      <View style={styles.texts}>
        <Text variant="label" {...TEXT_PROPS}>
          {kind.name}
        </Text>
        <Text variant="small" {...TEXT_PROPS}>
          {describeBrand(kind)}
        </Text>
      </View>
      <Text
        variant="value"
        color={count === 0 ? 'textSecondary' : 'text'}
        {...TEXT_PROPS}
      >
        {count === 0 ? '–' : formatNumber(count)}
      </Text>
    </Touchable>
  );
}

function PickerContent({ category, kinds, value, onChange }) {
  const styles = useStyles();
  const listRef = useRef(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const options = useMemo(
    () =>
      kinds.map((kind, index) => ({
        value: index,
        label: kind.name,
        description: describeBrand(kind),
      })),
    [kinds],
  );
  const selectedIndex = kinds.indexOf(value);

  useEffect(() => {
    if (selectedIndex !== -1) {
      listRef.current.scrollToIndex({
        index: selectedIndex,
        viewPosition: 0.5,
        animated: true,
      });
    }
  }, [selectedIndex]);

  return (
    <View style={styles.picker}>
      <IconButton
        icon="format-list-bulleted"
        label="Choose from all products"
        color="onPhoto"
        onPress={() => setIsSheetOpen(true)}
        style={styles.listButton}
      />
      <View role="radiogroup" aria-label="Product to mark" style={styles.list}>
        <FlashList
          ref={listRef}
          horizontal
          showsHorizontalScrollIndicator={false}
          data={kinds}
          keyExtractor={getKindKey}
          renderItem={({ item: kind }) => (
            <KindChip
              category={category}
              kind={kind}
              isSelected={kind === value}
              onSelect={onChange}
            />
          )}
        />
      </View>
      <SelectSheet
        isOpen={isSheetOpen}
        title="Product to mark"
        options={options}
        value={selectedIndex}
        onChange={index => onChange(kinds[index])}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}

/** Picks one of `kinds`, each with its markers in `category`, from a row or from a searchable sheet. */
export const KindPicker = memo(PickerContent);

const useStyles = createThemedStyles(colors => ({
  picker: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginRight: -spacing.lg,
  },
  listButton: {
    height: CHIP_HEIGHT,
    borderRadius: radius.button,
    backgroundColor: colors.card,
  },
  list: { flex: 1, height: CHIP_HEIGHT },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: 230,
    height: CHIP_HEIGHT,
    marginRight: spacing.sm,
    paddingHorizontal: 10,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.button,
    backgroundColor: colors.card,
  },
  selectedChip: {
    borderColor: colors.primary,
    backgroundColor: colors.infoBackground,
  },
  texts: { flexShrink: 1 },
}));
