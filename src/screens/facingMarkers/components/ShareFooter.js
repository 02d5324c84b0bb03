import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Button, Text } from '../../../components';
import { useDocumentSelector } from '../../../components/tasks';
import { listDifferingCounts } from '../../../domain/facingMarkers';
import { formatNumber, formatPercent } from '../../../domain/formatting';
import { describeShare } from '../../../domain/markerOverlay';
import { getCategoryShare } from '../../../domain/shelf';
import { COMPACT_FONT_SCALE, spacing } from '../../../theme';

// One line each, so that a tap never resizes the photo above them.
const TEXT_PROPS = {
  numberOfLines: 1,
  maxFontSizeMultiplier: COMPACT_FONT_SCALE,
};

function describeProgress(share) {
  if (!share.totalFacings) {
    return 'Nothing marked yet';
  }
  // A count that stops at the own products would report 100%.
  return share.ownFacings === share.totalFacings
    ? `${formatNumber(share.ownFacings)} own, no other brands yet`
    : describeShare(share);
}

/** The live share of shelf of `category`, beside Done. */
export function ShareFooter({ category }) {
  const navigation = useNavigation();
  const share = useDocumentSelector(
    visitDocument => getCategoryShare(visitDocument, category),
    shallowEqual,
  );
  const hasManualCounts = useDocumentSelector(
    visitDocument => listDifferingCounts(visitDocument, category).length > 0,
  );

  return (
    <View style={styles.footer}>
      <View accessible aria-live="polite" style={styles.texts}>
        <Text variant="header" {...TEXT_PROPS}>
          {share.sharePct === null
            ? 'Share of shelf'
            : `${formatPercent(share.sharePct)} share of shelf`}
        </Text>
        <Text
          variant="caption"
          color={hasManualCounts ? 'warning' : undefined}
          {...TEXT_PROPS}
        >
          {hasManualCounts
            ? 'Has counts entered by hand'
            : describeProgress(share)}
        </Text>
      </View>
      <Button title="Done" onPress={() => navigation.goBack()} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
