import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { describeRange } from '../../domain/formAnswers';
import { spacing } from '../../theme';
import { Button } from '../controls/Button';
import { YesNo } from '../controls/YesNo';
import { DateField } from '../forms/DateField';
import { Field } from '../forms/Field';
import { NumberField } from '../forms/NumberField';
import { OptionField } from '../forms/OptionField';
import { LongTextField } from './LongTextField';

function ClearButton({ label, isRequired, value, onChange }) {
  return isRequired || value === null ? null : (
    <Button
      title="Clear answer"
      label={`Clear ${label}`}
      variant="text"
      onPress={() => onChange(null)}
      style={styles.clear}
    />
  );
}

// "1" on the way to "15" is not an error yet, so a typed number is judged when it loses focus.
function NumberAnswerField({ field, error, ...props }) {
  const [isFocused, setIsFocused] = useState(false);
  const canBeNegative = field.minimum === null || field.minimum < 0;
  return (
    <NumberField
      {...props}
      kind={canBeNegative ? 'signedDecimal' : 'decimal'}
      hint={describeRange(field)}
      error={isFocused && props.value !== null ? undefined : error}
      returnKeyType="done"
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
    />
  );
}

/** One field of a form. `value` is null when unanswered; `photos` is a photo field's control. */
export function FormField({ field, value, error, onChange, photos }) {
  const { label } = field;
  const labelProps = { label, isRequired: field.required, error };
  const props = { ...labelProps, value, onChange };

  switch (field.type) {
    case 'text':
      return <LongTextField {...props} />;
    case 'number':
      return <NumberAnswerField {...props} field={field} />;
    case 'yes_no':
      return (
        <>
          <Field {...labelProps}>
            <YesNo isNeutral label={label} value={value} onChange={onChange} />
          </Field>
          <ClearButton {...props} />
        </>
      );
    case 'single_choice':
      return (
        <>
          <OptionField
            {...props}
            options={field.options.map(text => ({ value: text, label: text }))}
          />
          <ClearButton {...props} />
        </>
      );
    case 'date':
      return <DateField {...props} isClearable={!field.required} />;
    case 'photo':
      return <Field {...labelProps}>{photos}</Field>;
  }
}

const styles = StyleSheet.create({
  clear: {
    alignSelf: 'flex-end',
    marginVertical: -spacing.sm,
    marginRight: -spacing.md,
  },
});
