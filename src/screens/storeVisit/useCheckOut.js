import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import {
  showSaveFailure,
  useConfirm,
  useExclusiveAction,
} from '../../components';
import {
  getVisitDurationS,
  MINIMUM_VISIT_DURATION_S,
} from '../../domain/flags';
import { formatDuration } from '../../domain/formatting';
import { FLAG_LABELS } from '../../domain/labels';
import { useServices } from '../../services/ServicesContext';
import { checkOut } from '../../store/visitThunks';

/** Returns a function that checks out of a visit whose tasks are done, and opens its summary. */
export function useCheckOut(visit, { checkIn, checkOutAt }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { clock, haptics } = useServices();

  function confirmDuration() {
    const durationS = getVisitDurationS(checkIn, clock.now());
    if (checkOutAt !== null || durationS >= MINIMUM_VISIT_DURATION_S) {
      return true;
    }
    haptics.triggerWarning();
    return confirm({
      title: `Check out after ${formatDuration(durationS)}?`,
      message: `A visit under ${formatDuration(MINIMUM_VISIT_DURATION_S)} is flagged “${FLAG_LABELS.short_visit.label}”.`,
      confirmLabel: 'Check out anyway',
      cancelLabel: 'Keep working',
    });
  }

  return useExclusiveAction(async () => {
    if (!(await confirmDuration())) {
      return;
    }
    try {
      if (visit.status !== 'completed') {
        await dispatch(checkOut(visit.id));
      }
      navigation.navigate('VisitSummary', { visitId: visit.id });
    } catch (error) {
      showSaveFailure(error);
    }
  });
}
