import { Chip, ChipRow, ListRow } from '../../../components';
import {
  describeCondition,
  describeField,
} from '../../../domain/formDefinition';
import { FIELD_TYPE_LABELS } from '../../../domain/labels';

/** A ListRow with the type and rules of `field`, one of `fields`. */
export function FieldSummary({ field, fields, onPress }) {
  const { type, label, required, showIf } = field;
  return (
    <ListRow
      icon={FIELD_TYPE_LABELS[type].icon}
      title={label}
      subtitle={describeField(field)}
      onPress={onPress}
    >
      {(required || showIf) && (
        <ChipRow>
          {required && <Chip tone="info" label="Required" />}
          {showIf && (
            <Chip
              icon="source-branch"
              label={describeCondition(fields, showIf)}
            />
          )}
        </ChipRow>
      )}
    </ListRow>
  );
}
