import { TASK_ICONS } from '../../domain/labels';
import { describeTask, isTaskDone } from '../../domain/taskResults';
import { listTasks } from '../../domain/tasks';

const SECTIONS = { mission: 'Missions', form: 'Forms' };

/** Returns the visit's tasks, each with what its row shows. */
export function listTaskRows(visitDocument) {
  return listTasks(visitDocument).map(task => ({
    ...task,
    section: SECTIONS[task.type] ?? 'Audit',
    icon: TASK_ICONS[task.type],
    isDone: isTaskDone(task),
    description: describeTask(visitDocument, task),
  }));
}
