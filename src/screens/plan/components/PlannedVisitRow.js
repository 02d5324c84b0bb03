import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import {
  Chip,
  ChipRow,
  Icon,
  ListRow,
  UnplannedChip,
  VisitStatusChip,
} from '../../../components';
import { ScoreTrailing } from '../../../components/reports';
import { formatCount, formatStoreCode } from '../../../domain/formatting';
import { SKIP_REASON_LABELS } from '../../../domain/labels';
import { isVisitPlanned } from '../../../domain/planning';
import { getDisplayStatus } from '../../../domain/visitStatus';
import { selectToday } from '../../../store/deviceSlice';
import { createThemedStyles } from '../../../theme';

/** A visit of the plan. A planned one opens its actions, and any other its Visit Report. */
export function PlannedVisitRow({ visit, store, storeName, onOpenActions }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const status = getDisplayStatus(visit, useSelector(selectToday));
  const missionCount = visit.missions.length;
  const subtitle =
    status === 'skipped'
      ? [SKIP_REASON_LABELS[visit.skipReason], visit.skipNote]
          .filter(Boolean)
          .join(': ')
      : store && (store.address || formatStoreCode(store.code));
  const rowProps = isVisitPlanned(visit)
    ? { trailing: <Icon name="dots-vertical" />, onPress: onOpenActions }
    : {
        trailing: <ScoreTrailing scores={visit.scores} />,
        onPress: () =>
          navigation.navigate('VisitReport', { visitId: visit.id }),
      };

  return (
    <ListRow
      title={storeName}
      subtitle={subtitle}
      style={[styles.row, styles[status]]}
      {...rowProps}
    >
      {(status !== 'planned' || missionCount > 0) && (
        <ChipRow>
          {status !== 'planned' && <VisitStatusChip visit={visit} />}
          <UnplannedChip visit={visit} />
          {missionCount > 0 && (
            <Chip icon="target" label={formatCount(missionCount, 'mission')} />
          )}
        </ChipRow>
      )}
    </ListRow>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { paddingLeft: 10, borderLeftWidth: 4, borderLeftColor: 'transparent' },
  missed: { borderLeftColor: colors.danger },
  skipped: { borderLeftColor: colors.targetMissed },
}));
