import { Skeleton as RneuiSkeleton } from '@rneui/themed';
import { View } from 'react-native';

/** A pulsing placeholder block, hidden from screen readers. */
export function Skeleton({ width = '100%', height = 12, borderRadius = 6 }) {
  return (
    <View aria-hidden style={{ width }}>
      <RneuiSkeleton height={height} style={{ borderRadius }} />
    </View>
  );
}
