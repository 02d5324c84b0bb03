import { PixelRatio, View } from 'react-native';
import {
  Card,
  Chip,
  ChipRow,
  Icon,
  ProgressBar,
  Text,
} from '../../../components';
import { MISSION_RULE_LABELS } from '../../../domain/labels';
import { describeOutcome } from '../../../domain/missionOutcomes';
import { createThemedStyles, radius, spacing } from '../../../theme';
import { RangePlot } from './RangePlot';

const MIN_TILE_WIDTH = 120;

function GroupTile({ label, countText, figure, progressPct, detail }) {
  const styles = useStyles();
  const flexBasis = MIN_TILE_WIDTH * PixelRatio.getFontScale();
  return (
    <View accessible style={[styles.tile, { flexBasis }]}>
      <Text variant="label">{label}</Text>
      {countText ? (
        <>
          <Text variant="caption">{countText}</Text>
          <Text variant="figure">{figure}</Text>
        </>
      ) : (
        <>
          <Text variant="value">{figure}</Text>
          <ProgressBar
            label={`${label}: ${detail}`}
            value={progressPct}
            style={styles.progress}
          />
        </>
      )}
      <Text variant="caption">{detail}</Text>
    </View>
  );
}

/** One rule's change in sales for done missions, beside that for the others. */
export function OutcomeCard({ outcome, minimumCount }) {
  const styles = useStyles();
  const rule = MISSION_RULE_LABELS[outcome.rule];
  const { verdict, requirement, difference, groups, notes } = describeOutcome(
    outcome,
    minimumCount,
  );
  return (
    <Card role="group" aria-label={rule.label}>
      <ChipRow>
        <Chip {...rule} />
      </ChipRow>
      <View style={styles.verdict}>
        <Icon name={verdict.icon} size={24} color={verdict.color} />
        <Text role="heading" variant="header" style={styles.verdictTitle}>
          {verdict.title}
        </Text>
      </View>
      {requirement && <Text variant="caption">{requirement}</Text>}
      <View style={styles.tiles}>
        {groups.map(group => (
          <GroupTile key={group.label} {...group} />
        ))}
      </View>
      {difference && (
        <View accessible style={styles.lines}>
          <View style={styles.difference}>
            <Text variant="label">Observed difference</Text>
            <Text variant="value" color={verdict.color}>
              {difference.text}
            </Text>
          </View>
          <Text variant="caption">{difference.range}</Text>
          <RangePlot positions={difference.positions} color={verdict.color} />
        </View>
      )}
      {notes.length > 0 && (
        <View style={[styles.lines, styles.notes]}>
          {notes.map(note => (
            <Text key={note} variant="caption">
              {note}
            </Text>
          ))}
        </View>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  verdict: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  verdictTitle: { flex: 1 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    gap: 2,
    padding: spacing.md,
    borderRadius: radius.input,
    backgroundColor: colors.background,
  },
  progress: { marginVertical: spacing.xs },
  difference: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  lines: { gap: spacing.xs },
  notes: { paddingTop: 10, borderTopWidth: 1, borderTopColor: colors.divider },
}));
