import { useState } from 'react';
import {
  MISSION_EDIT_SCHEMA,
  useUpdateMissionMutation,
} from '../../../api/missions';
import {
  Banner,
  BottomSheet,
  Button,
  Checkbox,
  ControlledField,
  LongTextField,
  showToast,
  TextField,
  useExclusiveAction,
  useGuardedClose,
  useOverwriteGuard,
  useSchemaForm,
} from '../../../components';
import {
  pickChangedFields,
  pickSchemaFields,
} from '../../../domain/recordForms';

/** Edits what `mission` asks of the rep. A failure keeps the sheet and the text. */
export function EditMissionSheet({ mission, onClose }) {
  const confirmChanges = useOverwriteGuard('mission');
  const [updateMission, { isLoading, error }] = useUpdateMissionMutation();
  const [defaultValues] = useState(() =>
    pickSchemaFields(MISSION_EDIT_SCHEMA, mission),
  );
  const { control, handleSubmit, formState } = useSchemaForm({
    schema: MISSION_EDIT_SCHEMA,
    defaultValues,
  });
  const { isDirty } = formState;

  const saveMission = useExclusiveAction(async values => {
    const changes = pickChangedFields(values, defaultValues);
    if (!(await confirmChanges(changes, defaultValues, mission))) {
      return;
    }
    const { data } = await updateMission({ missionId: mission.id, ...changes });
    if (data) {
      showToast({ title: 'Mission saved' });
      onClose();
    }
  });

  const confirmClose = useGuardedClose(isDirty, onClose);

  return (
    <BottomSheet
      isOpen
      title="Edit mission"
      onClose={confirmClose}
      footer={
        <>
          {error && (
            <Banner
              tone="danger"
              title="This change wasn’t saved"
              message={error.message}
            />
          )}
          <Button
            title="Save mission"
            isLoading={isLoading}
            onPress={handleSubmit(saveMission)}
          />
        </>
      }
    >
      {mission.visit && mission.visit.status !== 'planned' && (
        <Banner
          title="This visit has started"
          message={`${mission.visit.repName} keeps the mission as it was at check-in.`}
        />
      )}
      <ControlledField
        as={TextField}
        control={control}
        name="title"
        label="Title"
        isRequired
      />
      <ControlledField
        as={LongTextField}
        control={control}
        name="requiredAction"
        label="What to do"
      />
      <ControlledField
        as={Checkbox}
        control={control}
        name="requiresPhoto"
        label="Photo required"
      />
    </BottomSheet>
  );
}
