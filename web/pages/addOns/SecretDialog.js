import { useState } from 'react';
import { Button, Dialog, Notice } from '../../components';
import styles from './addOns.module.css';

export function SecretDialog({ title, usage, secret, onClose }) {
  const [copyState, setCopyState] = useState(null);

  async function copySecret() {
    try {
      await navigator.clipboard.writeText(secret);
      setCopyState('copied');
    } catch {
      setCopyState('failed');
    }
  }

  return (
    <Dialog
      title={title}
      onClose={onClose}
      actions={
        <Button variant="primary" onClick={onClose}>
          Done
        </Button>
      }
    >
      <Notice tone="warning">Copy it now. It won’t be shown again.</Notice>
      <div className={styles.secret}>
        <code className={styles.code}>{secret}</code>
        <Button
          data-autofocus
          aria-live="polite"
          icon={copyState === 'copied' ? 'check' : 'content-copy'}
          onClick={copySecret}
        >
          {copyState === 'copied' ? 'Copied' : 'Copy'}
        </Button>
      </div>
      {copyState === 'failed' && (
        <Notice tone="danger">
          Your browser blocked copying. Select the text and copy it yourself.
        </Notice>
      )}
      <p className="secondary">{usage}</p>
    </Dialog>
  );
}
