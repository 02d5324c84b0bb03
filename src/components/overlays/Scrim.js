import { Pressable, StyleSheet } from 'react-native';
import { useTheme } from '../../theme';

/** The dimmed backdrop of a sheet or dialog; screen readers use the overlay's own buttons. */
export function Scrim({ onPress }) {
  const { colors } = useTheme();
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={onPress}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
    />
  );
}
