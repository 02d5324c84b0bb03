import { StyleSheet, View } from 'react-native';
import { IconButton, RowGroup } from '../../../components';
import { spacing } from '../../../theme';
import { FieldSummary } from './FieldSummary';

/** The field at `index` of `fields`, above its actions. `onMove` gets 1 or -1. */
export function FieldCard({
  fields,
  index,
  canDuplicate,
  onEdit,
  onMove,
  onDuplicate,
  onDelete,
}) {
  const field = fields[index];
  return (
    <RowGroup>
      <FieldSummary field={field} fields={fields} onPress={onEdit} />
      <View style={styles.actions}>
        <IconButton
          icon="arrow-up"
          size={20}
          label={`Move ${field.label} up`}
          isDisabled={index === 0}
          onPress={() => onMove(-1)}
        />
        <IconButton
          icon="arrow-down"
          size={20}
          label={`Move ${field.label} down`}
          isDisabled={index === fields.length - 1}
          onPress={() => onMove(1)}
        />
        <IconButton
          icon="content-copy"
          size={20}
          label={`Duplicate ${field.label}`}
          isDisabled={!canDuplicate}
          onPress={onDuplicate}
          style={styles.firstTrailingAction}
        />
        <IconButton
          icon="trash-can-outline"
          size={20}
          label={`Delete ${field.label}`}
          onPress={onDelete}
        />
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
  firstTrailingAction: { marginLeft: 'auto' },
});
