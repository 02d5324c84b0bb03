import { StyleSheet } from 'react-native';
import {
  Card,
  FieldError,
  ReferenceImage,
  SectionTitle,
  YesNo,
} from '../../components';
import {
  ChecklistItemTitle,
  ComplianceCard,
  PhotoField,
  TaskProvider,
  TaskScreen,
  useDocumentSelector,
  useEditVisit,
  usePreviousDocument,
  useTaskCompletion,
} from '../../components/tasks';
import {
  findSharedImageKey,
  summarizePlanogram,
} from '../../domain/checklistProgress';
import { getPlanogramProblem } from '../../domain/tasks';
import {
  findEntry,
  hasPhoto,
  setPlanogramAnswer,
} from '../../domain/visitDocument';
import { radius } from '../../theme';

const PHOTO_OWNER = { ownerType: 'planogram' };
const PHOTO_CARD_ID = 'photo';
const ANSWER_LABELS = { true: 'Yes', false: 'No' };

const getAnswer = (visitDocument, { id }) =>
  (visitDocument && findEntry(visitDocument, 'planogramAnswers', id))
    ?.compliant ?? null;

function PlanogramChecklist() {
  const visitDocument = useDocumentSelector(current => current);
  const previousDocument = usePreviousDocument();
  const applyEdit = useEditVisit();
  const items = visitDocument.configSnapshot.planogramItems;
  const sharedImageKey = findSharedImageKey(items);
  const isPhotoTaken = hasPhoto(visitDocument, PHOTO_OWNER);
  const completion = useTaskCompletion(
    items.find(item => getAnswer(visitDocument, item) === null)?.id ??
      (isPhotoTaken ? undefined : PHOTO_CARD_ID),
  );
  const { areErrorsShown, getCardProps } = completion;

  return (
    <TaskScreen
      title="Planogram"
      problem={getPlanogramProblem(visitDocument)}
      completion={completion}
    >
      <ComplianceCard
        title="Planogram compliance"
        progressLabel="items checked"
        summarize={summarizePlanogram}
      />
      {sharedImageKey && (
        <>
          <SectionTitle title="Reference · tap to enlarge" />
          <ReferenceImage
            isLarge
            imageKey={sharedImageKey}
            name="Planogram"
            style={styles.sharedImage}
          />
        </>
      )}
      <SectionTitle title="Does the shelf match?" />
      {items.map(item => {
        const answer = getAnswer(visitDocument, item);
        return (
          <Card key={item.id} {...getCardProps(item.id)}>
            <ChecklistItemTitle
              name={item.text}
              imageKey={sharedImageKey ? null : item.refImageKey}
              previousAnswer={ANSWER_LABELS[getAnswer(previousDocument, item)]}
            />
            <YesNo
              label={item.text}
              value={answer}
              onChange={value => applyEdit(setPlanogramAnswer, item.id, value)}
            />
            {areErrorsShown && answer === null && (
              <FieldError message="Choose yes or no." />
            )}
          </Card>
        );
      })}
      <Card {...getCardProps(PHOTO_CARD_ID)}>
        <PhotoField
          isRequired
          label="Photo of the shelf"
          owner={PHOTO_OWNER}
          isMissing={areErrorsShown && !isPhotoTaken}
        />
      </Card>
    </TaskScreen>
  );
}

export function PlanogramScreen({ route }) {
  return (
    <TaskProvider visitId={route.params.visitId}>
      <PlanogramChecklist />
    </TaskProvider>
  );
}

const styles = StyleSheet.create({
  sharedImage: { width: '100%', height: 200, borderRadius: radius.card },
});
