export { ChecklistItemTitle } from './ChecklistItemTitle';
export { PhotoField } from './PhotoField';
export { TaskScreen } from './TaskScreen';
export { useEditVisit } from './useEditVisit';
export { useTaskCompletion } from './useTaskCompletion';
