import { useEffect, type RefObject } from 'react';
import {
  Keyboard,
  Platform,
  TextInput,
  type HostInstance,
  type ScrollView,
} from 'react-native';
import { spacing } from '../../config/theme';

/** Leaves room for the field's error message. */
const INPUT_BOTTOM_MARGIN = spacing.xxl;

function scrollToFocusedInput(scrollView: ScrollView): void {
  // The declared return type omits null.
  const input = TextInput.State.currentlyFocusedInput() as HostInstance | null;
  const viewport = scrollView.getNativeScrollRef();
  if (!input || !viewport?.contains(input)) {
    return;
  }
  const overlap =
    input.getBoundingClientRect().bottom +
    INPUT_BOTTOM_MARGIN -
    viewport.getBoundingClientRect().bottom;
  if (overlap > 0) {
    scrollView.scrollTo({ y: viewport.scrollTop + overlap });
  }
}

/** When the keyboard shrinks a scroll view, Android keeps the focused input visible, and iOS does not. */
export function useScrollToFocusedInput(
  scrollRef: RefObject<ScrollView | null>,
): void {
  useEffect(() => {
    if (Platform.OS !== 'ios') {
      return undefined;
    }
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (scrollRef.current) {
        scrollToFocusedInput(scrollRef.current);
      }
    });
    return () => subscription.remove();
  }, [scrollRef]);
}
