// A stroke is the list of points `{ x, y }` between touching the pad and lifting the finger.

const formatPoint = ({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`;

/** Returns SVG path data that joins the midpoints of `stroke` with curves. One point draws a dot. */
export function convertStrokeToPathData(stroke) {
  const curves = stroke.slice(1).map((point, index) => {
    const controlPoint = stroke[index];
    const midpoint = { x: (controlPoint.x + point.x) / 2, y: (controlPoint.y + point.y) / 2 };
    return `Q${formatPoint(controlPoint)} ${formatPoint(midpoint)}`;
  });
  return `M${formatPoint(stroke[0])}${curves.join('')}L${formatPoint(stroke.at(-1))}`;
}

/** Returns the box `{ x, y, width, height }` around `strokes`; an empty box if there are none. */
export function getStrokeBounds(strokes) {
  const points = strokes.length > 0 ? strokes.flat() : [{ x: 0, y: 0 }];
  const xValues = points.map(point => point.x);
  const yValues = points.map(point => point.y);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
}

/**
 * Returns the view box `{ x, y, width, height }` that centres `strokes` in a view of `size`, and its
 * `scale`. The strokes span at most 85% of the view and are enlarged at most `maxScale` times.
 */
export function fitStrokes(strokes, size, maxScale) {
  const bounds = getStrokeBounds(strokes);
  const scale = Math.min(
    maxScale,
    0.85 * Math.min(size.width / bounds.width, size.height / bounds.height),
  );
  const width = size.width / scale;
  const height = size.height / scale;
  return {
    x: bounds.x - (width - bounds.width) / 2,
    y: bounds.y - (height - bounds.height) / 2,
    width,
    height,
    scale,
  };
}
