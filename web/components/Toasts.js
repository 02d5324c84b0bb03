import { useEffect, useState } from 'react';
import { Notice } from './Notice';
import styles from './overlays.module.css';

const DURATION_MS = 4000;
const PROBLEM_DURATION_MS = 10_000;

const toastEvents = new EventTarget();

export function showToast({ title, message, tone = 'success' }) {
  toastEvents.dispatchEvent(
    new CustomEvent('toast', { detail: { title, message, tone } }),
  );
}

export function Toasts() {
  const [toast, setToast] = useState(null);

  useEffect(() => {
    let timer;
    function displayToast({ detail }) {
      setToast(detail);
      clearTimeout(timer);
      timer = setTimeout(
        () => setToast(null),
        detail.tone === 'success' ? DURATION_MS : PROBLEM_DURATION_MS,
      );
    }
    toastEvents.addEventListener('toast', displayToast);
    return () => toastEvents.removeEventListener('toast', displayToast);
  }, []);

  return (
    <div aria-live="polite" className={`${styles.toasts} screen-only`}>
      {toast && (
        <Notice tone={toast.tone}>
          <strong>{toast.title}</strong>
          {toast.message && <p>{toast.message}</p>}
        </Notice>
      )}
    </div>
  );
}
