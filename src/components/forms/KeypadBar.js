import { useEffect } from 'react';
import { Keyboard, View } from 'react-native';
import {
  COMPACT_FONT_SCALE,
  createThemedStyles,
  sizes,
  spacing,
} from '../../theme';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';

function BarButton({ title, onPress }) {
  const styles = useStyles();
  return (
    <Touchable disabled={!onPress} onPress={onPress} style={styles.button}>
      <Text
        variant="value"
        color={onPress ? 'primary' : 'border'}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {title}
      </Text>
    </Touchable>
  );
}

/** The Screen footer above a keypad; a missing `onPrevious` or `onNext` disables its button, and `onClose` runs when the keypad closes. */
export function KeypadBar({ label, onPrevious, onNext, onClose }) {
  const styles = useStyles();

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () =>
      onClose(),
    );
    return () => subscription.remove();
  }, [onClose]);

  const closeKeypad = () => {
    Keyboard.dismiss();
    onClose();
  };

  return (
    <View role="toolbar" style={styles.bar}>
      <Text
        variant="caption"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
      <BarButton title="Previous" onPress={onPrevious} />
      <BarButton title="Next" onPress={onNext} />
      <BarButton title="Done" onPress={closeKeypad} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: 6,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
  label: { flex: 1 },
  button: {
    justifyContent: 'center',
    minHeight: sizes.input,
    paddingHorizontal: 10,
  },
}));
