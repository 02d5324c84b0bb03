import { createContext, useContext } from 'react';

/** The result of `useKeypad`. It does not change with an answer. */
export const KeypadContext = createContext(null);

/** Returns the function that settles the typed value and closes the keypad. */
export function useCloseKeypad() {
  return useContext(KeypadContext).closeKeypad;
}
