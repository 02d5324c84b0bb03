export { CountScreen } from './CountScreen';
export { useCloseKeypad } from './KeypadContext';
export { ProductRow } from './ProductRow';
export { useNumberField } from './useNumberField';
export { WarningFlag } from './WarningFlag';
