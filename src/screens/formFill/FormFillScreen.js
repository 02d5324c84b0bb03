import { VisitPhotoStrip } from '../../components';
import {
  FormTaskScreen,
  TaskProvider,
  useDocumentSelector,
} from '../../components/tasks';
import { useFormAnswers } from './useFormAnswers';

function FormTask({ visitId, formId }) {
  const form = useDocumentSelector(({ configSnapshot }) =>
    configSnapshot.forms.find(({ id }) => id === formId),
  );
  const { answers, changeAnswer } = useFormAnswers(form);

  return (
    <FormTaskScreen
      form={form}
      answers={answers}
      onChange={changeAnswer}
      renderPhotos={({ id }, hasError) => (
        <VisitPhotoStrip
          visitId={visitId}
          owner={{ ownerType: 'form', ownerId: formId, ownerKey: id }}
          isDanger={hasError}
        />
      )}
    />
  );
}

export function FormFillScreen({ route }) {
  const { visitId, taskId: formId } = route.params;
  return (
    <TaskProvider visitId={visitId}>
      <FormTask visitId={visitId} formId={formId} />
    </TaskProvider>
  );
}
