import { useImperativeHandle, useRef } from 'react';
import { Platform, ScrollView, TextInput } from 'react-native';
import { spacing } from '../../theme';

// Leaves room for a line of hint or error text below the input.
const INPUT_MARGIN = spacing.xl + spacing.sm;

function scrollToFocusedInput(scrollView) {
  const input = TextInput.State.currentlyFocusedInput();
  if (!input || !scrollView?.contains(input)) {
    return;
  }
  const overlap =
    input.getBoundingClientRect().bottom +
    INPUT_MARGIN -
    scrollView.getBoundingClientRect().bottom;
  if (overlap > 0) {
    scrollView.scrollTo({ y: scrollView.scrollTop + overlap });
  }
}

/** A ScrollView that keeps its focused input visible when the keyboard reduces its height. */
export function InputScrollView({ ref, onLayout, ...props }) {
  const scrollRef = useRef(null);
  useImperativeHandle(ref, () => scrollRef.current, []);

  function handleLayout(event) {
    // Android's ScrollView does this natively.
    if (Platform.OS === 'ios') {
      scrollToFocusedInput(scrollRef.current);
    }
    onLayout?.(event);
  }

  return <ScrollView {...props} ref={scrollRef} onLayout={handleLayout} />;
}
