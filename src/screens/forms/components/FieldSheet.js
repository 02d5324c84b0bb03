import { useEffect } from 'react';
import { zFormField } from '../../../api/generated/schemas';
import {
  BottomSheet,
  Button,
  ControlledField,
  FieldError,
  FieldRow,
  NumberField,
  OptionField,
  TextField,
  useConfirm,
  useExclusiveAction,
  useGuardedClose,
  useSchemaForm,
} from '../../../components';
import {
  buildField,
  createFieldDraft,
  findFieldErrors,
  mapRenamedOptions,
} from '../../../domain/fieldDraft';
import {
  describeDetachedFields,
  findField,
  listConditionSources,
  saveField,
} from '../../../domain/formDefinition';
import { FIELD_TYPE_LABELS } from '../../../domain/labels';
import { ChoiceList } from './ChoiceList';
import { ConditionFields } from './ConditionFields';
import { RequiredSwitch } from './RequiredSwitch';

const draftSchema = zFormField.pick({ label: true }).loose();

const TYPE_OPTIONS = Object.entries(FIELD_TYPE_LABELS).map(
  ([value, { label }]) => ({ value, label }),
);
const LIMIT_PROPS = {
  as: NumberField,
  kind: 'signedDecimal',
  placeholder: 'None',
};

/** Edits `field`, which is new unless it is in `fields`. `onChange` gets all of the form's fields. */
export function FieldSheet({ field, fields, onChange, onClose }) {
  const confirm = useConfirm();
  const form = useSchemaForm({
    schema: draftSchema,
    defaultValues: createFieldDraft(field),
    findErrors: draft => findFieldErrors(draft, fields),
  });
  const { control, trigger } = form;
  const { errors, isDirty, isSubmitted } = form.formState;
  const [type, minimum, sourceId] = form.watch(['type', 'minimum', 'sourceId']);
  const isNew = !findField(fields, field.id);

  // An edit revalidates only its own input, and these values decide the errors of others.
  useEffect(() => {
    if (isSubmitted) {
      trigger();
    }
  }, [isSubmitted, trigger, type, minimum, sourceId]);

  async function applyDraft(draft) {
    const result = saveField(
      fields,
      buildField(draft),
      mapRenamedOptions(draft),
    );
    const message = describeDetachedFields(result.detachedFields);
    const request = {
      title: 'Remove an answer that is in use?',
      message,
      confirmLabel: 'Change anyway',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    };
    if (!message || (await confirm(request))) {
      onChange(result.fields);
      onClose();
    }
  }
  const submitDraft = useExclusiveAction(form.handleSubmit(applyDraft));

  const confirmClose = useGuardedClose(isDirty, onClose);

  return (
    <BottomSheet
      isOpen
      title={isNew ? 'New field' : 'Edit field'}
      onClose={confirmClose}
      footer={
        <>
          <FieldError
            message={
              Object.keys(errors).length > 0 && 'Correct the marked fields.'
            }
          />
          <Button
            title={isNew ? 'Add to form' : 'Update field'}
            onPress={() => submitDraft()}
          />
        </>
      }
    >
      <ControlledField
        as={TextField}
        control={control}
        name="label"
        label="Label"
        placeholder="What should the rep answer?"
        isRequired
      />
      <ControlledField
        as={OptionField}
        control={control}
        name="type"
        label="Type"
        options={TYPE_OPTIONS}
      />
      {type === 'number' && (
        <FieldRow>
          <ControlledField
            {...LIMIT_PROPS}
            control={control}
            name="minimum"
            label="Minimum"
          />
          <ControlledField
            {...LIMIT_PROPS}
            control={control}
            name="maximum"
            label="Maximum"
          />
        </FieldRow>
      )}
      {type === 'single_choice' && (
        <ControlledField as={ChoiceList} control={control} name="choices" />
      )}
      <ControlledField
        as={RequiredSwitch}
        control={control}
        name="required"
        isConditional={sourceId !== null}
      />
      <ConditionFields
        form={form}
        sources={listConditionSources(fields, field.id)}
        sourceId={sourceId}
      />
    </BottomSheet>
  );
}
