import { useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { COMPACT_FONT_SCALE, createThemedStyles } from '../../theme';
import { formatNumber } from '../../domain/formatting';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';

const PREVIOUS_TAB_VISIBLE_WIDTH = 72;

function formatTabTitle({ label, count }) {
  const countText = typeof count === 'number' ? formatNumber(count) : count;
  return countText ? `${label} ${countText}` : label;
}

/** Scrolling category tabs; `options` are `{ value, label, count? }`, with a count like 42 or "4/4". */
export function Tabs({ options, value, onChange }) {
  const styles = useStyles();
  const scrollRef = useRef(null);
  const tabOffsets = useRef(new Map());

  useEffect(() => {
    const offset = tabOffsets.current.get(value) ?? 0;
    scrollRef.current.scrollTo({
      x: Math.max(0, offset - PREVIOUS_TAB_VISIBLE_WIDTH),
    });
  }, [value]);

  return (
    <View role="tablist" style={styles.bar}>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
              onLayout={event =>
                tabOffsets.current.set(option.value, event.nativeEvent.layout.x)
              }
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <Text
                variant="label"
                color={isSelected ? 'primary' : 'textSecondary'}
                numberOfLines={1}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {formatTabTitle(option)}
              </Text>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.card,
  },
  tab: {
    justifyContent: 'center',
    minHeight: 46,
    paddingTop: 3,
    paddingHorizontal: 14,
    borderBottomWidth: 3,
    borderBottomColor: 'transparent',
  },
  selectedTab: { borderBottomColor: colors.primary },
}));
