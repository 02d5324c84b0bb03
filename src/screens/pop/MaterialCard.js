import { StyleSheet, View } from 'react-native';
import { Card, FieldError, Text, YesNo } from '../../components';
import {
  ChecklistItemTitle,
  PhotoField,
  useDocumentSelector,
  useEditVisit,
  usePreviousDocument,
} from '../../components/tasks';
import {
  findEntry,
  hasPhoto,
  setPopCorrect,
  setPopPresent,
} from '../../domain/visitDocument';
import { spacing } from '../../theme';

function describeAnswer({ present, correct }) {
  if (!present) {
    return 'Missing';
  }
  return correct ? 'Correctly placed' : 'Misplaced';
}

function Question({ title, name, value, isErrorShown, onChange }) {
  return (
    <>
      <View style={styles.question}>
        <Text variant="label" style={styles.title}>
          {title}
        </Text>
        <YesNo
          label={`${title}, ${name}`}
          value={value}
          onChange={onChange}
          style={styles.choice}
        />
      </View>
      {isErrorShown && value === null && (
        <FieldError message="Choose yes or no." />
      )}
    </>
  );
}

/** One expected material. Only one that is present is asked whether it is correctly placed. */
export function MaterialCard({ material, areErrorsShown, ...cardProps }) {
  const { id, name } = material;
  const owner = { ownerType: 'pop', ownerId: id };
  const applyEdit = useEditVisit();
  const findAnswer = visitDocument =>
    findEntry(visitDocument, 'popAnswers', id);
  const answer = useDocumentSelector(findAnswer);
  const isPhotoTaken = useDocumentSelector(current => hasPhoto(current, owner));
  const previousDocument = usePreviousDocument();
  const previousAnswer = previousDocument && findAnswer(previousDocument);
  const isAbsent = answer?.present === false;

  return (
    <Card {...cardProps}>
      <ChecklistItemTitle
        name={name}
        imageKey={material.refImageKey}
        previousAnswer={previousAnswer && describeAnswer(previousAnswer)}
      />
      <Question
        title="Present"
        name={name}
        value={answer?.present ?? null}
        isErrorShown={areErrorsShown}
        onChange={value => applyEdit(setPopPresent, id, value)}
      />
      {answer?.present && (
        <Question
          title="Correctly placed"
          name={name}
          value={answer.correct}
          isErrorShown={areErrorsShown}
          onChange={value => applyEdit(setPopCorrect, id, value)}
        />
      )}
      {(answer || isPhotoTaken) && (
        <PhotoField
          isRequired
          label={isAbsent ? 'Photo of the empty spot' : 'Photo of the material'}
          owner={owner}
          instruction={
            isAbsent ? 'Show the empty spot where it should be.' : undefined
          }
          isMissing={areErrorsShown && !isPhotoTaken}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  question: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  title: { flexShrink: 1 },
  choice: { minWidth: '52%', maxWidth: '100%' },
});
