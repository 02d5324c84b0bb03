import { useEffect, useEffectEvent } from 'react';
import { areShortcutsEnabled } from './shortcutSetting';

/** Runs the handler of a pressed key, by its lowercase name, unless shortcuts are off or a dialog is open. */
export function useShortcuts(handlers) {
  const handleKeyDown = useEffectEvent(event => {
    const { key, altKey, ctrlKey, metaKey, repeat } = event;
    const handler = handlers[key.toLowerCase()];
    // A held key must not mark a run of visits as reviewed.
    if (
      handler &&
      areShortcutsEnabled() &&
      !(altKey || ctrlKey || metaKey || repeat) &&
      !document.querySelector('dialog[open]')
    ) {
      event.preventDefault();
      handler();
    }
  });
  useEffect(() => {
    const controller = new AbortController();
    document.addEventListener('keydown', event => handleKeyDown(event), {
      signal: controller.signal,
    });
    return () => controller.abort();
  }, []);
}
