import { useEffect, useState } from 'react';

const SEARCH_DELAY_MS = 300;

/** Returns `text` once typing pauses, for a search on the server. */
export function useDebouncedText(text) {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), SEARCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return debouncedText;
}
