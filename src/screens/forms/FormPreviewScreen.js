import { useState } from 'react';
import { Banner, Header, TakePhotoTile } from '../../components';
import { FormTaskScreen } from '../../components/tasks';

/** The rep's screen of `route.params.form`, with answers that are not saved. */
export function FormPreviewScreen({ route }) {
  const [answers, setAnswers] = useState({});

  function changeAnswer(fieldId, value) {
    setAnswers(previousAnswers => ({
      ...previousAnswers,
      [fieldId]: value ?? undefined,
    }));
  }

  const renderPhotos = ({ id, label }, hasError) =>
    answers[id] ? (
      <Banner
        tone="success"
        title="Counted as taken"
        message="For a rep, this opens the camera."
      />
    ) : (
      <TakePhotoTile
        label={`Take photo, ${label}`}
        isDanger={hasError}
        onPress={() => changeAnswer(id, true)}
      />
    );

  return (
    <FormTaskScreen
      header={<Header title="Preview" subtitle="Answers aren’t saved" />}
      form={route.params.form}
      answers={answers}
      onChange={changeAnswer}
      renderPhotos={renderPhotos}
    />
  );
}
