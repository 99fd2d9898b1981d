import { convertCoordinateToPoint, fitRegion, listAnswers } from '@constata/core';
import { useEffect, useEffectEvent, useState } from 'react';
import { useDraftEditor } from '../../hooks/useDraftEditor';

const SWITZERLAND_BOUNDS = [
  { lat: 45.82, lon: 5.96 },
  { lat: 47.81, lon: 10.49 },
];
const FIT_OPTIONS = { fillRatio: 0.6, minSpanM: 80 };

/** Returns the coordinate of the draft's first position or verified address, as a list of 0 or 1. */
function findSiteCoordinates({ form, getValues }) {
  const answer = listAnswers(form, getValues()).find(({ value }) => typeof value.lat === 'number');
  return answer ? [{ lat: answer.value.lat, lon: answer.value.lon }] : [];
}

/**
 * Tracks `region`, which the map shows, and `targetRegion`, which it was last told to show. It
 * starts at the polygon, else at the draft's site, else at the phone's position.
 */
export function useMapRegion({ vertices, size, search }) {
  const editor = useDraftEditor();
  const [startCoordinates] = useState(() =>
    vertices.length > 0 ? vertices : findSiteCoordinates(editor),
  );
  const hasStart = startCoordinates.length > 0;
  const [targetRegion, setTargetRegion] = useState(() =>
    fitRegion(hasStart ? startCoordinates : SWITZERLAND_BOUNDS, size, FIT_OPTIONS),
  );
  const [region, setRegion] = useState(targetRegion);
  const [position, setPosition] = useState(null);

  async function showPosition() {
    const foundPosition = await search.findPosition();
    if (foundPosition) {
      setPosition(foundPosition);
      setTargetRegion(fitRegion([foundPosition], size, FIT_OPTIONS));
    }
  }

  const showStartPosition = useEffectEvent(() => !hasStart && showPosition());
  useEffect(() => {
    showStartPosition();
  }, []);

  // A vertex added at the phone's position can lie outside the view.
  const revealLastVertex = useEffectEvent(() => {
    const { x, y } = convertCoordinateToPoint(vertices.at(-1), region, size);
    if (x < 0 || y < 0 || x > size.width || y > size.height) {
      setTargetRegion(fitRegion(vertices, size, FIT_OPTIONS));
    }
  });
  const vertexCount = vertices.length;
  useEffect(() => {
    if (vertexCount > 0) {
      revealLastVertex();
    }
  }, [vertexCount]);

  return { region, targetRegion, position, setRegion, showPosition };
}
