import { StyleSheet, View } from 'react-native';
import {
  Card,
  FormFields,
  ProgressBar,
  Text,
  VisitPhotoStrip,
} from '../../components';
import { CountProvider, useDocumentSelector } from '../../components/counts';
import { TaskScreen, useTaskCompletion } from '../../components/tasks';
import { countWhere } from '../../domain/collections';
import { isBlankAnswer, validateAnswers } from '../../domain/formAnswers';
import { describeRemainder } from '../../domain/tasks';
import { spacing } from '../../theme';
import { useFormAnswers } from './useFormAnswers';

function ProgressCard({ title, answeredCount, fieldCount }) {
  return (
    <Card>
      <Text variant="rowTitle">{title}</Text>
      <View style={styles.progress}>
        <ProgressBar
          label="Questions answered"
          value={answeredCount}
          max={fieldCount}
          style={styles.bar}
        />
        <Text variant="captionStrong">
          {answeredCount} of {fieldCount} answered
        </Text>
      </View>
    </Card>
  );
}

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
      <ProgressCard
        title={form.title}
        answeredCount={countWhere(
          visibleFields,
          ({ id }) => !isBlankAnswer(answers[id]) && !errors[id],
        )}
        fieldCount={visibleFields.length}
      />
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
    <CountProvider visitId={visitId}>
      <FormTask visitId={visitId} formId={formId} />
    </CountProvider>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  bar: { flex: 1 },
});
