import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useConfirm } from '../overlays/ConfirmProvider';

/** The `confirm` options for leaving an edited form, also for one in a sheet. */
export const DISCARD_CONFIRMATION = {
  title: 'Discard your changes?',
  message: 'What you entered here hasn’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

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
