import { StyleSheet } from 'react-native';
import {
  Card,
  LongTextField,
  MissionBrief,
  Switch,
  Text,
} from '../../components';
import {
  PhotoField,
  TaskProvider,
  TaskScreen,
  useDocumentSelector,
  useEditVisit,
  useTaskCompletion,
} from '../../components/tasks';
import { getMissionProblem } from '../../domain/tasks';
import { findEntry, updateMissionAnswer } from '../../domain/visitDocument';

function MissionTask({ missionId }) {
  const visitDocument = useDocumentSelector(current => current);
  const applyEdit = useEditVisit();
  const mission = visitDocument.configSnapshot.missions.find(
    ({ id }) => id === missionId,
  );
  const answer = findEntry(visitDocument, 'missionAnswers', missionId);
  const isDone = answer?.done ?? false;
  const problem = getMissionProblem(visitDocument, mission, answer);
  const completion = useTaskCompletion(problem ? missionId : undefined);
  const hasError = completion.areErrorsShown && problem !== null;
  const updateAnswer = changes =>
    applyEdit(updateMissionAnswer, missionId, changes);

  return (
    <TaskScreen title="Mission" problem={problem} completion={completion}>
      <MissionBrief mission={mission} />
      <Card {...completion.getCardProps(missionId)} style={styles.toggle}>
        <Text variant="rowTitle" style={styles.toggleLabel}>
          Mission completed
        </Text>
        <Switch
          label="Mission completed"
          value={isDone}
          onChange={done => updateAnswer({ done })}
        />
      </Card>
      <Card>
        <PhotoField
          label="Photo"
          isRequired={mission.requiresPhoto && isDone}
          hint={
            mission.requiresPhoto && !isDone
              ? 'A completed mission needs a photo.'
              : undefined
          }
          owner={{ ownerType: 'mission', ownerId: missionId }}
          instruction={isDone ? undefined : 'Show the shelf as it is now.'}
          isMissing={hasError && isDone}
        />
      </Card>
      <Card>
        <LongTextField
          label="Note"
          placeholder={
            isDone
              ? 'Anything your supervisor should know'
              : 'Couldn’t do it? Say why'
          }
          value={answer?.note}
          error={
            hasError && !isDone
              ? 'Say why not, or mark the mission completed.'
              : undefined
          }
          onChange={note => updateAnswer({ note })}
        />
      </Card>
    </TaskScreen>
  );
}

export function MissionScreen({ route }) {
  const { visitId, taskId: missionId } = route.params;
  return (
    <TaskProvider visitId={visitId}>
      <MissionTask missionId={missionId} />
    </TaskProvider>
  );
}

const styles = StyleSheet.create({
  toggle: { flexDirection: 'row', alignItems: 'center', paddingVertical: 8 },
  toggleLabel: { flex: 1 },
});
