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
  DISCARD_CONFIRMATION,
  LongTextField,
  showToast,
  TextField,
  useConfirm,
  useExclusiveAction,
  useSchemaForm,
} from '../../../components';
import {
  pickChangedFields,
  pickSchemaFields,
} from '../../../domain/recordForms';

/** Edits what `mission` asks of the rep. A failure keeps the sheet and the text. */
export function EditMissionSheet({ mission, onClose }) {
  const confirm = useConfirm();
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
    const { data } = await updateMission({
      missionId: mission.id,
      ...pickChangedFields(values, defaultValues),
    });
    if (data) {
      showToast({ title: 'Mission saved' });
      onClose();
    }
  });

  async function confirmClose() {
    if (!isDirty || (await confirm(DISCARD_CONFIRMATION))) {
      onClose();
    }
  }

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
