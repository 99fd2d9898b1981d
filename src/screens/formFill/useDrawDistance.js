import { useEffect, useState } from 'react';

const DRAW_DISTANCE = 250;
const MAX_SHIFTED_CARD_COUNT = 20;
// About the duration of a screen transition, during which only the visible cards are mounted.
const OFFSCREEN_DELAY_MS = 500;

/**
 * Returns how far beyond the viewport the field list mounts cards. Cards added or removed above the
 * focused input shift it until the list has corrected its offset. A wider distance for that render
 * keeps the input mounted, and therefore focused.
 */
export function useDrawDistance({ previousPaths, fieldPaths, focusedPath }) {
  const [isOpening, setIsOpening] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsOpening(false), OFFSCREEN_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  const shiftedCardCount = Math.abs(
    fieldPaths.indexOf(focusedPath) - previousPaths.indexOf(focusedPath),
  );
  const cardCount = Math.max(shiftedCardCount, isOpening ? 0 : 1);
  return DRAW_DISTANCE * Math.min(cardCount, MAX_SHIFTED_CARD_COUNT);
}
