import { SCORE_LABELS } from '../../domain/labels';
import { describeTask, isTaskDone } from '../../domain/taskResults';
import { listTasks } from '../../domain/tasks';

/** By task type. `idParamName` is the route param that takes the task's id. */
const TASK_TYPES = {
  mission: {
    section: 'Missions',
    icon: 'target',
    screenName: 'Mission',
    idParamName: 'missionId',
  },
  shelf: { icon: SCORE_LABELS.shareOfShelfPct.icon, screenName: 'Shelf' },
  stock: { icon: SCORE_LABELS.stockCompliancePct.icon, screenName: 'Stock' },
  planogram: {
    icon: SCORE_LABELS.planogramCompliancePct.icon,
    screenName: 'Planogram',
  },
  price: {
    icon: SCORE_LABELS.priceCompliancePct.icon,
    screenName: 'PriceCheck',
  },
  pop: { icon: SCORE_LABELS.popCompliancePct.icon, screenName: 'Pop' },
  placement: { icon: 'star-four-points-outline', screenName: 'Placements' },
  form: {
    section: 'Forms',
    icon: 'clipboard-text-outline',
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
    isDone: isTaskDone(task),
    description: describeTask(visitDocument, task),
  }));
}
