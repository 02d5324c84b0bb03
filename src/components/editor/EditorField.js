import { formatNumberInput } from '../../domain/numberInput';
import { ControlledField } from '../forms/ControlledField';
import { TextField } from '../forms/TextField';

function describeValue(value, { options, kind }) {
  if (options) {
    return options.find(option => option.value === value)?.label;
  }
  return kind ? formatNumberInput(value) : value;
}

/**
 * A ControlledField of a record `editor`. While a refused edit is corrected, its hint shows the
 * saved value that saving would replace.
 */
export function EditorField({ editor, name, as = TextField, hint, ...props }) {
  const { control, record, refusedData } = editor;
  const isReplacing =
    record && refusedData && record[name] !== refusedData[name];
  return (
    <ControlledField
      {...props}
      as={as}
      control={control}
      name={name}
      hint={
        isReplacing
          ? `Currently saved: ${describeValue(record[name], props) || 'nothing'}`
          : hint
      }
    />
  );
}
