import { TASK_ICONS } from '../../domain/labels';
import { describeTask, isTaskDone } from '../../domain/taskResults';
import { listTasks } from '../../domain/tasks';

/** By task type. `idParamName` is the route param that takes the task's id. */
const TASK_TYPES = {
  mission: {
    section: 'Missions',
    screenName: 'Mission',
    idParamName: 'missionId',
  },
  shelf: { screenName: 'Shelf' },
  stock: { screenName: 'Stock' },
  planogram: { screenName: 'Planogram' },
  price: { screenName: 'PriceCheck' },
  pop: { screenName: 'Pop' },
  placement: { screenName: 'Placements' },
  form: {
    section: 'Forms',
    screenName: 'FormFill',
    idParamName: 'formId',
  },
};

/** Returns the visit's tasks, each with what its row shows and the screen that it opens. */
export function listTaskRows(visitDocument) {
  return listTasks(visitDocument).map(task => ({
    section: 'Audit',
    ...TASK_TYPES[task.type],
    ...task,
    icon: TASK_ICONS[task.type],
    isDone: isTaskDone(task),
    description: describeTask(visitDocument, task),
  }));
}
