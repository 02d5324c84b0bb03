import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { formatNumberInput } from '../../domain/numberInput';
import { Text } from '../base/Text';
import { Button } from '../controls/Button';
import { ControlledField } from '../forms/ControlledField';
import { TextField } from '../forms/TextField';

function describeValue(value, { options, kind }) {
  if (options) {
    return options.find(option => option.value === value)?.label;
  }
  return kind ? formatNumberInput(value) : value;
}

function SavedValue({ editor: { form, record }, name, fieldProps }) {
  const value = useWatch({ control: form.control, name });
  if (value === record[name]) {
    return null;
  }
  return (
    <View style={styles.savedValue}>
      <Text variant="captionStrong" color="warning" style={styles.text}>
        Currently saved: {describeValue(record[name], fieldProps) || 'nothing'}
      </Text>
      <Button
        variant="text"
        title="Use this"
        label={`Use the saved ${fieldProps.label}`}
        onPress={() =>
          form.setValue(name, record[name], {
            shouldDirty: true,
            shouldValidate: true,
          })
        }
      />
    </View>
  );
}

/**
 * A ControlledField of a record `editor`. While a refused edit is corrected, it also offers the
 * saved value that saving would replace.
 */
export function EditorField({ editor, name, as = TextField, ...props }) {
  const { control, record, refusedData } = editor;
  return (
    <View>
      <ControlledField {...props} as={as} control={control} name={name} />
      {record && refusedData && record[name] !== refusedData[name] && (
        <SavedValue editor={editor} name={name} fieldProps={props} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  savedValue: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
});
