export { ChecklistItemTitle } from './ChecklistItemTitle';
export { ComplianceCard } from './ComplianceCard';
export { FormTaskScreen } from './FormTaskScreen';
export { PhotoField } from './PhotoField';
export { TaskProvider } from './TaskProvider';
export { getTaskRoute } from './taskRoutes';
export { TaskScreen } from './TaskScreen';
export { useEditVisit } from './useEditVisit';
export { useTaskCompletion } from './useTaskCompletion';
export {
  useDocumentSelector,
  usePreviousDocument,
  useVisitId,
} from './VisitContext';
