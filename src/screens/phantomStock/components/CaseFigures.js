import { View } from 'react-native';
import { Chip, ChipRow, FlagChips, Text } from '../../../components';
import { formatShortDate } from '../../../domain/formatting';
import {
  describeRepCount,
  describeReportedStock,
  SOLD_OUT_LABEL,
} from '../../../domain/phantomStock';
import { createThemedStyles, radius, spacing } from '../../../theme';

/** The retailer's figure beside the rep's, above the reasons to doubt the case. */
export function CaseFigures({ stockCase }) {
  const styles = useStyles();
  const { periodEnd, visit, mayHaveSoldOut } = stockCase;
  return (
    <>
      <View style={styles.figures}>
        <View style={styles.figure}>
          <Text variant="small">Retailer · {formatShortDate(periodEnd)}</Text>
          <Text variant="value">{describeReportedStock(stockCase)}</Text>
        </View>
        <View style={[styles.figure, styles.repFigure]}>
          <Text variant="small" color="danger">
            Rep · {formatShortDate(visit.date)}
          </Text>
          <Text variant="value" color="danger">
            {describeRepCount(stockCase)}
          </Text>
        </View>
      </View>
      {(mayHaveSoldOut || visit.flags.length > 0) && (
        <ChipRow>
          {mayHaveSoldOut && <Chip {...SOLD_OUT_LABEL} />}
          <FlagChips flags={visit.flags} />
        </ChipRow>
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  figures: { flexDirection: 'row', gap: spacing.sm },
  figure: {
    flex: 1,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radius.input,
    backgroundColor: colors.background,
  },
  repFigure: { backgroundColor: colors.dangerBackground },
}));
