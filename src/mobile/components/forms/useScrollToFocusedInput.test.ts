import { renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, TextInput } from 'react-native';
import { useScrollToFocusedInput } from './useScrollToFocusedInput';

const VIEWPORT_BOTTOM = 400;
const SCROLL_OFFSET = 100;

/** Returns the scroll view's `scrollTo`. */
function showKeyboard({
  inputBottom,
  isDescendant = true,
}: {
  inputBottom: number;
  isDescendant?: boolean;
}): jest.Mock {
  const scrollTo = jest.fn();
  const viewport = {
    scrollTop: SCROLL_OFFSET,
    contains: () => isDescendant,
    getBoundingClientRect: () => ({ bottom: VIEWPORT_BOTTOM }),
  };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    getBoundingClientRect: () => ({ bottom: inputBottom }),
  });
  const scrollRef = {
    current: { scrollTo, getNativeScrollRef: () => viewport },
  };
  renderHook(() => useScrollToFocusedInput(scrollRef));

  DeviceEventEmitter.emit('keyboardDidShow', {});
  return scrollTo;
}

it('scrolls a covered input to 32 points above the bottom of the viewport', () => {
  const scrollTo = showKeyboard({ inputBottom: VIEWPORT_BOTTOM + 50 });

  expect(scrollTo).toHaveBeenCalledWith({ y: SCROLL_OFFSET + 50 + 32 });
});

it('does not scroll for a visible input', () => {
  const scrollTo = showKeyboard({ inputBottom: VIEWPORT_BOTTOM - 50 });

  expect(scrollTo).not.toHaveBeenCalled();
});

it("does not scroll for another screen's input", () => {
  const scrollTo = showKeyboard({
    inputBottom: VIEWPORT_BOTTOM + 50,
    isDescendant: false,
  });

  expect(scrollTo).not.toHaveBeenCalled();
});
