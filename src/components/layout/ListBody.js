import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { useScrollProps } from './useScrollProps';

// FlashList otherwise anchors the first visible row, which hides rows that a filter adds above it.
const UNANCHORED = { disabled: true };

/** A screen's padded FlashList; `hasAddButton` lets its last row scroll clear of that button. */
export function ListBody({
  hasAddButton = false,
  isRefreshing,
  onRefresh,
  ...props
}) {
  const scrollProps = useScrollProps({ isRefreshing, onRefresh });
  return (
    <FlashList
      maintainVisibleContentPosition={UNANCHORED}
      contentContainerStyle={
        hasAddButton ? styles.contentAboveButton : styles.content
      }
      {...scrollProps}
      {...props}
    />
  );
}

const content = { paddingHorizontal: spacing.lg, paddingTop: 14 };

const styles = StyleSheet.create({
  content: { ...content, paddingBottom: spacing.lg },
  contentAboveButton: { ...content, paddingBottom: 88 },
});
