import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { CHART_HEIGHT } from '../charts/trendGeometry';
import { Card } from '../layout/Card';
import { Skeleton } from '../states/Skeleton';
import { KpiTile } from './KpiTile';
import { TrendCard } from './TrendCard';

const TILE_ROWS = [
  ['overallScorePct', 'scorecardCompliancePct'],
  ['shareOfShelfPct', 'availabilityPct'],
  ['stockCompliancePct', 'planogramCompliancePct'],
  ['priceCompliancePct', 'popCompliancePct'],
];

function TileGrid({ renderTile }) {
  return TILE_ROWS.map(scoreKeys => (
    <View key={scoreKeys[0]} style={styles.row}>
      {scoreKeys.map(renderTile)}
    </View>
  ));
}

/** The tiles of a KPI `report`, above the trend of the one with `selectedKey`. */
export function KpiOverview({ report, selectedKey, onSelect }) {
  return (
    <View style={styles.cards}>
      <TileGrid
        renderTile={scoreKey => (
          <KpiTile
            key={scoreKey}
            report={report}
            scoreKey={scoreKey}
            isSelected={scoreKey === selectedKey}
            onPress={() => onSelect(scoreKey)}
          />
        )}
      />
      <TrendCard report={report} scoreKey={selectedKey} />
    </View>
  );
}

const renderTileSkeleton = scoreKey => (
  <Card key={scoreKey} style={styles.tile}>
    <Skeleton width="60%" />
    <Skeleton width="45%" height={22} />
  </Card>
);

/** The loading state of a VisitsDoneCard and a KpiOverview. */
export function KpiSkeleton() {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={styles.cards}
    >
      <Card>
        <Skeleton width="40%" height={16} />
        <Skeleton height={8} />
        <Skeleton width="55%" />
      </Card>
      <TileGrid renderTile={renderTileSkeleton} />
      <Card>
        <Skeleton width="40%" height={16} />
        <Skeleton height={CHART_HEIGHT} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: 10 },
  row: { flexDirection: 'row', gap: 10 },
  tile: { flex: 1, paddingHorizontal: spacing.md, paddingVertical: spacing.md },
});
