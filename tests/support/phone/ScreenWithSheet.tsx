import type { ReactNode } from 'react';
import { Button } from '../../../src/mobile/components/Button';
import { Sheet } from '../../../src/mobile/components/sheets/Sheet';
import { useSheetState } from '../../../src/mobile/components/sheets/useSheetState';

export function ScreenWithSheet(): ReactNode {
  const sheet = useSheetState();
  return (
    <>
      <Button label="Open" onPress={sheet.openSheet} />
      <Sheet state={sheet} title="Options">
        <Button label="Close" onPress={sheet.closeSheet} />
      </Sheet>
    </>
  );
}
