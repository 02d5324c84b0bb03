import { hasConflictingChange } from '../../domain/recordForms';
import { useConfirm } from '../overlays/ConfirmProvider';

/**
 * Returns `confirmChanges(changes, baseValues, currentValues)`, which resolves to whether to save.
 * It asks when `changes` replace a value of this `noun` that changed since its form opened.
 */
export function useOverwriteGuard(noun) {
  const confirm = useConfirm();
  return async (changes, baseValues, currentValues) =>
    !hasConflictingChange(changes, baseValues, currentValues) ||
    confirm({
      title: 'Replace the newer change?',
      message: `Someone else changed the same details of this ${noun} while you were editing.`,
      confirmLabel: 'Save mine',
      cancelLabel: 'Keep editing',
    });
}
