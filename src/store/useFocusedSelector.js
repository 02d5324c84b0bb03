import { useIsFocused } from '@react-navigation/native';
import { useSelector } from 'react-redux';

/** Like `useSelector`, but keeps its last value, and so does not render, under another screen. */
export function useFocusedSelector(selector) {
  const isFocused = useIsFocused();
  return useSelector(selector, (a, b) => !isFocused || a === b);
}
