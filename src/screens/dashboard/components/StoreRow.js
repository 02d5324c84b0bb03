import { useNavigation } from '@react-navigation/native';
import { Chip, ChipRow, ListRow } from '../../../components';
import { ScoreTrailing } from '../../../components/reports';
import {
  formatCount,
  formatNumber,
  formatPercent,
  formatStoreCode,
} from '../../../domain/formatting';
import { SCORE_LABELS } from '../../../domain/labels';
import { listMissedTargets } from '../../../domain/reports';

const MAXIMUM_SCORE_CHIP_COUNT = 2;

function listChips({ scores, flaggedCount, isDeleted }, targets) {
  const missedKeys = listMissedTargets(scores, targets);
  return [
    ...missedKeys.slice(0, MAXIMUM_SCORE_CHIP_COUNT).map(key => ({
      tone: 'danger',
      icon: SCORE_LABELS[key].icon,
      label: `${SCORE_LABELS[key].label} ${formatPercent(scores[key])}`,
    })),
    flaggedCount > 0 && {
      tone: 'warning',
      icon: 'flag-outline',
      label: `${formatNumber(flaggedCount)} flagged`,
    },
    isDeleted && { label: 'Deleted' },
  ].filter(Boolean);
}

function describeVisits({ doneCount, plannedCount, unplannedCount }) {
  const texts = [
    plannedCount > 0 &&
      `${formatNumber(doneCount)} of ${formatCount(plannedCount, 'visit')} done`,
    unplannedCount > 0 && `${formatNumber(unplannedCount)} unplanned`,
  ];
  return texts.filter(Boolean).join(' · ') || 'No visits';
}

/** A report's store summary, which opens the Store Report. */
export function StoreRow({ store, targets, period }) {
  const navigation = useNavigation();
  const chips = listChips(store, targets);
  return (
    <ListRow
      title={store.name}
      subtitle={`${formatStoreCode(store.code)} · ${describeVisits(store)}`}
      trailing={<ScoreTrailing scores={store.scores} />}
      onPress={() =>
        navigation.navigate('StoreReport', { storeId: store.id, period })
      }
    >
      {chips.length > 0 && (
        <ChipRow>
          {chips.map(chip => (
            <Chip key={chip.label} {...chip} />
          ))}
        </ChipRow>
      )}
    </ListRow>
  );
}
