const SCREEN_NAMES = {
  mission: 'Mission',
  shelf: 'Shelf',
  stock: 'Stock',
  planogram: 'Planogram',
  price: 'PriceCheck',
  pop: 'Pop',
  placement: 'Placements',
  form: 'FormFill',
};

/** Returns the `[name, params]` of the screen of a task from `listTasks`. */
export function getTaskRoute(visitId, task) {
  return [SCREEN_NAMES[task.type], { visitId, taskId: task.id }];
}
