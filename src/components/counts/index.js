export { ComplianceCard } from './ComplianceCard';
export {
  useCloseKeypad,
  useDocumentSelector,
  usePreviousDocument,
  useVisitId,
} from './CountContext';
export { CountProvider } from './CountProvider';
export { CountScreen } from './CountScreen';
export { ProductRow } from './ProductRow';
export { useNumberField } from './useNumberField';
export { VisitHeader } from './VisitHeader';
export { WarningFlag } from './WarningFlag';
