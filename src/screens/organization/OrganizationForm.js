import { useDispatch, useSelector } from 'react-redux';
import { zOrganizationInput, zScoreTargets } from '../../api/generated/schemas';
import { useSaveOrganizationMutation } from '../../api/organization';
import {
  ControlledField,
  FieldGroup,
  FieldRow,
  NumberField,
  SectionTitle,
  SelectField,
  ServerFormScreen,
  showToast,
  Text,
  TextField,
  useOverwriteGuard,
  useSchemaForm,
} from '../../components';
import { SCORE_LABELS } from '../../domain/labels';
import { flattenSettings, mergeSettings } from '../../domain/organization';
import { pickSchemaFields } from '../../domain/recordForms';
import { selectOrganization } from '../../store/sessionSlice';
import { syncNow } from '../../store/sessionThunks';

const SCORE_NAMES = Object.keys(zScoreTargets.shape);

// The operator can have set an alias or a former currency, which the server's lists omit.
function includeValue(options, value) {
  return options.some(option => option.value === value)
    ? options
    : [{ value, label: value }, ...options];
}

export function OrganizationForm({ header, timeZones, currencies }) {
  const dispatch = useDispatch();
  const confirmChanges = useOverwriteGuard('organization');
  const [saveOrganization] = useSaveOrganizationMutation();
  const settings = pickSchemaFields(
    zOrganizationInput,
    useSelector(selectOrganization),
  );
  const form = useSchemaForm({
    schema: zOrganizationInput,
    defaultValues: settings,
  });
  const { control } = form;
  const { defaultValues } = form.formState;

  async function saveSettings(values) {
    const mergedSettings = mergeSettings(values, defaultValues, settings);
    const versions = [mergedSettings, defaultValues, settings];
    if (!(await confirmChanges(...versions.map(flattenSettings)))) {
      return false;
    }
    const { error } = await saveOrganization(mergedSettings);
    if (error) {
      form.setError('root', { message: error.message });
      return false;
    }
    await dispatch(syncNow());
    showToast({ title: 'Settings saved' });
    return true;
  }

  return (
    <ServerFormScreen
      header={header}
      form={form}
      submitTitle="Save settings"
      onSubmit={saveSettings}
    >
      <FieldGroup>
        <ControlledField
          as={TextField}
          control={control}
          name="name"
          label="Name"
          autoCapitalize="words"
          isRequired
        />
        <ControlledField
          as={SelectField}
          control={control}
          name="timeZone"
          label="Time zone"
          hint="Decides when a day ends in plans and reports."
          options={includeValue(timeZones, defaultValues.timeZone)}
        />
        <ControlledField
          as={SelectField}
          control={control}
          name="currency"
          label="Currency"
          hint="Changing it doesn’t convert any price."
          options={includeValue(currencies, defaultValues.currency)}
        />
      </FieldGroup>
      <SectionTitle title="Score targets" />
      <FieldGroup>
        <Text variant="caption">
          Leave one blank for no target. A visit keeps the targets that it had
          at check-in.
        </Text>
        <FieldRow>
          {SCORE_NAMES.map(name => (
            <ControlledField
              key={name}
              as={NumberField}
              control={control}
              name={`scoreTargets.${name}`}
              label={SCORE_LABELS[name].label}
              unit="%"
              placeholder="None"
            />
          ))}
        </FieldRow>
      </FieldGroup>
    </ServerFormScreen>
  );
}
