import { useSelector } from 'react-redux';
import {
  Banner,
  Button,
  ControlledField,
  DateField,
  EmptyState,
  FieldGroup,
  Footer,
  Header,
  Screen,
  ScrollBody,
  SegmentedControl,
  SelectField,
} from '../../components';
import { formatCount } from '../../domain/formatting';
import { selectStores } from '../../store/catalogSelectors';
import { selectToday } from '../../store/deviceSlice';
import { selectActiveReps } from '../../store/planSelectors';
import { DuplicateWarning } from './components/DuplicateWarning';
import { PlanSummary } from './components/PlanSummary';
import { StoresField } from './components/StoresField';
import { usePlanForm } from './usePlanForm';
import { useRepOptions } from './useRepOptions';

const REPEAT_OPTIONS = [
  { value: 0, label: 'Does not repeat' },
  { value: 1, label: 'Every week' },
  { value: 2, label: 'Every 2 weeks' },
  { value: 4, label: 'Every 4 weeks' },
];
const DUPLICATE_OPTIONS = [
  { value: false, label: 'Leave out' },
  { value: true, label: 'Add anyway', tone: 'warning' },
];
const HEADER = <Header title="Plan visits" />;

/** Returns the Footer props of the note above the button, which stays in view on a small phone. */
function getFooterNote({ form, plan, limitError, newVisits, duplicates }) {
  const problem =
    limitError ??
    (Object.keys(form.formState.errors).length > 0 &&
      'Correct the marked fields to plan.');
  if (problem) {
    return { hint: problem, hintColor: 'danger' };
  }
  if (duplicates.length === 0) {
    return {};
  }
  const outcome = plan.isDuplicateAdded ? 'included' : 'left out';
  return {
    hint:
      newVisits.length === 0
        ? 'Every visit is a duplicate. Change the plan, or add them anyway.'
        : `${formatCount(duplicates.length, 'duplicate')} ${outcome}.`,
    hintColor: 'warning',
  };
}

function PlanForm({ reps }) {
  const today = useSelector(selectToday);
  const planForm = usePlanForm(reps);
  const { plan, limitError, newVisits, duplicates, refusalMessage } = planForm;
  const { control } = planForm.form;
  const repOptions = useRepOptions(reps, plan.date);
  const isRepeated = plan.intervalWeeks > 0;
  const isAllOmitted = newVisits.length === 0 && duplicates.length > 0;

  return (
    <Screen
      header={HEADER}
      footer={
        <Footer {...getFooterNote(planForm)}>
          <Button
            title={
              newVisits.length > 0
                ? `Plan ${formatCount(newVisits.length, 'visit')}`
                : 'Plan visits'
            }
            isDisabled={isAllOmitted || limitError !== null}
            isLoading={planForm.isSaving}
            onPress={() => planForm.submitPlan()}
          />
        </Footer>
      }
    >
      <ScrollBody>
        {refusalMessage ? (
          <Banner
            tone="danger"
            title="This visit wasn’t planned"
            message={refusalMessage}
          />
        ) : null}
        <FieldGroup>
          <ControlledField
            as={SelectField}
            control={control}
            name="repId"
            label="Rep"
            isRequired
            options={repOptions}
            hint={
              repOptions.find(({ value }) => value === plan.repId)?.description
            }
          />
          <ControlledField as={StoresField} control={control} name="storeIds" />
        </FieldGroup>
        <FieldGroup>
          <ControlledField
            as={DateField}
            control={control}
            name="date"
            label={isRepeated ? 'First date' : 'Date'}
            isRequired
            minimumDate={today}
          />
          <ControlledField
            as={SelectField}
            control={control}
            name="intervalWeeks"
            label="Repeat"
            options={REPEAT_OPTIONS}
          />
          {isRepeated && (
            <ControlledField
              as={DateField}
              control={control}
              name="endDate"
              label="End date"
              isRequired
              minimumDate={plan.date}
            />
          )}
        </FieldGroup>
        {duplicates.length > 0 && (
          <FieldGroup>
            <DuplicateWarning existingVisits={duplicates} />
            <ControlledField
              as={SegmentedControl}
              control={control}
              name="isDuplicateAdded"
              label="Duplicates"
              options={DUPLICATE_OPTIONS}
            />
          </FieldGroup>
        )}
        {newVisits.length > 0 && (
          <PlanSummary
            plan={plan}
            visitCount={newVisits.length}
            omittedCount={plan.isDuplicateAdded ? 0 : duplicates.length}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}

/**
 * Plans new visits. The route's params preset `date`, `repId` and `storeIds`, or hold the `id` and
 * `refusedData` of a refused visit to replace. With `isFromPlan`, the Plan tab then shows them.
 */
export function PlanVisitsScreen({ navigation }) {
  const reps = useSelector(selectActiveReps);
  const hasStores = useSelector(state => selectStores(state).length > 0);
  if (hasStores && reps.length > 0) {
    return <PlanForm reps={reps} />;
  }
  const { screenName, actionTitle, ...emptyState } = hasStores
    ? {
        icon: 'account-plus-outline',
        title: 'Invite a rep first',
        actionTitle: 'Open Team',
        screenName: 'Team',
      }
    : {
        icon: 'storefront-outline',
        title: 'Add your stores first',
        actionTitle: 'Open Stores',
        screenName: 'Stores',
      };
  return (
    <Screen header={HEADER}>
      <ScrollBody>
        <EmptyState
          {...emptyState}
          message="A visit needs a store and an active rep."
          action={{
            title: actionTitle,
            onPress: () => navigation.navigate(screenName),
          }}
        />
      </ScrollBody>
    </Screen>
  );
}
