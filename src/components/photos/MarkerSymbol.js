import { Text, View } from 'react-native';
import { createThemedStyles } from '../../theme';

export const MARKER_SIZE = 20;

/** A marker of `kind` with its letter: a circle for an own brand, a square for any other. */
export function MarkerSymbol({ kind: { letter, isOwnBrand }, style }) {
  const styles = useStyles();
  return (
    <View
      aria-hidden
      style={[styles.symbol, isOwnBrand ? styles.own : styles.other, style]}
    >
      {letter ? (
        <Text
          allowFontScaling={false}
          style={[
            styles.letter,
            letter.length > 1 && styles.letters,
            isOwnBrand && styles.ownLetter,
          ]}
        >
          {letter}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  symbol: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
  },
  own: {
    borderRadius: MARKER_SIZE / 2,
    borderColor: colors.onOwnMarker,
    backgroundColor: colors.ownMarker,
  },
  other: {
    borderRadius: 2,
    borderColor: colors.onOtherMarker,
    backgroundColor: colors.otherMarker,
  },
  letter: { color: colors.onOtherMarker, fontSize: 11, fontWeight: '700' },
  letters: { fontSize: 8 },
  ownLetter: { color: colors.onOwnMarker },
}));
