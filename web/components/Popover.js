import { useEffect, useRef, useState } from 'react';
import { Button } from './Button';
import styles from './overlays.module.css';

/** A button that shows `text` and opens a panel with `children(close)`. `label` names both. */
export function Popover({ label, text, icon, children }) {
  const [isOpen, setIsOpen] = useState(false);
  const rootRef = useRef(null);
  const buttonRef = useRef(null);

  useEffect(() => {
    const controller = new AbortController();
    for (const eventName of ['pointerdown', 'focusin']) {
      document.addEventListener(
        eventName,
        ({ target }) => rootRef.current.contains(target) || setIsOpen(false),
        { signal: controller.signal },
      );
    }
    return () => controller.abort();
  }, []);

  function close() {
    setIsOpen(false);
    buttonRef.current.focus();
  }

  return (
    <div
      ref={rootRef}
      className={styles.popover}
      onKeyDown={({ key }) => key === 'Escape' && close()}
    >
      <Button
        ref={buttonRef}
        icon={icon}
        aria-label={`${label}: ${text}`}
        aria-expanded={isOpen}
        onClick={() => setIsOpen(!isOpen)}
      >
        <span className={styles.popoverText}>{text}</span>
      </Button>
      {isOpen && (
        <div role="group" aria-label={label} className={styles.panel}>
          {children(close)}
        </div>
      )}
    </div>
  );
}
