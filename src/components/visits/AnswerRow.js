import { View } from 'react-native';
import { listPhotos } from '../../domain/visitDocument';
import { createThemedStyles, spacing } from '../../theme';
import { Text } from '../base/Text';
import { Chip } from '../display/Chip';
import { ChipRow } from '../display/ChipRow';
import { PhotoStrip } from '../photos/PhotoStrip';

/** One `row` of `listAnswerSections`, with those of the labelled `photos` that belong to it. */
export function AnswerRow({ row, photos }) {
  const styles = useStyles();
  const {
    title,
    details,
    text,
    value,
    verdict,
    overrideChip,
    photoOwner,
    isHeading,
  } = row;
  const rowPhotos = photoOwner ? listPhotos({ photos }, photoOwner) : [];
  return (
    <View style={[styles.row, isHeading && styles.heading]}>
      <View accessible style={styles.line}>
        <View style={styles.titles}>
          <Text variant={isHeading ? 'value' : 'body'}>{title}</Text>
          {details ? <Text variant="caption">{details}</Text> : null}
        </View>
        <View style={styles.result}>
          {value ? <Text variant="rowTitle">{value}</Text> : null}
          {verdict && <Chip {...verdict} />}
        </View>
      </View>
      {overrideChip && (
        <ChipRow>
          <Chip {...overrideChip} />
        </ChipRow>
      )}
      {text ? (
        <Text selectable style={styles.text}>
          {text}
        </Text>
      ) : null}
      {rowPhotos.length > 0 && <PhotoStrip photos={rowPhotos} />}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { gap: spacing.sm, paddingHorizontal: 14, paddingVertical: 10 },
  heading: { backgroundColor: colors.infoBackground },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
  result: { alignItems: 'flex-end', gap: spacing.xs, maxWidth: '50%' },
  text: {
    paddingLeft: spacing.md,
    borderLeftWidth: 3,
    borderLeftColor: colors.divider,
  },
}));
