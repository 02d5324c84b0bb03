import { useNavigation } from '@react-navigation/native';
import { formatCount, formatDate } from '../../domain/formatting';
import { SKIP_REASON_LABELS } from '../../domain/labels';
import { ChipRow } from '../display/ChipRow';
import { ListRow } from '../layout/ListRow';
import { FlagChips } from '../visits/FlagChips';
import { UnplannedChip } from '../visits/UnplannedChip';
import { VisitStatusChip } from '../visits/VisitStatusChip';
import { ScoreTrailing } from './ScoreTrailing';

/** A report's `visit`, which opens its Visit Report; `isStoreShown` puts the store before the date. */
export function VisitRow({ visit, isStoreShown = false }) {
  const navigation = useNavigation();
  const dateText = formatDate(visit.date);
  const details = [
    isStoreShown && dateText,
    visit.repName,
    visit.status === 'skipped' && SKIP_REASON_LABELS[visit.skipReason],
    !isStoreShown &&
      visit.photoCount > 0 &&
      formatCount(visit.photoCount, 'photo'),
  ];
  return (
    <ListRow
      title={isStoreShown ? visit.storeName : dateText}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={<ScoreTrailing scores={visit.scores} />}
      onPress={() => navigation.navigate('VisitReport', { visitId: visit.id })}
    >
      <ChipRow>
        <VisitStatusChip visit={visit} />
        <UnplannedChip visit={visit} />
        <FlagChips flags={visit.flags} />
      </ChipRow>
    </ListRow>
  );
}
