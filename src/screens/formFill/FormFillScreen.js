import {
  Card,
  FormFields,
  ProgressCount,
  Text,
  VisitPhotoStrip,
} from '../../components';
import {
  TaskProvider,
  TaskScreen,
  useDocumentSelector,
  useTaskCompletion,
} from '../../components/tasks';
import { countWhere } from '../../domain/collections';
import { isBlankAnswer, validateAnswers } from '../../domain/formAnswers';
import { describeRemainder } from '../../domain/tasks';
import { useFormAnswers } from './useFormAnswers';

function FormTask({ visitId, formId }) {
  const form = useDocumentSelector(({ configSnapshot }) =>
    configSnapshot.forms.find(({ id }) => id === formId),
  );
  const { answers, visibleFields, changeAnswer } = useFormAnswers(form);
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
        onChange={changeAnswer}
        getCardProps={completion.getCardProps}
        renderPhotos={({ id }) => (
          <VisitPhotoStrip
            visitId={visitId}
            owner={{ ownerType: 'form', ownerId: formId, ownerKey: id }}
            isDanger={Boolean(shownErrors[id])}
          />
        )}
      />
    </TaskScreen>
  );
}

export function FormFillScreen({ route }) {
  const { visitId, formId } = route.params;
  return (
    <TaskProvider visitId={visitId}>
      <FormTask visitId={visitId} formId={formId} />
    </TaskProvider>
  );
}
