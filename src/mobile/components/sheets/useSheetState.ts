import { useMemo, useState } from 'react';

export interface SheetState {
  isOpen: boolean;
  openSheet: () => void;
  closeSheet: () => void;
  /** Does nothing once the sheet is closing: its controls stay on screen until it has closed. */
  closeAndRun: (runAction: () => void) => void;
}

export function useSheetState(): SheetState {
  const [isOpen, setIsOpen] = useState(false);
  return useMemo(
    () => ({
      isOpen,
      openSheet: () => setIsOpen(true),
      closeSheet: () => setIsOpen(false),
      closeAndRun(runAction) {
        if (isOpen) {
          setIsOpen(false);
          runAction();
        }
      },
    }),
    [isOpen],
  );
}
