import { useId, useLayoutEffect, useRef } from 'react';
import { IconButton } from './Button';
import styles from './overlays.module.css';

/**
 * A modal that is open while it is mounted. Escape and its Close button call `onClose`. The focus
 * starts on the element with `data-autofocus`, and returns to the opener afterwards.
 */
export function Dialog({
  title,
  onClose,
  actions,
  isWide = false,
  children,
  ...props
}) {
  const titleId = useId();
  const dialogRef = useRef(null);

  useLayoutEffect(() => {
    const dialog = dialogRef.current;
    dialog.showModal();
    dialog.querySelector('[data-autofocus]')?.focus();
    return () => dialog.close();
  }, []);

  // The dialog's own Escape handling would close it even when `onClose` keeps it mounted.
  function closeOnEscape(event) {
    if (event.key === 'Escape') {
      event.preventDefault();
      event.stopPropagation();
      onClose();
    }
  }

  return (
    <dialog
      ref={dialogRef}
      aria-labelledby={titleId}
      className={isWide ? styles.wideDialog : styles.dialog}
      onKeyDownCapture={closeOnEscape}
      onCancel={onClose}
      {...props}
    >
      <div className={styles.dialogHeader}>
        <h2 id={titleId}>{title}</h2>
        <IconButton icon="close" label="Close" onClick={onClose} />
      </div>
      {children}
      {actions && <div className={styles.dialogActions}>{actions}</div>}
    </dialog>
  );
}
