import {
  Avatar,
  ChipRow,
  FlagChips,
  ListRow,
  Text,
  UnplannedChip,
  useOpenVisit,
  VisitStatusChip,
} from '../../../components';
import { formatPercent } from '../../../domain/formatting';
import { SKIP_REASON_LABELS } from '../../../domain/labels';

export function HistoryRow({ visit }) {
  const { store } = visit;
  const openVisit = useOpenVisit();
  return (
    <ListRow
      leading={<Avatar name={store.name} size={40} />}
      title={store.name}
      subtitle={
        visit.status === 'skipped'
          ? SKIP_REASON_LABELS[visit.skipReason]
          : store.address
      }
      trailing={
        visit.scores ? (
          <Text variant="value">
            {formatPercent(visit.scores.overallScorePct)}
          </Text>
        ) : undefined
      }
      onPress={() => openVisit(visit)}
    >
      <ChipRow>
        <VisitStatusChip visit={visit} />
        <UnplannedChip visit={visit} />
        <FlagChips flags={visit.flags} />
      </ChipRow>
    </ListRow>
  );
}
