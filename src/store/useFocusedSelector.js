import { useIsFocused } from '@react-navigation/native';
import { useRef } from 'react';
import { useSelector } from 'react-redux';

/** Like `useSelector`, but under another screen it keeps its last value and does not run `selector`. */
export function useFocusedSelector(selector, isEqual) {
  const isFocused = useIsFocused();
  const selectionRef = useRef(null);
  return useSelector(state => {
    if (isFocused || selectionRef.current === null) {
      selectionRef.current = { value: selector(state) };
    }
    return selectionRef.current.value;
  }, isEqual);
}
