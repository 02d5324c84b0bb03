import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { Field } from './Field';
import { InputFrame } from './InputFrame';

/** A Field for one of a few `options` (`{ value, label }`), on the platform's picker. */
export function OptionField({
  value,
  onChange,
  options,
  placeholder = 'Choose',
  isDisabled = false,
  ...fieldProps
}) {
  const { OptionPicker } = useServices().pickers;
  return (
    <Field {...fieldProps}>
      <InputFrame isDanger={Boolean(fieldProps.error)} isDisabled={isDisabled}>
        <View style={styles.picker}>
          <OptionPicker
            label={fieldProps.label}
            value={value ?? null}
            options={options}
            placeholder={placeholder}
            isDisabled={isDisabled}
            onChange={onChange}
          />
        </View>
      </InputFrame>
    </Field>
  );
}

const styles = StyleSheet.create({ picker: { flex: 1 } });
