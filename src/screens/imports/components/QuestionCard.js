import { StyleSheet, View } from 'react-native';
import {
  Card,
  DateField,
  FieldError,
  Icon,
  SelectField,
  SelectOption,
  Text,
} from '../../../components';
import { describeImportQuestion } from '../../../domain/importQuestions';
import { spacing } from '../../../theme';

/** One question of an import with the control that answers it. */
export function QuestionCard({ question, preview, hasError, onAnswer }) {
  const { control, title, hint, label, options } = describeImportQuestion(
    question,
    preview,
  );
  const { answer, isOpen } = question;
  const error = hasError ? 'Answer this to continue.' : undefined;
  const fieldProps = { label, error, value: answer, onChange: onAnswer };
  return (
    <Card>
      <View style={styles.heading}>
        <Icon
          name={isOpen ? 'help-circle-outline' : 'check-circle'}
          color={isOpen ? 'warning' : 'success'}
          size={22}
        />
        <View style={styles.texts}>
          <Text role="heading" variant="rowTitle">
            {title}
          </Text>
          <Text variant="caption">{hint}</Text>
        </View>
      </View>
      {control === 'date' && <DateField {...fieldProps} />}
      {control === 'column' && (
        <SelectField
          {...fieldProps}
          options={options}
          placeholder="Choose a column"
        />
      )}
      {control === 'choice' && (
        <>
          <View role="radiogroup" aria-label={title} style={styles.options}>
            {options.map(option => (
              <SelectOption
                key={JSON.stringify(option.value)}
                role="radio"
                option={option}
                isSelected={option.value === answer}
                onPress={() => onAnswer(option.value)}
              />
            ))}
          </View>
          <FieldError message={error} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: 14 },
  texts: { flex: 1, gap: 2 },
  options: { marginHorizontal: -spacing.lg },
});
