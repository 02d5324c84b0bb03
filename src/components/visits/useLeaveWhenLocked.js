import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { selectIsVisitEditable } from '../../store/visitSelectors';

/** Returns whether the visit is locked, and then closes the screen. No `visitId` means no lock. */
export function useLeaveWhenLocked(visitId) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isLocked = useSelector(
    state => visitId !== undefined && !selectIsVisitEditable(state, visitId),
  );

  // `goBack` closes the top screen, so a covered screen waits for its turn.
  useEffect(() => {
    if (isLocked && isFocused) {
      navigation.goBack();
    }
  }, [isLocked, isFocused, navigation]);

  return isLocked;
}
