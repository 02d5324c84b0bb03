import { useState } from 'react';
import {
  MISSION_EDIT_SCHEMA,
  useUpdateMissionMutation,
} from '../../../src/api/missions';
import {
  describeIssue,
  pickChangedFields,
  pickSchemaFields,
  trimValues,
} from '../../../src/domain/recordForms';
import {
  Button,
  Dialog,
  Notice,
  showToast,
  TextField,
  useDiscardGuard,
} from '../../components';
import styles from './missions.module.css';

/** Edits what `mission` asks of the rep. A failure keeps the dialog and the text. */
export function EditMissionDialog({ mission, onClose }) {
  const [updateMission, { isLoading, error }] = useUpdateMissionMutation();
  const initialValues = pickSchemaFields(MISSION_EDIT_SCHEMA, mission);
  const [values, setValues] = useState(initialValues);
  const [hasTriedToSave, setHasTriedToSave] = useState(false);
  const trimmedValues = trimValues(MISSION_EDIT_SCHEMA, values);
  const changes = pickChangedFields(trimmedValues, initialValues);
  const { requestClose, confirmation } = useDiscardGuard(
    Object.keys(changes).length > 0,
    onClose,
  );
  const issues =
    MISSION_EDIT_SCHEMA.safeParse(trimmedValues, { error: describeIssue }).error
      ?.issues ?? [];

  const getFieldProps = name => ({
    value: values[name],
    error:
      hasTriedToSave && issues.find(({ path }) => path[0] === name)?.message,
    onChange: text => setValues({ ...values, [name]: text }),
  });

  async function saveMission(event) {
    event.preventDefault();
    setHasTriedToSave(true);
    if (issues.length > 0) {
      return;
    }
    const { data } = await updateMission({ missionId: mission.id, ...changes });
    if (data) {
      showToast({ title: 'Mission saved' });
      onClose();
    }
  }

  return (
    <>
      <Dialog title="Edit mission" onClose={requestClose}>
        <form noValidate className={styles.form} onSubmit={saveMission}>
          {mission.visit && mission.visit.status !== 'planned' && (
            <Notice>
              This visit has started. {mission.visit.repName} keeps the mission
              as it was at check-in.
            </Notice>
          )}
          <TextField
            data-autofocus
            required
            label="Title"
            {...getFieldProps('title')}
          />
          <TextField
            isMultiline
            rows={4}
            label="What to do"
            {...getFieldProps('requiredAction')}
          />
          <label className={styles.checkbox}>
            <input
              type="checkbox"
              checked={values.requiresPhoto}
              onChange={({ target }) =>
                setValues({ ...values, requiresPhoto: target.checked })
              }
            />
            Photo required
          </label>
          {error && (
            <Notice tone="danger">
              This change wasn’t saved. {error.message}
            </Notice>
          )}
          <Button type="submit" variant="primary" isBusy={isLoading}>
            Save mission
          </Button>
        </form>
      </Dialog>
      {confirmation}
    </>
  );
}
