import { StyleSheet, View } from 'react-native';
import { Card, Chip, Icon, Text } from '../../../components';
import { formatNumber } from '../../../domain/formatting';
import {
  formatNewMissions,
  listImportCounts,
  listMissionCounts,
} from '../../../domain/importResults';
import { spacing } from '../../../theme';

function MissionCounts({ missionCounts }) {
  return (
    <Card>
      <View style={styles.row}>
        <Icon name="target" color="primary" size={22} />
        <Text variant="rowTitle" style={styles.title}>
          {formatNewMissions(missionCounts)}
        </Text>
      </View>
      {listMissionCounts(missionCounts).map(({ label, tone, count }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${formatNumber(count)}`}
          style={[styles.row, styles.spread]}
        >
          <Chip label={label} tone={tone} />
          <Text variant="value" color={count > 0 ? 'text' : 'textSecondary'}>
            {formatNumber(count)}
          </Text>
        </View>
      ))}
    </Card>
  );
}

/** The row counts of a previewed or finished import, and for sales its new missions per rule. */
export function ResultCounts({ result }) {
  return (
    <>
      <View style={styles.tiles}>
        {listImportCounts(result).map(({ label, count, color }) => (
          <Card
            key={label}
            accessible
            aria-label={`${label}: ${formatNumber(count)}`}
            style={styles.tile}
          >
            <Text variant="caption">{label}</Text>
            <Text variant="figure" color={count > 0 ? color : 'textSecondary'}>
              {formatNumber(count)}
            </Text>
          </Card>
        ))}
      </View>
      {result.missionCounts && (
        <MissionCounts missionCounts={result.missionCounts} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  tile: { flexGrow: 1, flexBasis: '40%', gap: 2, paddingVertical: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  spread: { justifyContent: 'space-between' },
  title: { flex: 1 },
});
