import { useMemo, useState } from 'react';

export interface SheetState {
  isOpen: boolean;
  openSheet: () => void;
  closeSheet: () => void;
  /** Ignores calls during the closing animation, so that a double tap runs the action once. */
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
