import { createContext, useContext, useEffect, useEffectEvent, useState } from 'react';
import { SheetPanel } from './SheetPanel';

/** Holds `registerSheet()`, which counts a sheet as shown until the returned function is called. */
export const SheetRegistryContext = createContext(null);

/**
 * A bottom sheet, mounted only while it is on screen. `onClose` asks the owner to set `isOpen` to
 * false. `onHidden` runs once the sheet is gone: iOS can present another modal only after that.
 * The other props are SheetPanel's.
 */
export function Sheet({ isOpen, onHidden, ...panelProps }) {
  const [isMounted, setIsMounted] = useState(isOpen);
  const [hideCount, setHideCount] = useState(0);
  if (isOpen && !isMounted) {
    setIsMounted(true);
  }

  const registerSheet = useContext(SheetRegistryContext);
  useEffect(() => (isMounted ? registerSheet?.() : undefined), [isMounted, registerSheet]);

  const notifyHidden = useEffectEvent(() => onHidden?.());
  useEffect(() => {
    if (hideCount > 0) {
      notifyHidden();
    }
  }, [hideCount]);

  function unmountPanel() {
    setIsMounted(false);
    setHideCount(count => count + 1);
  }

  // The key gives a sheet that is reopened during its closing animation a new panel.
  return (
    isMounted && (
      <SheetPanel key={hideCount} isOpen={isOpen} onHidden={unmountPanel} {...panelProps} />
    )
  );
}
