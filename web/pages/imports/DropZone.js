import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { FILE_LIMIT_TEXT } from '../../../src/domain/importKinds';
import { Button, EmptyState, showToast } from '../../components';
import styles from './imports.module.css';

/** Calls `onFile` with a chosen File, or one that is dropped anywhere on the page. */
export function DropZone({ title, onFile }) {
  const inputRef = useRef(null);
  const [isDragging, setIsDragging] = useState(false);

  const receiveFiles = useEffectEvent(files => {
    if (files.length === 1) {
      onFile(files[0]);
    } else {
      showToast({ tone: 'warning', title: 'Drop one file at a time' });
    }
  });

  useEffect(() => {
    const controller = new AbortController();
    const handlers = {
      dragover: () => setIsDragging(true),
      dragleave: ({ relatedTarget }) => setIsDragging(relatedTarget !== null),
      drop({ dataTransfer }) {
        setIsDragging(false);
        receiveFiles(dataTransfer.files);
      },
    };
    for (const [eventName, handleEvent] of Object.entries(handlers)) {
      window.addEventListener(
        eventName,
        event => {
          if (event.dataTransfer.types.includes('Files')) {
            // The browser would otherwise open the file in place of the portal.
            event.preventDefault();
            handleEvent(event);
          }
        },
        { signal: controller.signal },
      );
    }
    return () => controller.abort();
  }, []);

  return (
    <div className={styles.dropZone} data-dragging={isDragging}>
      <EmptyState
        icon="file-upload-outline"
        title={title}
        message={FILE_LIMIT_TEXT}
        action={
          <Button variant="primary" onClick={() => inputRef.current.click()}>
            Choose a file
          </Button>
        }
      />
      <input
        hidden
        ref={inputRef}
        type="file"
        onChange={({ target }) => target.files[0] && onFile(target.files[0])}
      />
    </div>
  );
}
