import { View } from 'react-native';
import { createThemedStyles, radius, shadows } from '../../theme';

/** One slice of a card in a virtualized list; `isFirst` and `isLast` round its corners. */
export function CardRow({ isFirst, isLast, children }) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.row,
        isFirst ? styles.first : styles.divided,
        isLast && styles.last,
      ]}
    >
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { overflow: 'hidden', backgroundColor: colors.card },
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
  first: {
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    boxShadow: shadows.card,
  },
}));
