import { useSelector } from 'react-redux';
import { z } from 'zod';
import {
  Banner,
  Button,
  ControlledField,
  DateField,
  SelectField,
  Text,
  useExclusiveAction,
  useSaveEdits,
  useSchemaForm,
} from '../../../components';
import { zVisitPlan } from '../../../api/generated/schemas';
import { formatCount, formatShortDate } from '../../../domain/formatting';
import {
  findMoveDuplicates,
  getDateError,
  getRepError,
} from '../../../domain/planning';
import { selectToday } from '../../../store/deviceSlice';
import {
  selectActiveReps,
  selectVisitsByDate,
} from '../../../store/planSelectors';
import { describeMissionReturn } from '../planTexts';
import { useRepOptions } from '../useRepOptions';
import { buildMove, buildReassignment } from '../visitEdits';
import { DuplicateWarning } from './DuplicateWarning';

const changeSchema = z.object({
  repId: z.string().nullable(),
  date: zVisitPlan.shape.date,
});

/** Moves `visits`, which share a rep and a date, or with `isReassignment` gives them to another rep. */
export function ChangeVisitsForm({
  isReassignment,
  visits,
  description,
  buttonTitle,
}) {
  const [{ repId: currentRepId, date: currentDate }] = visits;
  const saveEdits = useSaveEdits();
  const today = useSelector(selectToday);
  const visitsByDate = useSelector(selectVisitsByDate);
  const reps = useSelector(selectActiveReps);
  const { control, watch, handleSubmit, formState } = useSchemaForm({
    schema: changeSchema,
    defaultValues: {
      repId: isReassignment ? null : currentRepId,
      date: currentDate < today ? today : currentDate,
    },
    findErrors: values => ({
      repId: isReassignment && getRepError(values.repId, reps),
      date:
        !isReassignment && values.date === currentDate
          ? 'Choose a different date.'
          : getDateError(values.date, today),
    }),
  });
  const date = watch('date');
  const repOptions = useRepOptions(reps, date);
  const duplicates = findMoveDuplicates(visits, date, visitsByDate);
  const missionNotice = isReassignment && describeMissionReturn(visits);

  function saveChange(values) {
    const countText = formatCount(visits.length, 'visit');
    if (isReassignment) {
      return saveEdits(
        visits.flatMap(visit => buildReassignment(visit, values)),
        `${countText} reassigned`,
      );
    }
    return saveEdits(
      visits.map(visit => buildMove(visit, values.date)),
      `${countText} moved to ${formatShortDate(values.date)}`,
    );
  }
  const submitChange = useExclusiveAction(handleSubmit(saveChange));

  return (
    <>
      <Text color="textSecondary">{description}</Text>
      {isReassignment && (
        <ControlledField
          as={SelectField}
          control={control}
          name="repId"
          label="New rep"
          options={repOptions.filter(option => option.value !== currentRepId)}
          emptyTitle="There is no other active rep"
        />
      )}
      <ControlledField
        as={DateField}
        control={control}
        name="date"
        label={isReassignment ? 'Date' : 'New date'}
        minimumDate={today}
      />
      {duplicates.length > 0 && (
        <DuplicateWarning existingVisits={duplicates} />
      )}
      {missionNotice && (
        <Banner
          icon="target"
          title={missionNotice}
          message="Reassign missions from the Missions tab."
        />
      )}
      <Button
        title={duplicates.length > 0 ? `${buttonTitle} anyway` : buttonTitle}
        isLoading={formState.isSubmitting}
        onPress={() => submitChange()}
      />
    </>
  );
}
