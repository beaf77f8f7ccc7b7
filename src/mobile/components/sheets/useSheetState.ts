import { useMemo, useState } from 'react';

export interface SheetState {
  isOpen: boolean;
  openSheet: () => void;
  closeSheet: () => void;
}

export function useSheetState(): SheetState {
  const [isOpen, setIsOpen] = useState(false);
  return useMemo(
    () => ({
      isOpen,
      openSheet: () => setIsOpen(true),
      closeSheet: () => setIsOpen(false),
    }),
    [isOpen],
  );
}
