import { useWatch } from 'react-hook-form';
import {
  ControlledField,
  SegmentedField,
  TextField,
} from '../../../components';
import { ROLE_LABELS } from '../../../domain/labels';

const ROLE_OPTIONS = Object.entries(ROLE_LABELS).map(([value, label]) => ({
  value,
  label,
}));
const ROLE_HINTS = {
  rep: 'Visits stores and sees only their own visits.',
  supervisor: 'Plans visits, reads reports and changes the setup.',
};

/** The name and role inputs of a react-hook-form `control`. */
export function MemberFields({ control }) {
  const role = useWatch({ control, name: 'role' });
  return (
    <>
      <ControlledField
        as={TextField}
        control={control}
        name="displayName"
        label="Name"
        autoCapitalize="words"
        autoCorrect={false}
        isRequired
      />
      <ControlledField
        as={SegmentedField}
        control={control}
        name="role"
        label="Role"
        options={ROLE_OPTIONS}
        hint={ROLE_HINTS[role]}
      />
    </>
  );
}
