import { ConfirmDialog, showToast } from '../../components';

/** Asks before it calls `onRemove`, which returns a mutation's result, and reports a failure. */
export function RemovalDialog({ onRemove, onClose, children, ...props }) {
  async function confirmRemoval() {
    onClose();
    const { error } = await onRemove();
    if (error) {
      showToast({
        tone: 'danger',
        title: 'Not removed',
        message: error.message,
      });
    }
  }

  return (
    <ConfirmDialog
      {...props}
      message={children}
      onConfirm={confirmRemoval}
      onCancel={onClose}
    />
  );
}
