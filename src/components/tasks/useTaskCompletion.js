import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { spacing } from '../../theme';

/**
 * The Done action of a TaskScreen. It leaves when `firstOpenCardId` is undefined. Otherwise it sets
 * `areErrorsShown` and scrolls to the card that was given `getCardProps(firstOpenCardId)`.
 */
export function useTaskCompletion(firstOpenCardId) {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const scrollRef = useRef(null);
  const cards = useRef(new Map());
  const [areErrorsShown, setAreErrorsShown] = useState(false);
  const isComplete = firstOpenCardId === undefined;

  function finishTask() {
    Keyboard.dismiss();
    if (isComplete) {
      navigation.goBack();
      return;
    }
    haptics.triggerWarning();
    setAreErrorsShown(true);
    cards.current
      .get(firstOpenCardId)
      .measureLayout(scrollRef.current.getInnerViewRef(), (_x, y) =>
        scrollRef.current?.scrollTo({ y: Math.max(0, y - spacing.md) }),
      );
  }

  const getCardProps = cardId => ({
    ref: card => {
      cards.current.set(cardId, card);
    },
  });

  return { scrollRef, isComplete, areErrorsShown, finishTask, getCardProps };
}
