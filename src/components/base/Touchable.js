import { Pressable, StyleSheet } from 'react-native';

/** A Pressable with the button role that takes `pressedStyle` (dimmed by default) while pressed. */
export function Touchable({ style, pressedStyle = styles.pressed, ...props }) {
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [style, pressed && pressedStyle]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 } });
