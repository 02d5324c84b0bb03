import { useRef } from 'react';

/** Returns a function that runs the async `action`, unless an earlier run has yet to settle. */
export function useExclusiveAction(action) {
  const isRunningRef = useRef(false);
  return async (...args) => {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    try {
      await action(...args);
    } finally {
      isRunningRef.current = false;
    }
  };
}
