import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { InputScrollView } from './InputScrollView';
import { useScrollProps } from './useScrollProps';

/** A screen's padded ScrollView, with `gap` between its children and optional pull-to-refresh. */
export function ScrollBody({
  gap = 10,
  isRefreshing,
  onRefresh,
  contentContainerStyle,
  ...props
}) {
  const scrollProps = useScrollProps({ isRefreshing, onRefresh });
  return (
    <InputScrollView
      {...scrollProps}
      {...props}
      contentContainerStyle={[styles.content, { gap }, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.lg, paddingTop: 14 },
});
