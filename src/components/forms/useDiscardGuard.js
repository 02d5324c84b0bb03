import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { DISCARD_CONFIRMATION } from '../../domain/recordForms';
import { useConfirm } from '../overlays/ConfirmProvider';

/** Asks before the screen is removed while `isDirty`; call the returned `allowLeave()` after a save. */
export function useDiscardGuard(isDirty, confirmation = DISCARD_CONFIRMATION) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isLeaveAllowed = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isLeaveAllowed.current || (await confirm(confirmation))) {
      navigation.dispatch(data.action);
    }
  });

  return useCallback(() => {
    isLeaveAllowed.current = true;
  }, []);
}

/** Returns the `onClose` of a form's sheet, which asks first while `isDirty`. */
export function useGuardedClose(isDirty, onClose) {
  const confirm = useConfirm();
  return async () => {
    if (!isDirty || (await confirm(DISCARD_CONFIRMATION))) {
      onClose();
    }
  };
}
