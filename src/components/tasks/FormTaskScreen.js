import { countWhere } from '../../domain/collections';
import {
  isBlankAnswer,
  listVisibleFields,
  validateAnswers,
} from '../../domain/formAnswers';
import { describeRemainder } from '../../domain/tasks';
import { Text } from '../base/Text';
import { ProgressCount } from '../charts/ProgressCount';
import { FormFields } from '../formFields/FormFields';
import { Card } from '../layout/Card';
import { TaskScreen } from './TaskScreen';
import { useTaskCompletion } from './useTaskCompletion';

/**
 * The screen on which `form` is filled in, by a rep or in a supervisor's preview, which passes its
 * own `header`. `renderPhotos(field, hasError)` returns the control of a photo field.
 */
export function FormTaskScreen({
  header,
  form,
  answers,
  onChange,
  renderPhotos,
}) {
  const visibleFields = listVisibleFields(form.fields, answers);
  const errors = validateAnswers(form.fields, answers);
  const openFields = visibleFields.filter(({ id }) => errors[id]);
  const completion = useTaskCompletion(openFields[0]?.id);
  // A blank field shows its error only after Done.
  const shownErrors = Object.fromEntries(
    Object.entries(errors).filter(
      ([id]) => completion.areErrorsShown || !isBlankAnswer(answers[id]),
    ),
  );

  return (
    <TaskScreen
      title="Form"
      header={header}
      problem={describeRemainder(openFields.length, 'question', 'answer')}
      completion={completion}
    >
      <Card>
        <Text variant="rowTitle">{form.title}</Text>
        <ProgressCount
          label="Questions answered"
          value={countWhere(
            visibleFields,
            ({ id }) => !isBlankAnswer(answers[id]) && !errors[id],
          )}
          max={visibleFields.length}
          suffix="answered"
        />
      </Card>
      <FormFields
        fields={form.fields}
        answers={answers}
        errors={shownErrors}
        onChange={onChange}
        getCardProps={completion.getCardProps}
        renderPhotos={field => renderPhotos(field, field.id in shownErrors)}
      />
    </TaskScreen>
  );
}
