import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import { z } from 'zod';
import {
  showSaveFailure,
  useDiscardGuard,
  useExclusiveAction,
  useSaveEdits,
  useSchemaForm,
} from '../../components';
import { formatCount } from '../../domain/formatting';
import {
  expandPlan,
  findPlanErrors,
  getLimitError,
} from '../../domain/planning';
import { selectToday } from '../../store/deviceSlice';
import { selectVisitsByDate } from '../../store/planSelectors';
import { discardFailedItems } from '../../store/recordThunks';
import { selectFailedItems } from '../../store/syncSlice';
import { buildCreation } from './visitEdits';

const planSchema = z.object({
  repId: z.string().nullable(),
  storeIds: z.array(z.string()),
  date: z.string(),
  intervalWeeks: z.number(),
  endDate: z.string().nullable(),
  isDuplicateAdded: z.boolean(),
});

function buildDefaultValues({ repId, storeIds = [], date }, reps, today) {
  const rep = reps.length === 1 ? reps[0] : reps.find(({ id }) => id === repId);
  return {
    repId: rep?.id ?? null,
    storeIds,
    date: date > today ? date : today,
    intervalWeeks: 0,
    endDate: null,
    isDuplicateAdded: false,
  };
}

/** The state and the save action of PlanVisitsScreen, for the active `reps`. */
export function usePlanForm(reps) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const saveEdits = useSaveEdits();
  const { id, refusedData, isFromPlan, ...presets } = useRoute().params;
  const today = useSelector(selectToday);
  const failedItem = useSelector(state =>
    selectFailedItems(state).find(item => item.recordId === id),
  );
  const form = useSchemaForm({
    schema: planSchema,
    defaultValues: buildDefaultValues(
      refusedData
        ? { ...refusedData, storeIds: [refusedData.storeId] }
        : presets,
      reps,
      today,
    ),
    findErrors: values => findPlanErrors(values, today, reps),
  });
  const allowLeave = useDiscardGuard(form.formState.isDirty);
  const plan = useWatch({ control: form.control });
  // While it saves and leaves, the screen must not find its own visits as duplicates.
  const [frozenVisitsByDate, setFrozenVisitsByDate] = useState(null);
  const visitsByDate = useSelector(
    state => frozenVisitsByDate ?? selectVisitsByDate(state),
  );

  // A field's error can depend on another field, and the form revalidates only the changed one.
  const {
    trigger,
    formState: { isSubmitted },
  } = form;
  useEffect(() => {
    if (isSubmitted) {
      trigger();
    }
  }, [isSubmitted, trigger, plan]);

  const limitError = getLimitError(plan);
  const { newVisits, duplicates } = useMemo(() => {
    const visits = limitError ? [] : expandPlan(plan, visitsByDate);
    return {
      newVisits: visits.filter(
        visit => plan.isDuplicateAdded || !visit.existingVisit,
      ),
      duplicates: visits.flatMap(visit => visit.existingVisit ?? []),
    };
  }, [plan, limitError, visitsByDate]);

  async function savePlan({ date, repId }) {
    setFrozenVisitsByDate(visitsByDate);
    const toastTitle = `${formatCount(newVisits.length, 'visit')} planned`;
    if (!(await saveEdits(newVisits.map(buildCreation), toastTitle))) {
      setFrozenVisitsByDate(null);
      return;
    }
    if (failedItem) {
      await dispatch(discardFailedItems([failedItem])).catch(showSaveFailure);
    }
    allowLeave();
    if (isFromPlan) {
      navigation.popTo('Tabs', { screen: 'Plan', params: { date, repId } });
    } else {
      navigation.goBack();
    }
  }

  return {
    form,
    plan,
    limitError,
    newVisits,
    duplicates,
    refusalMessage: failedItem?.lastError,
    isSaving: frozenVisitsByDate !== null,
    submitPlan: useExclusiveAction(form.handleSubmit(savePlan)),
  };
}
