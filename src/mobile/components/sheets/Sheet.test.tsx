import { BottomSheetModal } from '@gorhom/bottom-sheet';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScreenWithSheet } from '../../../../tests/support/phone/ScreenWithSheet';

// The real modal animates only after a native layout, which the test renderer lacks.
jest.mock('@gorhom/bottom-sheet', () => require('@gorhom/bottom-sheet/mock'));

const closeModal = jest.spyOn(BottomSheetModal.prototype, 'close');

/** Calls the modal's `onChange` with the index of its open position. */
function finishOpeningAnimation(): void {
  fireEvent(screen.getByLabelText('Options'), 'change', 0);
}

beforeEach(() => {
  closeModal.mockClear();
  render(<ScreenWithSheet />);
  fireEvent.press(screen.getByRole('button', { name: 'Open' }));
});

it('stays open after its opening animation', () => {
  finishOpeningAnimation();

  expect(closeModal).not.toHaveBeenCalled();
});

it('closes after its opening animation if it was dismissed before then', () => {
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  finishOpeningAnimation();

  expect(closeModal).toHaveBeenCalledTimes(1);
});
