import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import uuid from 'react-native-uuid';
import { zFormField } from '../../../api/generated/schemas';
import { MAXIMUM_FIELD_COUNT } from '../../../api/limits';
import {
  Button,
  Card,
  FieldError,
  showToast,
  Text,
  useConfirm,
} from '../../../components';
import { NEW_FIELD } from '../../../domain/fieldDraft';
import {
  deleteField,
  describeDetachedFields,
  duplicateField,
  moveField,
} from '../../../domain/formDefinition';
import { FieldCard } from './FieldCard';
import { FieldSheet } from './FieldSheet';

const MAX_LABEL_LENGTH = zFormField.shape.label.maxLength;

/** Edits a form's fields, its `value`, as cards that go directly in a ScrollBody. */
export function FieldList({ value: fields, onChange, error }) {
  const confirm = useConfirm();
  const [editedField, setEditedField] = useState(null);
  const canAddField = fields.length < MAXIMUM_FIELD_COUNT;

  function requestMove(index, offset) {
    const result = moveField(fields, index, offset);
    if (result.error) {
      showToast({ tone: 'warning', title: 'Not moved', message: result.error });
      return;
    }
    onChange(result.fields);
    AccessibilityInfo.announceForAccessibility(
      `Moved to position ${index + offset + 1} of ${fields.length}`,
    );
  }

  async function confirmDeletion({ id, label }) {
    const result = deleteField(fields, id);
    const isConfirmed = await confirm({
      title: `Delete “${label}”?`,
      message: describeDetachedFields(result.detachedFields),
      confirmLabel: 'Delete field',
      isDestructive: true,
    });
    if (isConfirmed) {
      onChange(result.fields);
    }
  }

  return (
    <>
      {fields.map((field, index) => (
        <FieldCard
          key={field.id}
          fields={fields}
          index={index}
          canDuplicate={canAddField}
          onEdit={() => setEditedField(field)}
          onMove={offset => requestMove(index, offset)}
          onDuplicate={() =>
            onChange(duplicateField(fields, index, uuid.v4(), MAX_LABEL_LENGTH))
          }
          onDelete={() => confirmDeletion(field)}
        />
      ))}
      {fields.length === 0 && (
        <Card>
          <Text color="textSecondary">
            Ask for a text, a number, a yes or no, a choice, a photo or a date.
          </Text>
          <FieldError message={error} />
        </Card>
      )}
      <Button
        variant="secondary"
        icon="plus"
        title={
          canAddField ? 'Add field' : `At most ${MAXIMUM_FIELD_COUNT} fields`
        }
        isDisabled={!canAddField}
        onPress={() => setEditedField({ id: uuid.v4(), ...NEW_FIELD })}
      />
      {editedField && (
        <FieldSheet
          field={editedField}
          fields={fields}
          onChange={onChange}
          onClose={() => setEditedField(null)}
        />
      )}
    </>
  );
}
