import { useNavigation, useRoute } from '@react-navigation/native';
import { Keyboard, StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { findNextTask } from '../../domain/tasks';
import { selectVisitDocument } from '../../store/visitSelectors';
import { spacing } from '../../theme';
import { Button } from '../controls/Button';
import { getTaskRoute } from './taskRoutes';

const SHORT_TITLES = {
  mission: 'Mission',
  shelf: 'Shelf',
  placement: 'Placement',
  form: 'Form',
};

/** Done, and beside it the visit's next unfinished task once this screen's task `isComplete`. */
export function DoneButtons({ isComplete, onDone }) {
  const navigation = useNavigation();
  // A form's preview and a placement's editor have no `taskId`.
  const { visitId, taskId } = useRoute().params ?? {};
  const nextTask = useSelector(
    state =>
      isComplete && taskId !== undefined
        ? findNextTask(selectVisitDocument(state, visitId), taskId)
        : undefined,
    shallowEqual,
  );

  function openNextTask() {
    Keyboard.dismiss();
    navigation.replace(...getTaskRoute(visitId, nextTask));
  }

  return (
    <View style={styles.row}>
      <Button
        title="Done"
        variant={nextTask ? 'secondary' : 'primary'}
        isBlocked={!isComplete}
        onPress={onDone}
        style={nextTask ? null : styles.mainButton}
      />
      {nextTask && (
        <Button
          title={`Next: ${SHORT_TITLES[nextTask.type] ?? nextTask.title}`}
          onPress={openNextTask}
          style={styles.mainButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  mainButton: { flex: 1, paddingHorizontal: spacing.md },
});
